import { Stack } from "@/navigation/stack";
import type { Coordinate } from "@shared/records/base";

import { StandDetailScreen } from "./StandDetailScreen";
import { StandFormScreen } from "./StandFormScreen";

export type StandRoutes = {
  StandDetail: { standId: string };
  StandForm: { standId?: string; position?: Coordinate };
};

export const standBrowseScreens = (
  <Stack.Screen name="StandDetail" component={StandDetailScreen} />
);
export const standFullScreens = (
  <Stack.Screen name="StandForm" component={StandFormScreen} />
);
