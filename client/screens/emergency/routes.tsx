import { Stack } from "@/navigation/stack";

import { EmergencyScreen } from "./EmergencyScreen";

export type EmergencyRoutes = { Emergency: undefined };

export const emergencyFullScreens = (
  <Stack.Screen name="Emergency" component={EmergencyScreen} />
);
