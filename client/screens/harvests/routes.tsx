import { Stack } from "@/navigation/stack";
import type { Harvest, ReviewDecision } from "@shared/records/harvest";

import { HarvestFormScreen } from "./form/HarvestFormScreen";
import { HarvestRulesScreen } from "./HarvestRulesScreen";
import { HarvestScreen } from "./HarvestScreen";
import { HarvestsScreen } from "./log/HarvestsScreen";
import { PastHarvestScreen } from "./PastHarvestScreen";
import { ReviewHarvestScreen } from "./review/ReviewHarvestScreen";
import { ReviewQueueScreen } from "./review/ReviewQueueScreen";

export type HarvestRoutes = {
  Harvests: undefined;
  Harvest: { harvestId: string };
  PastHarvest: { harvest: Harvest };
  ReviewQueue: undefined;
  /** Edits `harvestId`, or starts a new harvest. */
  HarvestForm: { harvestId?: string };
  /** `decision` is the initial selection. */
  ReviewHarvest: { harvestId: string; decision: ReviewDecision };
  HarvestRules: undefined;
};

export const harvestBrowseScreens = (
  <>
    <Stack.Screen name="Harvests" component={HarvestsScreen} />
    <Stack.Screen name="Harvest" component={HarvestScreen} />
    <Stack.Screen name="PastHarvest" component={PastHarvestScreen} />
    <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
  </>
);

export const harvestFullScreens = (
  <>
    <Stack.Screen name="HarvestForm" component={HarvestFormScreen} />
    <Stack.Screen name="ReviewHarvest" component={ReviewHarvestScreen} />
    <Stack.Screen name="HarvestRules" component={HarvestRulesScreen} />
  </>
);
