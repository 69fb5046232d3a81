import type { MapCamera, Point, Size } from "@/adapters/map";

import { clampZoom, projectToWorld, unprojectFromWorld } from "../projection";

/** A camera whose center is a world point, so that the UI thread moves it without trigonometry. */
export type WorldCamera = { x: number; y: number; zoom: number };

export function convertToWorldCamera({ center, zoom }: MapCamera): WorldCamera {
  return { ...projectToWorld(center), zoom };
}

export function convertToMapCamera(camera: WorldCamera): MapCamera {
  return { center: unprojectFromWorld(camera), zoom: camera.zoom };
}

export function convertToViewPoint(
  worldPoint: Point,
  camera: WorldCamera,
  size: Size,
): Point {
  "worklet";
  const scale = 2 ** camera.zoom;
  return {
    x: (worldPoint.x - camera.x) * scale + size.width / 2,
    y: (worldPoint.y - camera.y) * scale + size.height / 2,
  };
}

/** Moves the map's content by `offset` view points. */
export function panCamera(camera: WorldCamera, offset: Point): WorldCamera {
  "worklet";
  const scale = 2 ** camera.zoom;
  return {
    x: camera.x - offset.x / scale,
    y: camera.y - offset.y / scale,
    zoom: camera.zoom,
  };
}

/** Scales the map by `factor`, keeping the coordinate at the view point `focus` in position. */
export function scaleCamera(
  camera: WorldCamera,
  factor: number,
  focus: Point,
  size: Size,
): WorldCamera {
  "worklet";
  const zoom = clampZoom(camera.zoom + Math.log2(factor));
  const shift = 2 ** -camera.zoom - 2 ** -zoom;
  return {
    x: camera.x + (focus.x - size.width / 2) * shift,
    y: camera.y + (focus.y - size.height / 2) * shift,
    zoom,
  };
}
