import { earthRadius, toDeg, toRad } from "geolib";

import {
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
  type MapViewport,
  type Point,
  type Size,
} from "@/adapters/map";
import { clampNumber } from "@/lib/clamp";
import type { Coordinate } from "@shared/records/base";

interface MapPadding {
  top: number;
  bottom: number;
  horizontal: number;
}

/** The width of the world at zoom 0. A "world point" is a Web Mercator position in these units. */
const WORLD_SIZE = 256;
const MAX_LATITUDE = 85.05;
/** A single coordinate has no extent, so fitting it shows about half a mile around it. */
const MAX_FIT_ZOOM = 16.5;

export function clampZoom(zoom: number): number {
  "worklet";
  return clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
}

function clampLatitude(lat: number): number {
  return clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE);
}

export function projectToWorld({ lat, lng }: Coordinate): Point {
  const mercatorY = Math.asinh(Math.tan(toRad(clampLatitude(lat))));
  return {
    x: WORLD_SIZE * (0.5 + lng / 360),
    y: WORLD_SIZE * (0.5 - mercatorY / (2 * Math.PI)),
  };
}

/** Always returns a valid coordinate: longitude wraps and latitude is clamped. */
export function unprojectFromWorld({ x, y }: Point): Coordinate {
  const turnCount = x / WORLD_SIZE;
  const mercatorY = (0.5 - y / WORLD_SIZE) * 2 * Math.PI;
  return {
    lat: clampLatitude(toDeg(Math.atan(Math.sinh(mercatorY)))),
    lng: (turnCount - Math.floor(turnCount) - 0.5) * 360,
  };
}

export function projectToView(
  coordinate: Coordinate,
  viewport: MapViewport,
): Point {
  const point = projectToWorld(coordinate);
  const center = projectToWorld(viewport.center);
  const scale = 2 ** viewport.zoom;
  return {
    x: (point.x - center.x) * scale + viewport.width / 2,
    y: (point.y - center.y) * scale + viewport.height / 2,
  };
}

export function unprojectFromView(
  point: Point,
  viewport: MapViewport,
): Coordinate {
  const center = projectToWorld(viewport.center);
  const scale = 2 ** viewport.zoom;
  return unprojectFromWorld({
    x: center.x + (point.x - viewport.width / 2) / scale,
    y: center.y + (point.y - viewport.height / 2) / scale,
  });
}

export function computeMetersPerPoint({ center, zoom }: MapCamera): number {
  const parallelMeters =
    2 * Math.PI * earthRadius * Math.cos(toRad(center.lat));
  return parallelMeters / (WORLD_SIZE * 2 ** zoom);
}

/** Returns the closest camera that shows all of `coordinates`, which must not be empty, inside `padding`. */
export function computeFitCamera(
  coordinates: Coordinate[],
  size: Size,
  padding: MapPadding,
): MapCamera {
  const points = coordinates.map(projectToWorld);
  const left = Math.min(...points.map(({ x }) => x));
  const right = Math.max(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const bottom = Math.max(...points.map(({ y }) => y));
  const innerWidth = Math.max(size.width - 2 * padding.horizontal, 1);
  const innerHeight = Math.max(size.height - padding.top - padding.bottom, 1);
  const scale = Math.min(
    innerWidth / (right - left),
    innerHeight / (bottom - top),
  );
  const zoom = clampZoom(Math.min(Math.log2(scale), MAX_FIT_ZOOM));
  const center = unprojectFromWorld({
    x: (left + right) / 2,
    y: (top + bottom + (padding.bottom - padding.top) / 2 ** zoom) / 2,
  });
  return { center, zoom };
}

/** Returns the camera after the shortest pan that brings `coordinate` inside `padding`. */
export function computeRevealCamera(
  coordinate: Coordinate,
  viewport: MapViewport,
  padding: MapPadding,
): MapCamera {
  const { width, height, zoom } = viewport;
  const { x, y } = projectToView(coordinate, viewport);
  const center = {
    x:
      width / 2 +
      x -
      clampNumber(x, padding.horizontal, width - padding.horizontal),
    y: height / 2 + y - clampNumber(y, padding.top, height - padding.bottom),
  };
  return { center: unprojectFromView(center, viewport), zoom };
}
