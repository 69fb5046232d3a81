import type { ReactElement, ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";

import { usePalette } from "@/hooks/use-palette";

import { STAND_COLUMN_WIDTH } from "./grid-layout";

interface StickyColumnProps {
  scrollX: Animated.Value;
  width?: number;
  children: ReactNode;
}

/** Stays at the left edge of the screen, and covers the days that scroll under it. */
export function StickyColumn({
  scrollX,
  width = STAND_COLUMN_WIDTH,
  children,
}: StickyColumnProps): ReactElement {
  const { background } = usePalette();
  return (
    <Animated.View
      style={[
        styles.column,
        {
          width,
          backgroundColor: background,
          transform: [{ translateX: scrollX }],
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { zIndex: 1, flexDirection: "row", justifyContent: "center" },
});
