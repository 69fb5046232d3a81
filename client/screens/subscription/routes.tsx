export type SubscriptionRoutes = { Subscription: undefined };

export const subscriptionBrowseScreens = <></>;
export const subscriptionFullScreens = <></>;
