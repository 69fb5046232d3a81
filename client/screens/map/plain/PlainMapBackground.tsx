import type { ReactElement } from "react";
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import type { Point, Size } from "@/adapters/map";
import { BRAND_COLORS, MAP_COLORS } from "@/constants/theme";
import type { Coordinate } from "@shared/records/base";

import { projectToWorld } from "../projection";
import { convertToViewPoint, type WorldCamera } from "./world-camera";

const AnimatedPath = Animated.createAnimatedComponent(Path);
/** The grid's spacing at a whole zoom level. It grows to twice this before the grid subdivides. */
const MIN_GRID_SPACING = 48;
const EMPTY_PATH = "M0 0";

interface PlainMapBackgroundProps {
  camera: SharedValue<WorldCamera>;
  size: Size;
  boundary: Coordinate[];
}

function buildGridPath(camera: WorldCamera, size: Size): string {
  "worklet";
  const spacing = MIN_GRID_SPACING * 2 ** (camera.zoom % 1);
  const origin = convertToViewPoint({ x: 0, y: 0 }, camera, size);
  let path = EMPTY_PATH;
  for (let x = origin.x % spacing; x < size.width; x += spacing)
    path += `M${x} 0V${size.height}`;
  for (let y = origin.y % spacing; y < size.height; y += spacing)
    path += `M0 ${y}H${size.width}`;
  return path;
}

function buildPolygonPath(
  worldPoints: Point[],
  camera: WorldCamera,
  size: Size,
): string {
  "worklet";
  if (worldPoints.length === 0) return EMPTY_PATH;
  const vertices = worldPoints.map((worldPoint) => {
    const { x, y } = convertToViewPoint(worldPoint, camera, size);
    return `${x} ${y}`;
  });
  return `M${vertices.join("L")}Z`;
}

/** The boundary, over a grid that shows movement where there is no imagery. */
export function PlainMapBackground({
  camera,
  size,
  boundary,
}: PlainMapBackgroundProps): ReactElement {
  const worldPoints = boundary.map(projectToWorld);
  const gridProps = useAnimatedProps(() => ({
    d: buildGridPath(camera.get(), size),
  }));
  const boundaryProps = useAnimatedProps(() => ({
    d: buildPolygonPath(worldPoints, camera.get(), size),
  }));

  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      <AnimatedPath animatedProps={gridProps} stroke={MAP_COLORS.grid} />
      <AnimatedPath
        animatedProps={boundaryProps}
        fill={MAP_COLORS.boundaryFill}
        stroke={BRAND_COLORS.blaze}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
