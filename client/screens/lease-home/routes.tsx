import { Stack } from "@/navigation/stack";

import { LeaseHomeScreen } from "./LeaseHomeScreen";

export type LeaseHomeRoutes = { LeaseHome: undefined };

export const leaseHomeBrowseScreens = (
  <Stack.Screen name="LeaseHome" component={LeaseHomeScreen} />
);
