import { Stack } from "@/navigation/stack";

import { LeaseHomeScreen } from "./LeaseHomeScreen";

export type LeaseHomeRoutes = { LeaseHome: undefined };

export const leaseHomeScreens = (
  <Stack.Screen name="LeaseHome" component={LeaseHomeScreen} />
);
