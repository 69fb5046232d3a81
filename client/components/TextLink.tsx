import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import type { Action } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { MIN_TOUCH_SIZE, SPACE, type TextTone } from "@/constants/theme";

interface TextLinkProps extends Action {
  tone?: TextTone;
  /** A theme color that overrides `tone`. */
  color?: string;
  /** Replaces the underline with a trailing chevron. */
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  tone = "primary",
  color,
  hasChevron = false,
  style,
}: TextLinkProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      style={[styles.link, style]}
    >
      <AppText
        variant="smallStrong"
        tone={tone}
        color={color}
        style={[styles.label, !hasChevron && styles.underlined]}
      >
        {label}
      </AppText>
      {hasChevron && (
        <Icon name="chevron-forward" size={16} tone={tone} color={color} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: "underline" },
});
