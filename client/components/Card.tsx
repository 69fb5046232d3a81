import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { PressableScale } from "@/components/PressableScale";
import {
  BOX_SHADOWS,
  RADII,
  SPACE,
  type Palette,
  type Tone,
} from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

type CardVariant = "raised" | "outlined" | "highlighted";

export interface CardProps {
  children: ReactNode;
  /** `outlined` suits sheets; `highlighted` marks the one suggested choice in blaze orange. */
  variant?: CardVariant;
  /** The tone of a strip along the left edge. */
  accent?: Tone;
  onPress?: () => void;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantStyle(palette: Palette, variant: CardVariant): ViewStyle {
  switch (variant) {
    case "raised":
      return { backgroundColor: palette.card, boxShadow: BOX_SHADOWS.card };
    case "outlined":
      return {
        backgroundColor: palette.card,
        borderWidth: 1,
        borderColor: palette.border,
      };
    case "highlighted":
      return {
        backgroundColor: palette.tones.blaze.surface,
        borderWidth: 2,
        borderColor: palette.tones.blaze.accent,
      };
  }
}

export function Card({
  children,
  variant = "raised",
  accent,
  onPress,
  "aria-label": ariaLabel,
  style,
}: CardProps): ReactElement {
  const palette = usePalette();
  const cardStyle = [
    styles.card,
    getVariantStyle(palette, variant),
    accent && {
      borderLeftWidth: 4,
      borderLeftColor: palette.tones[accent].accent,
    },
    style,
  ];

  if (!onPress)
    return (
      <View aria-label={ariaLabel} style={cardStyle}>
        {children}
      </View>
    );
  return (
    <PressableScale aria-label={ariaLabel} onPress={onPress} style={cardStyle}>
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADII.md },
});
