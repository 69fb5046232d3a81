import { convertDistance, getDistance, getGreatCircleBearing } from "geolib";

import { formatNumber } from "@shared/lib/number-format";
import type { Coordinate } from "@shared/records/base";
import {
  COMPASS_DIRECTIONS,
  type CompassDirection,
} from "@shared/records/stand-attributes";

// Below this distance, GPS error makes the bearing meaningless.
const MIN_YARDS_WITH_DIRECTION = 30;
const MIN_YARDS_SHOWN_AS_MILES = 1000;

export function computeDistanceMeters(
  from: Coordinate,
  to: Coordinate,
): number {
  return getDistance(from, to);
}

/** Returns each of `points` with its distance from `origin`, nearest first. */
export function sortByDistance<Point extends Coordinate>(
  origin: Coordinate,
  points: Point[],
): { point: Point; meters: number }[] {
  return points
    .map((point) => ({ point, meters: computeDistanceMeters(origin, point) }))
    .sort((first, second) => first.meters - second.meters);
}

function computeDirection(from: Coordinate, to: Coordinate): CompassDirection {
  const index = Math.round(getGreatCircleBearing(from, to) / 45);
  // Index 8 is the half of the north sector that precedes 360°.
  return COMPASS_DIRECTIONS[index] ?? "N";
}

/** Returns "85 yd", "640 yd", "0.6 mi" or "212 mi". */
export function formatDistance(meters: number): string {
  const yards = convertDistance(meters, "yd");
  const yardStep = yards < 100 ? 1 : 10;
  const roundedYards = Math.round(yards / yardStep) * yardStep;
  if (roundedYards < MIN_YARDS_SHOWN_AS_MILES) return `${roundedYards} yd`;
  const miles = convertDistance(meters, "mi");
  return `${formatNumber(Number(miles.toFixed(miles < 10 ? 1 : 0)))} mi`;
}

/** Returns "640 yd NE" or "0.6 mi S"; under 30 yards, only the distance. */
export function formatDistanceAndDirection(
  from: Coordinate,
  to: Coordinate,
): string {
  const meters = computeDistanceMeters(from, to);
  return convertDistance(meters, "yd") < MIN_YARDS_WITH_DIRECTION
    ? formatDistance(meters)
    : `${formatDistance(meters)} ${computeDirection(from, to)}`;
}

/** Returns decimal degrees to about one meter, such as "30.74910, -99.23040". */
export function formatCoordinates({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
