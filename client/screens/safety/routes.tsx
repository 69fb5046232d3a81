export type SafetyRoutes = {
  Emergency: undefined;
  Sync: undefined;
  Reminders: undefined;
};

export const safetyScreens = <></>;
