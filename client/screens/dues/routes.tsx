export type DuesRoutes = { Dues: undefined };

export const duesBrowseScreens = <></>;
export const duesFullScreens = <></>;
