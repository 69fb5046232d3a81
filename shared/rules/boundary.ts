import { kinks } from "@turf/kinks";
import { z } from "zod";

import { coordinateSchema } from "@shared/lib/field-schemas";
import type { Coordinate } from "@shared/records/base";

const MAX_VERTEX_COUNT = 500;

function hasSelfIntersection(boundary: Coordinate[]): boolean {
  const closedRing = [...boundary, ...boundary.slice(0, 1)].map(
    ({ lat, lng }) => [lng, lat],
  );
  return (
    kinks({ type: "Polygon", coordinates: [closedRing] }).features.length > 0
  );
}

/** An empty array clears the boundary. */
export const boundarySchema = z
  .array(coordinateSchema)
  // The intersection test is quadratic, so an oversized boundary aborts before it.
  .max(MAX_VERTEX_COUNT, {
    error: `A boundary can have at most ${MAX_VERTEX_COUNT} corners.`,
    abort: true,
  })
  .refine((boundary) => boundary.length === 0 || boundary.length >= 3, {
    error: "A boundary needs at least three corners.",
    abort: true,
  })
  .refine(
    (boundary) => !hasSelfIntersection(boundary),
    "The boundary crosses itself. Move or undo a corner.",
  );
