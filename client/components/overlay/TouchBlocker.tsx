import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useOverlayStore } from "@/components/overlay/overlay-store";

// Android's double-tap timeout. A longer one would discard deliberate taps in a familiar sheet.
const BLOCK_DURATION_MS = 300;

/**
 * Covers the screen briefly after a modal or a confirmation opens or closes, so that the second tap
 * of a double tap does not reach the control that is now under the finger.
 */
export function TouchBlocker(): ReactElement | null {
  const topLayerId = useStore(
    useOverlayStore(),
    ({ modalIds, confirmation }) =>
      confirmation ? "confirmation" : modalIds.at(-1),
  );
  const [unblockedLayerId, setUnblockedLayerId] = useState(topLayerId);

  useEffect(() => {
    const timeout = setTimeout(
      () => setUnblockedLayerId(topLayerId),
      BLOCK_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [topLayerId]);

  if (topLayerId === unblockedLayerId) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
