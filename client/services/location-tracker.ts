import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { Adapters } from "@/adapters/adapters";
import type { CancelTimer } from "@/adapters/clock";
import type { Unsubscribe } from "@/adapters/lifecycle";
import type { LocationFix, LocationPermission } from "@/adapters/location";
import type { ReadonlyStore } from "@/stores/persisted-store";

const RETRY_DELAY_MS = 2000;

export interface LocationState {
  /** Null until the permission is first read. */
  permission: LocationPermission | null;
  /** Null until the current watch delivers a position, so a stale one is never shown. */
  fix: LocationFix | null;
  /** True when the phone's location services are off. */
  isUnavailable: boolean;
}

export interface LocationTracker {
  locationStore: ReadonlyStore<LocationState>;
  /** Keeps one shared GPS watch running until every caller has unsubscribed. Never prompts. */
  trackLocation(): Unsubscribe;
  requestLocationPermission(): Promise<LocationPermission>;
}

export function createLocationTracker({
  clock,
  location,
  lifecycle,
}: Adapters): LocationTracker {
  const locationStore = createStore<LocationState>(() => ({
    permission: null,
    fix: null,
    isUnavailable: false,
  }));
  const mutex = new Mutex();
  let subscriberCount = 0;
  let stopWatch: Unsubscribe | null = null;
  let cancelRetry: CancelTimer | undefined;

  function updateWatch(): Promise<void> {
    return mutex.runExclusive(async () => {
      cancelRetry?.();
      try {
        const permission = await location.getPermission();
        locationStore.setState({ permission });
        const isPermitted =
          permission === "granted" || permission === "approximate";
        if (isPermitted && subscriberCount > 0 && lifecycle.isForeground()) {
          stopWatch ??= await location.watchPosition((fix) =>
            locationStore.setState({ fix }),
          );
          locationStore.setState({ isUnavailable: false });
        } else {
          stopWatch?.();
          stopWatch = null;
          locationStore.setState({ fix: null });
        }
      } catch {
        locationStore.setState({ isUnavailable: true });
        // Turning location on from Android's Quick Settings causes no foreground event.
        if (subscriberCount > 0)
          cancelRetry = clock.startTimer(
            () => void updateWatch(),
            RETRY_DELAY_MS,
          );
      }
    });
  }

  return {
    locationStore,
    trackLocation() {
      subscriberCount += 1;
      void updateWatch();
      const unsubscribe = lifecycle.subscribeToForeground(
        () => void updateWatch(),
      );
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        void updateWatch();
      };
    },
    async requestLocationPermission() {
      const permission = await location.requestPermission();
      await updateWatch();
      return permission;
    },
  };
}
