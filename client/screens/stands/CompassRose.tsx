import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { RADII } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import type { StandType } from "@shared/records/stand";
import {
  COMPASS_DIRECTIONS,
  type CompassDirection,
} from "@shared/records/stand-attributes";

import { DIRECTION_LABELS } from "./attribute-labels";
import {
  DIRECTION_ATTRIBUTES,
  type DirectionAttributeName,
} from "./direction-attributes";

// Paths are drawn for north, in a circle of radius 100 around the origin.
const SECTOR_PATH =
  "M-37.9-91.5A99 99 0 0 1 37.9-91.5L10.7-25.9A28 28 0 0 0-10.7-25.9Z";
const MARKER_PATHS = {
  inward: "M0-54v16M-6-44l6 6 6-6",
  outward: "M0-38v-16M-6-48l6-6 6 6",
  cross: "M-5.5-51.5l11 11M5.5-51.5l-11 11",
};

// Fractions of the diameter. At these values adjacent points touch but do not overlap.
const POINT_DISTANCE = 0.375;
const POINT_SIZE = 0.25;
const HUB_SIZE = 0.23;

function getPointLayout(index: number, diameter: number): ViewStyle {
  const angle = (index * Math.PI) / 4;
  const origin = (1 - POINT_SIZE) / 2;
  return {
    left: (origin + Math.sin(angle) * POINT_DISTANCE) * diameter,
    top: (origin - Math.cos(angle) * POINT_DISTANCE) * diameter,
    width: POINT_SIZE * diameter,
    height: POINT_SIZE * diameter,
  };
}

interface CompassRoseProps {
  standType: StandType;
  attributeName: DirectionAttributeName;
  directions: CompassDirection[];
  diameter: number;
  /** Makes each point a control. */
  onPressDirection?: (direction: CompassDirection) => void;
}

export function CompassRose({
  standType,
  attributeName,
  directions,
  diameter,
  onPressDirection,
}: CompassRoseProps): ReactElement {
  const palette = usePalette();
  const { label, tone, marker, isMultiple } =
    DIRECTION_ATTRIBUTES[attributeName];
  const { glyph, color } = STAND_TYPE_STYLES[standType];
  const hubSize = HUB_SIZE * diameter;

  function renderSector(
    direction: CompassDirection,
    index: number,
  ): ReactElement {
    const isSelected = directions.includes(direction);
    const angle = index * 45;
    return (
      <G key={direction} transform={`rotate(${angle})`}>
        <Path
          d={SECTOR_PATH}
          fill={
            isSelected
              ? palette.tones[tone].text
              : palette.tones.neutral.surface
          }
        />
        {isSelected && (
          <Path
            d={MARKER_PATHS[marker]}
            // A cross that turned with its sector would read as a plus sign.
            transform={
              marker === "cross" ? `rotate(${-angle} 0 -46)` : undefined
            }
          />
        )}
      </G>
    );
  }

  function renderPoint(
    direction: CompassDirection,
    index: number,
  ): ReactElement {
    const isSelected = directions.includes(direction);
    const style = [
      styles.centered,
      styles.point,
      getPointLayout(index, diameter),
    ];
    const text = (
      <AppText
        variant={onPressDirection ? "headerTitle" : "captionStrong"}
        color={isSelected ? palette.card : palette.secondaryText}
        allowFontScaling={false}
      >
        {direction}
      </AppText>
    );
    if (!onPressDirection)
      return (
        <View key={direction} style={style}>
          {text}
        </View>
      );
    return (
      <PressableScale
        key={direction}
        role={isMultiple ? "checkbox" : "radio"}
        aria-label={`${label}: ${DIRECTION_LABELS[direction]}`}
        aria-checked={isSelected}
        onPress={() => onPressDirection(direction)}
        style={style}
      >
        {text}
      </PressableScale>
    );
  }

  return (
    <View
      aria-hidden={!onPressDirection}
      style={[styles.centered, { width: diameter, height: diameter }]}
    >
      <View aria-hidden style={styles.sectors}>
        <Svg width={diameter} height={diameter} viewBox="-100 -100 200 200">
          <G
            fill="none"
            stroke={palette.card}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {COMPASS_DIRECTIONS.map(renderSector)}
          </G>
        </Svg>
      </View>
      <View
        style={[
          styles.centered,
          styles.hub,
          { width: hubSize, height: hubSize, backgroundColor: color },
        ]}
      >
        <Icon
          name={{ material: glyph }}
          size={Math.round(hubSize * 0.6)}
          tone="onBrand"
        />
      </View>
      {COMPASS_DIRECTIONS.map(renderPoint)}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  sectors: { position: "absolute", inset: 0 },
  hub: { borderRadius: RADII.pill },
  point: { position: "absolute" },
});
