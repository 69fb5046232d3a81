export type DocumentRoutes = { Documents: undefined };

export const documentBrowseScreens = <></>;
export const documentFullScreens = <></>;
