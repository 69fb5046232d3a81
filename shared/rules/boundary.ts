import { kinks } from "@turf/kinks";
import { z } from "zod";

import { coordinateSchema } from "@shared/lib/field-schemas";
import type { Coordinate } from "@shared/records/base";

export const MIN_VERTEX_COUNT = 3;
const MAX_VERTEX_COUNT = 500;

function hasSelfIntersection(boundary: Coordinate[]): boolean {
  const closedRing = [...boundary, ...boundary.slice(0, 1)].map(
    ({ lat, lng }) => [lng, lat],
  );
  return (
    kinks({ type: "Polygon", coordinates: [closedRing] }).features.length > 0
  );
}

/** Returns the message for the user if `vertices` do not form a boundary, otherwise null. */
export function findBoundaryError(vertices: Coordinate[]): string | null {
  if (vertices.length < MIN_VERTEX_COUNT)
    return "A boundary needs at least three corners.";
  // The intersection test is quadratic, so the size limit comes first.
  if (vertices.length > MAX_VERTEX_COUNT)
    return `A boundary can have at most ${MAX_VERTEX_COUNT} corners.`;
  if (hasSelfIntersection(vertices))
    return "The boundary crosses itself. Move or undo a corner.";
  return null;
}

/** An empty array clears the boundary. */
export const boundarySchema = z
  .array(coordinateSchema)
  .superRefine((vertices, context) => {
    const error = vertices.length > 0 && findBoundaryError(vertices);
    if (error) context.addIssue(error);
  });
