import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MapCamera } from "@/adapters/map";
import { AppText } from "@/components/AppText";
import { MAP_COLORS, SPACE } from "@/constants/theme";

import { computeScale } from "./scale";

const MAX_BAR_WIDTH = 76;

interface ScaleBarProps {
  camera: MapCamera;
  bottomInset: number;
}

export function ScaleBar({ camera, bottomInset }: ScaleBarProps): ReactElement {
  const { label, width } = computeScale(camera, MAX_BAR_WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${label}. North is up.`}
      style={[styles.container, { bottom: bottomInset + SPACE.xs }]}
    >
      <AppText
        variant="captionStrong"
        tone="onBrand"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACE.md,
    padding: SPACE.xs,
    paddingTop: 0,
    borderRadius: SPACE.xs,
    backgroundColor: MAP_COLORS.background,
    pointerEvents: "none",
  },
  bar: {
    height: 6,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: MAP_COLORS.outline,
  },
});
