import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { RADII, SPACE, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export interface StatusLabel {
  label: string;
  tone: Tone;
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
  hasDot = false,
}: BadgeProps): ReactElement {
  const { surface, text } = usePalette().tones[tone];
  // The outer row keeps the pill at its content width in both row and column parents.
  return (
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: surface }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: text }]} />}
        {icon && <Icon name={icon} size={14} color={text} />}
        <AppText variant="captionStrong" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.lg,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
