import { Stack } from "@/navigation/stack";

import { SyncScreen } from "./SyncScreen";

export type SyncRoutes = { Sync: undefined };

export const syncFullScreens = (
  <Stack.Screen name="Sync" component={SyncScreen} />
);
