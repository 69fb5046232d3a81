import type { ReactElement } from "react";

import type { Coordinate } from "@shared/records/base";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export interface MapCamera {
  /** The coordinate at the center of the view. North is always up. */
  center: Coordinate;
  /** Web Mercator zoom level: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export type MapViewport = MapCamera & Size;

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;

export interface MapMarker {
  /** Must change whenever `content` looks different, because a native map draws it to a bitmap. */
  key: string;
  coordinate: Coordinate;
  /** The bounds of `content` in points, relative to `coordinate`. */
  frame: Rectangle;
  zIndex: number;
  content: ReactElement;
  /** The accessible name. A marker without one is decorative. */
  label?: string;
  onPress?: () => void;
}

/** The props of both the satellite map and the plain map. */
export interface MapProps {
  /** The map moves here whenever the object's identity changes. Null once the map has reported a camera. */
  requestedCamera: MapCamera | null;
  /** The latest camera, requested or reported, and the size of the view. The map opens here. */
  viewport: MapViewport;
  boundary: Coordinate[];
  markers: MapMarker[];
  /** The height that the tab bar covers. */
  bottomInset: number;
  onCameraChange: (camera: MapCamera) => void;
  onPress: (coordinate: Coordinate) => void;
  onLongPress: (coordinate: Coordinate) => void;
}

export interface SatelliteMapProps extends MapProps {
  onReady: () => void;
}
