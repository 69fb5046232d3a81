export type MemberRoutes = { Members: undefined; Invites: undefined };

export const memberScreens = <></>;
