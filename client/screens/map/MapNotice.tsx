import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { MAP_COLORS, RADII, SPACE } from "@/constants/theme";

interface MapNoticeProps {
  icon: IconName;
  message: string;
}

/** A line of text over the map. Touches pass through it. */
export function MapNotice({ icon, message }: MapNoticeProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.pill}>
      <Icon name={icon} size={16} tone="onBrand" />
      <AppText
        variant="smallStrong"
        tone="onBrand"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADII.lg,
    backgroundColor: MAP_COLORS.label,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
});
