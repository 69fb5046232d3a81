export type HarvestRoutes = { Harvests: undefined };

export const harvestBrowseScreens = <></>;
export const harvestFullScreens = <></>;
