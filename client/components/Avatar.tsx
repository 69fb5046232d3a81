import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { RADII } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import { getInitials } from "@/lib/initials";
import type { StandType } from "@shared/records/stand";

const AVATAR_SIZES = {
  small: { diameter: 32, textVariant: "captionStrong" },
  medium: { diameter: 48, textVariant: "bodyStrong" },
  large: { diameter: 64, textVariant: "title" },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof AVATAR_SIZES;
  /** Adds a corner badge with the glyph of this stand type. */
  standType?: StandType;
}

export function Avatar({
  name,
  size = "medium",
  standType,
}: AvatarProps): ReactElement {
  const palette = usePalette();
  const { diameter, textVariant } = AVATAR_SIZES[size];
  const standStyle = standType && STAND_TYPE_STYLES[standType];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: palette.tones.neutral.surface,
        },
      ]}
    >
      <AppText variant={textVariant} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
      {standStyle && (
        <View
          style={[
            styles.circle,
            styles.badge,
            { backgroundColor: standStyle.color, borderColor: palette.card },
          ]}
        >
          <Icon
            name={{ material: standStyle.glyph }}
            size={14}
            tone="onBrand"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  badge: {
    position: "absolute",
    right: -7,
    bottom: -7,
    width: 26,
    height: 26,
    borderWidth: 2,
  },
});
