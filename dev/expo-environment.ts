/** Lets Expo's commands run with no network and no Expo account. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Skips the download of the React Native DevTools app; the debugger opens in a browser.
  EXPO_UNSTABLE_HEADLESS: "1",
};
