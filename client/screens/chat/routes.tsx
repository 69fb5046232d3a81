export type ChatRoutes = { Chat: undefined };

export const chatBrowseScreens = <></>;
export const chatFullScreens = <></>;
