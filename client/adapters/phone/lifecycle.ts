import { AppState } from "react-native";
import NetInfo from "@react-native-community/netinfo";

import type { Lifecycle } from "@/adapters/lifecycle";

export function createPhoneLifecycle(): Lifecycle {
  // The app's own requests decide whether it is online, so NetInfo's probe of a third party is off.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isForeground: () => AppState.currentState !== "background",
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        // iOS reports "inactive" under a system dialog, while the app is still visible.
        if (state !== "inactive") listener(state === "active");
      });
      return () => subscription.remove();
    },
    subscribeToNetworkChange: (listener) =>
      NetInfo.addEventListener(() => listener()),
  };
}
