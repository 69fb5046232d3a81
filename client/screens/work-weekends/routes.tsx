export type WorkWeekendRoutes = { WorkWeekends: undefined };

export const workWeekendBrowseScreens = <></>;
export const workWeekendFullScreens = <></>;
