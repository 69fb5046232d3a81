import { useEffect, useState } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useAdapters } from "./use-services";

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * For a button that mounts in place of its opposite. If `isMountedByTap` is true on mount, returns
 * a style that ignores touches for the double-tap interval.
 */
export function useDoubleTapGuard(
  isMountedByTap: boolean,
): StyleProp<ViewStyle> {
  const { clock } = useAdapters();
  const [isTouchBlocked, setIsTouchBlocked] = useState(isMountedByTap);

  useEffect(
    () =>
      clock.startTimer(() => setIsTouchBlocked(false), DOUBLE_TAP_INTERVAL_MS),
    [clock],
  );

  return isTouchBlocked && styles.blocked;
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: "none" },
});
