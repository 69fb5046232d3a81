import type { ReactElement } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import {
  BOX_SHADOWS,
  DISABLED_OPACITY,
  getButtonColors,
  MIN_TOUCH_SIZE,
  RADII,
  SPACE,
  type ButtonVariant,
} from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

/** A labelled callback that a component renders as its own button or link. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** `small` and `medium` are 48 points high, `large` 56 and `hero` 64. */
  size?: "small" | "medium" | "large" | "hero";
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_VARIANTS = {
  small: "smallStrong",
  medium: "bodyStrong",
  large: "bodyStrong",
  hero: "heading",
} as const;
const ICON_SIZES = { small: 18, medium: 20, large: 22, hero: 26 };
/** Keeps "Check out" on one line on a narrow phone. */
const MAX_HERO_FONT_SCALE = 1.6;

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "medium",
  icon,
  isBusy = false,
  isDisabled = false,
  "aria-label": ariaLabel,
  style,
}: ButtonProps): ReactElement {
  const { fill, content } = getButtonColors(usePalette(), variant);
  return (
    <PressableScale
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: fill, borderColor: content },
        variant === "outline" && styles.outline,
        variant === "floating" && styles.floating,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {!isBusy && icon && (
        <Icon name={icon} size={ICON_SIZES[size]} color={content} />
      )}
      <AppText
        variant={LABEL_VARIANTS[size]}
        color={content}
        align="center"
        maxFontSizeMultiplier={
          size === "hero" ? MAX_HERO_FONT_SCALE : undefined
        }
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.md,
  },
  small: { borderRadius: RADII.xl },
  medium: { paddingHorizontal: SPACE.md },
  large: { minHeight: 56 },
  hero: { minHeight: 64, borderRadius: RADII.lg },
  outline: { borderWidth: 1.5 },
  floating: { boxShadow: BOX_SHADOWS.floating },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
