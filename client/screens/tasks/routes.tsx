export type TaskRoutes = { Tasks: undefined };

export const taskBrowseScreens = <></>;
export const taskFullScreens = <></>;
