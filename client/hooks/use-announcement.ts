import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Makes VoiceOver read `message` when it appears or changes. `aria-live` does that only on Android. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === "ios" && message)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
