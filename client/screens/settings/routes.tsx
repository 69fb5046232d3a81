export type SettingsRoutes = { LeaseSettings: undefined };

export const settingsBrowseScreens = <></>;
export const settingsFullScreens = <></>;
