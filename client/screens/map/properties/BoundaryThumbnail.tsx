import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import { Icon } from "@/components/Icon";
import { BRAND_COLORS, MAP_COLORS, RADII } from "@/constants/theme";
import type { Coordinate } from "@shared/records/base";

import { computeFitCamera, projectToView } from "../projection";

const THUMBNAIL_SIZE = { width: 64, height: 64 };
const THUMBNAIL_PADDING = { top: 10, bottom: 10, horizontal: 10 };

function formatPolygonPoints(boundary: Coordinate[]): string {
  const viewport = {
    ...computeFitCamera(boundary, THUMBNAIL_SIZE, THUMBNAIL_PADDING),
    ...THUMBNAIL_SIZE,
  };
  return boundary
    .map((vertex) => projectToView(vertex, viewport))
    .map(({ x, y }) => `${x},${y}`)
    .join(" ");
}

export function BoundaryThumbnail({
  boundary,
}: {
  boundary: Coordinate[];
}): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      {boundary.length > 0 ? (
        <Svg {...THUMBNAIL_SIZE}>
          <Polygon
            points={formatPolygonPoints(boundary)}
            fill={MAP_COLORS.boundaryFill}
            stroke={BRAND_COLORS.blaze}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="map-outline" size={28} tone="onBrand" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.md,
    backgroundColor: MAP_COLORS.background,
  },
});
