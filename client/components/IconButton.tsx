import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { Action } from "@/components/Button";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import {
  BOX_SHADOWS,
  DISABLED_OPACITY,
  getButtonColors,
  MIN_TOUCH_SIZE,
  RADII,
  type ButtonVariant,
} from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export interface IconAction extends Action {
  icon: IconName;
}

interface IconButtonProps extends IconAction {
  variant?: Exclude<ButtonVariant, "outline">;
  /** A theme color that overrides the icon color of `variant`. */
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "secondary",
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { fill, content } = getButtonColors(usePalette(), variant);
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill },
        variant === "floating" && styles.floating,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color ?? content} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  floating: { boxShadow: BOX_SHADOWS.floating },
  disabled: { opacity: DISABLED_OPACITY },
});
