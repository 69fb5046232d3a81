import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PIN_GEOMETRY, STAND_TYPE_STYLES } from "@/constants/stand-types";
import { BRAND_COLORS, MAP_COLORS, PALETTES, RADII } from "@/constants/theme";
import type { StandType } from "@shared/records/stand";

import type { PinState } from "./pin-status";

const { width, height, glyphSize } = PIN_GEOMETRY;

const OUTLINES: Record<PinState, { stroke: string; strokeWidth: number }> = {
  free: { stroke: MAP_COLORS.outline, strokeWidth: 2.5 },
  reserved: { stroke: MAP_COLORS.outline, strokeWidth: 2.5 },
  occupied: { stroke: BRAND_COLORS.blaze, strokeWidth: 4 },
  overdue: { stroke: MAP_COLORS.overdue, strokeWidth: 4 },
};

export interface StandPinProps {
  type: StandType;
  state: PinState;
  /** Shown while occupied: one hunter's initials, or the number of hunters. */
  occupantText: string;
  /** The number of other stands under this pin. */
  coveredCount: number;
  /** A selected pin swaps its fill and glyph colors. */
  isSelected?: boolean;
  isDimmed?: boolean;
}

/** The pin on both maps. It fills `PIN_FRAME`, and its text does not scale because that frame is fixed. */
export const StandPin = memo(function StandPin({
  type,
  state,
  occupantText,
  coveredCount,
  isSelected,
  isDimmed,
}: StandPinProps): ReactElement {
  const { pinPath, color, glyph, glyphCenterY } = STAND_TYPE_STYLES[type];
  return (
    <View style={[styles.frame, isDimmed && styles.dimmed]}>
      <View style={styles.pin}>
        <Svg width={width} height={height}>
          <Path
            {...OUTLINES[state]}
            d={pinPath}
            fill={isSelected ? MAP_COLORS.outline : color}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={[styles.glyph, { top: glyphCenterY - glyphSize / 2 }]}>
          <Icon
            name={{ material: glyph }}
            size={glyphSize}
            color={isSelected ? color : MAP_COLORS.outline}
          />
        </View>
      </View>
      {state === "reserved" && (
        <View style={[styles.badge, styles.reserved]}>
          <Icon name="calendar" size={14} color={PALETTES.light.text} />
        </View>
      )}
      {state === "occupied" && (
        <View style={[styles.badge, styles.occupied]}>
          <AppText
            allowFontScaling={false}
            color={BRAND_COLORS.onBlaze}
            style={styles.badgeText}
          >
            {occupantText}
          </AppText>
        </View>
      )}
      {state === "overdue" && (
        <View style={[styles.badge, styles.overdue]}>
          <Icon
            name={{ material: "exclamation-thick" }}
            size={16}
            tone="onBrand"
          />
        </View>
      )}
      {coveredCount > 0 && (
        <View style={styles.coveredCount}>
          <AppText
            allowFontScaling={false}
            tone="onBrand"
            style={styles.badgeText}
          >
            +{coveredCount}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "flex-end" },
  dimmed: { opacity: 0.55 },
  pin: { width, height },
  glyph: {
    position: "absolute",
    width,
    height: glyphSize,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: MAP_COLORS.outline,
  },
  reserved: { backgroundColor: MAP_COLORS.outline },
  occupied: { backgroundColor: BRAND_COLORS.blaze },
  overdue: { backgroundColor: BRAND_COLORS.danger },
  badgeText: { fontSize: 11, lineHeight: 15, fontWeight: "800" },
  coveredCount: {
    position: "absolute",
    right: 0,
    bottom: 10,
    paddingHorizontal: 4,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: MAP_COLORS.outline,
    backgroundColor: PALETTES.dark.background,
  },
});
