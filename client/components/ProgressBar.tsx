import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BRAND_COLORS, RADII, SPACE, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface ProgressBarProps {
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  /** Without it the bar is white, for use on the brand gradient. */
  tone?: Tone;
  height?: number;
}

/** Decorative: the adjacent text must state the value. */
export function ProgressBar({
  fraction,
  tone,
  height = SPACE.sm,
}: ProgressBarProps): ReactElement {
  const { tones } = usePalette();
  const trackColor = tone ? tones.neutral.surface : BRAND_COLORS.translucent;
  const fillColor = tone ? tones[tone].accent : BRAND_COLORS.onBrand;

  return (
    <View style={[styles.track, { height, backgroundColor: trackColor }]}>
      <View
        style={[
          styles.fill,
          {
            width: `${Math.min(fraction, 1) * 100}%`,
            backgroundColor: fillColor,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADII.pill },
});
