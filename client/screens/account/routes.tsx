export type AccountRoutes = { Account: undefined };

/** Also registered beside the lease picker, so these screens use no lease hook. */
export const accountScreens = <></>;
