import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import type { Action } from "@/components/Button";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADII,
  SPACE,
} from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface ChipProps extends Action {
  icon?: IconName;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  role = "button",
  isSelected = false,
  isDisabled = false,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const contentColor = isSelected ? palette.onPrimary : palette.text;
  const colorStyle = isSelected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.inputBorder };
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, colorStyle, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="smallStrong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADII.xl,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
