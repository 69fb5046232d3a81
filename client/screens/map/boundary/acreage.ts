import { getAreaOfPolygon } from "geolib";

import { formatCount } from "@shared/lib/number-format";
import type { Coordinate } from "@shared/records/base";

const SQUARE_METERS_PER_ACRE = 4046.8564224;

/** Returns "2.5 acres" or "1,240 acres". `boundary` must not cross itself. */
export function formatAcreage(boundary: Coordinate[]): string {
  const acres = getAreaOfPolygon(boundary) / SQUARE_METERS_PER_ACRE;
  return formatCount(Number(acres.toFixed(acres < 10 ? 1 : 0)), "acre");
}
