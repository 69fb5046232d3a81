/** Lets Expo's commands run with no network and no Expo account. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};
