import { convertDistance } from "geolib";

import type { MapCamera } from "@/adapters/map";
import { formatNumber } from "@shared/lib/number-format";

import { computeMetersPerPoint } from "../projection";

/** Returns the largest of 1, 2, 5, 10, 20, 50 and so on that does not exceed `value`. */
function floorToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

/** Returns the longest round distance that fits in `maxWidth` points, and its width. */
export function computeScale(
  camera: MapCamera,
  maxWidth: number,
): { label: string; width: number } {
  const maxMeters = computeMetersPerPoint(camera) * maxWidth;
  const unit = convertDistance(maxMeters, "mi") >= 1 ? "mi" : "yd";
  const maxDistance = convertDistance(maxMeters, unit);
  const distance = floorToStep(maxDistance);
  return {
    label: `${formatNumber(distance)} ${unit}`,
    width: (maxWidth * distance) / maxDistance,
  };
}
