import { Stack } from "@/navigation/stack";

import { SubscriptionScreen } from "./SubscriptionScreen";

export type SubscriptionRoutes = { Subscription: undefined };

export const subscriptionBrowseScreens = <></>;
export const subscriptionFullScreens = (
  <Stack.Screen name="Subscription" component={SubscriptionScreen} />
);
