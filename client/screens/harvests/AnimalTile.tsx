import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BRAND_COLORS, RADII } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import type { Animal } from "@shared/rules/harvest-flags";

import { AnimalGlyph } from "./AnimalGlyph";

interface AnimalTileProps {
  animal: Animal;
  /** A white tile, for use on the brand gradient. */
  isInverse?: boolean;
}

/** The size of a photo's thumbnail, which it replaces in a row. */
export function AnimalTile({
  animal,
  isInverse = false,
}: AnimalTileProps): ReactElement {
  const { surface, text } = usePalette().tones.success;
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: isInverse ? BRAND_COLORS.onBrand : surface },
      ]}
    >
      <AnimalGlyph
        animal={animal}
        size={38}
        color={isInverse ? BRAND_COLORS.gradientMiddle : text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.md,
  },
});
