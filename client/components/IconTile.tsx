import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { BRAND_COLORS, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

const TILE_SIZES = { small: 32, medium: 44, large: 52 };

export type TileSize = keyof typeof TILE_SIZES;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A solid fill under a white glyph, in place of the tint of `tone`. */
  color?: string;
  size?: TileSize;
  /** A white tile with a colored glyph, for use on the brand gradient. */
  isInverse?: boolean;
}

export function IconTile({
  icon,
  tone = "success",
  color,
  size = "medium",
  isInverse = false,
}: IconTileProps): ReactElement {
  const { surface, text } = usePalette().tones[tone];
  const width = TILE_SIZES[size];
  const regularColors = color
    ? { fill: color, glyph: BRAND_COLORS.onBrand }
    : { fill: surface, glyph: text };
  const inverseColors = {
    fill: BRAND_COLORS.onBrand,
    glyph: color ?? BRAND_COLORS.gradientMiddle,
  };
  const { fill, glyph } = isInverse ? inverseColors : regularColors;

  return (
    <View
      style={[
        styles.tile,
        {
          width,
          height: width,
          borderRadius: width / 4,
          backgroundColor: fill,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(width * 0.56)} color={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
