import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MapMarker, MapViewport, Point } from "@/adapters/map";
import { AppText } from "@/components/AppText";
import {
  BRAND_COLORS,
  MAP_COLORS,
  MIN_TOUCH_SIZE,
  RADII,
} from "@/constants/theme";

import { MARKER_LAYERS } from "../pins/marker-layers";
import { isNearViewport } from "../pins/pin-layout";
import { projectToView } from "../projection";
import type { BoundaryDraft } from "./boundary-draft";

const HANDLE_SIZE = 28;
const VERTEX_FRAME = {
  x: -MIN_TOUCH_SIZE / 2,
  y: -MIN_TOUCH_SIZE / 2,
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
};

interface VertexHandleProps {
  index: number;
  isSelected: boolean;
}

function VertexHandle({ index, isSelected }: VertexHandleProps): ReactElement {
  return (
    <View style={[styles.target, isSelected && styles.selectedTarget]}>
      <View style={[styles.handle, isSelected && styles.selectedHandle]}>
        <AppText
          variant="captionStrong"
          color={BRAND_COLORS.onBlaze}
          allowFontScaling={false}
        >
          {index + 1}
        </AppText>
      </View>
    </View>
  );
}

/** A handle that would overlap the previous one is left out until the map is zoomed in. */
export function buildVertexMarkers(
  { vertices, selectedIndex }: BoundaryDraft,
  viewport: MapViewport,
  onPress: (index: number) => void,
): MapMarker[] {
  const markers: MapMarker[] = [];
  let previousPoint: Point = { x: Infinity, y: Infinity };

  for (const [index, coordinate] of vertices.entries()) {
    const point = projectToView(coordinate, viewport);
    const isSelected = index === selectedIndex;
    const spacing = Math.hypot(
      point.x - previousPoint.x,
      point.y - previousPoint.y,
    );
    if (
      !isSelected &&
      (spacing < HANDLE_SIZE || !isNearViewport(point, viewport))
    )
      continue;
    previousPoint = point;
    markers.push({
      key: ["vertex", index, isSelected].join(":"),
      coordinate,
      frame: VERTEX_FRAME,
      zIndex: isSelected ? MARKER_LAYERS.selection : MARKER_LAYERS.vertex,
      content: <VertexHandle index={index} isSelected={isSelected} />,
      label: `Corner ${index + 1}`,
      onPress: () => onPress(index),
    });
  }
  return markers;
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  selectedTarget: { backgroundColor: MAP_COLORS.selection },
  handle: {
    minWidth: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: BRAND_COLORS.blaze,
    backgroundColor: MAP_COLORS.outline,
  },
  selectedHandle: {
    borderColor: MAP_COLORS.outline,
    backgroundColor: BRAND_COLORS.blaze,
  },
});
