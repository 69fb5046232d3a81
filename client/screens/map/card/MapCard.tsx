import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { BOX_SHADOWS, RADII, SPACE } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-content-inset";
import { usePalette } from "@/hooks/use-palette";

/** Google's logo, or the scale bar, shows in this strip above the tab bar. */
const ATTRIBUTION_HEIGHT = 36;

interface MapCardProps {
  /** Receives the height of the map that is covered, measured from its bottom edge. */
  onCoveredHeightChange: (height: number) => void;
  /** Buttons that stay in view while the rest scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

/** A card over the bottom of the map. It scrolls when it is taller than the map. */
export function MapCard({
  onCoveredHeightChange,
  footer,
  children,
}: MapCardProps): ReactElement {
  const palette = usePalette();
  const bottom = useBottomInset() + ATTRIBUTION_HEIGHT;
  return (
    <View style={[styles.container, { bottom }]}>
      <View
        onLayout={({ nativeEvent }) =>
          onCoveredHeightChange(bottom + nativeEvent.layout.height)
        }
        style={[styles.card, { backgroundColor: palette.card }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    top: SPACE.md,
    left: SPACE.md,
    right: SPACE.md,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  card: {
    flexShrink: 1,
    borderRadius: RADII.xl,
    boxShadow: BOX_SHADOWS.floating,
  },
  content: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.xs },
  footer: { padding: SPACE.lg, paddingTop: SPACE.sm },
});
