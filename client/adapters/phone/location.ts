import { Platform } from "react-native";
import * as Location from "expo-location";

import type { LocationPermission, LocationProvider } from "@/adapters/location";

const MAX_FIX_AGE_MS = 15_000;

function parsePermission({
  granted,
  canAskAgain,
  android,
  ios,
}: Location.LocationPermissionResponse): LocationPermission {
  if (!granted) return canAskAgain ? "undetermined" : "denied";
  const isApproximate =
    android?.accuracy === "coarse" || ios?.accuracy === "reduced";
  return isApproximate ? "approximate" : "granted";
}

/**
 * iOS starts a watch with its cached position, which can be hours old and still claim a high accuracy.
 * Android is exempt because its `timestamp` can be satellite time, which a wrong phone clock does not match.
 */
function isCachedFix(timestamp: number): boolean {
  return Platform.OS === "ios" && Date.now() - timestamp > MAX_FIX_AGE_MS;
}

export const phoneLocation: LocationProvider = {
  getPermission: async () =>
    parsePermission(await Location.getForegroundPermissionsAsync()),
  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync();
    return response.granted ? parsePermission(response) : "denied";
  },
  async watchPosition(listener) {
    if (!(await Location.hasServicesEnabledAsync()))
      throw new Error("Location services are disabled");
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Highest,
        // Reports a fix that improves while the user stands still.
        distanceInterval: 0,
        // Android otherwise asks to enable network location, and rejects if the user declines.
        mayShowUserSettingsDialog: false,
      },
      ({ coords, timestamp }) => {
        if (isCachedFix(timestamp)) return;
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
        });
      },
    );
    return () => subscription.remove();
  },
};
