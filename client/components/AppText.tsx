import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import {
  getTextColor,
  TEXT_STYLES,
  type TextTone,
  type TextVariant,
} from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** A theme color that overrides `tone`. */
  color?: string;
  align?: "left" | "center" | "right";
}

export function AppText({
  variant = "body",
  tone = "default",
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: color ?? getTextColor(palette, tone), textAlign: align },
        style,
      ]}
    />
  );
}
