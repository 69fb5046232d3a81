import { Stack } from "@/navigation/stack";

import { EmergencyScreen } from "./EmergencyScreen";
import { RemindersScreen } from "./RemindersScreen";
import { SyncScreen } from "./SyncScreen";

export type SafetyRoutes = {
  Emergency: undefined;
  Sync: undefined;
  Reminders: undefined;
};

export const safetyScreens = (
  <>
    <Stack.Screen name="Emergency" component={EmergencyScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
  </>
);
