import type { LocationProvider } from "@/adapters/location";

import { getBrowserPermission } from "./permission";

export const previewLocation: LocationProvider = {
  getPermission: () => getBrowserPermission("geolocation"),
  async requestPermission() {
    // A browser prompts only when a position is requested.
    await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(resolve, resolve, {
        timeout: 0,
      }),
    );
    return getBrowserPermission("geolocation");
  },
  async watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) =>
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
        }),
      null,
      // A computer does not move, so a second watcher would otherwise never receive a position.
      { maximumAge: Infinity },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
