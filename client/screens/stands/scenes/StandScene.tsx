import type { ComponentType, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { Pine } from "@/components/illustrations/Pine";
import { ILLUSTRATION_COLORS, RADII } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import type { Stand, StandType } from "@shared/records/stand";
import type { StandAttributes } from "@shared/records/stand-attributes";

import {
  CameraScene,
  CampScene,
  FeederScene,
  GateScene,
} from "./FacilityScenes";
import {
  BoxScene,
  GroundScene,
  LadderScene,
  TowerScene,
} from "./HuntingScenes";

const { blaze, grass, leaf } = ILLUSTRATION_COLORS;

// Wider than any phone; the frame crops both sides.
const SCENE_WIDTH = 520;
const SCENE_HEIGHT = 140;

/** Each is drawn around the origin, which is the middle of the ground, with its steel frame in `currentColor`. */
const SUBJECTS: Record<StandType, ComponentType<StandAttributes>> = {
  ladder: LadderScene,
  box: BoxScene,
  tower: TowerScene,
  ground: GroundScene,
  feeder: FeederScene,
  camera: CameraScene,
  gate: GateScene,
  camp: CampScene,
};

/** A drawing of the stand that follows its attributes, such as a box blind's stairs. */
export function StandScene({
  type,
  attributes,
}: Pick<Stand, "type" | "attributes">): ReactElement {
  const palette = usePalette();
  const Subject = SUBJECTS[type];

  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: palette.tones.info.surface }]}
    >
      <Svg
        color={palette.secondaryText}
        width="100%"
        height={SCENE_HEIGHT}
        viewBox={`${-SCENE_WIDTH / 2} -124 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Circle cx={118} cy={-88} r={13} fill={blaze} />
        <Path
          d="M-260-40q80-36 170-10T90-46t170-8v70h-520Z"
          fill={leaf}
          opacity={0.3}
        />
        <Path
          d="M-260-18q110-22 240-8t280-6v48h-520Z"
          fill={leaf}
          opacity={0.4}
        />
        <Path d="M-260 0Q0-18 260 0v16h-520Z" fill={grass} />
        <Pine x={-146} y={-3} scale={1.3} />
        <Pine x={-114} y={-6} scale={0.85} />
        <Pine x={150} y={-4} scale={1.05} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Subject {...attributes} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SCENE_WIDTH,
    overflow: "hidden",
    borderRadius: RADII.sm,
  },
});
