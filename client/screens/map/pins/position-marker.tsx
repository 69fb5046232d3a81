import { StyleSheet, View } from "react-native";

import type { MapMarker } from "@/adapters/map";
import { MAP_COLORS, RADII } from "@/constants/theme";
import type { Coordinate } from "@shared/records/base";

import { MARKER_LAYERS } from "./marker-layers";

export function buildPositionMarker(coordinate: Coordinate): MapMarker {
  return {
    key: "position",
    coordinate,
    frame: { x: -18, y: -18, width: 36, height: 36 },
    zIndex: MARKER_LAYERS.position,
    content: (
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  halo: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: MAP_COLORS.positionHalo,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: MAP_COLORS.outline,
    backgroundColor: MAP_COLORS.position,
  },
});
