import { Stack } from "@/navigation/stack";

import { SubscriptionScreen } from "./SubscriptionScreen";

export type SubscriptionRoutes = { Subscription: undefined };

export const subscriptionFullScreens = (
  <Stack.Screen name="Subscription" component={SubscriptionScreen} />
);
