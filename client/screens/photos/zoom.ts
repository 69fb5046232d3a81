import type { Point } from "@/adapters/map";
import { clampNumber } from "@/lib/clamp";

const MAX_SCALE = 5;

interface Viewport {
  width: number;
  height: number;
  imageAspectRatio: number;
}

/** `x` and `y` are the offset of the image's center from the viewport's. */
type Zoom = Record<"x" | "y" | "scale", number>;

export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

function clampOffset(
  offset: number,
  imageLength: number,
  viewportLength: number,
): number {
  "worklet";
  if (imageLength <= viewportLength) return 0;
  const maxOffset = (imageLength - viewportLength) / 2;
  return clampNumber(offset, -maxOffset, maxOffset);
}

/** Moves the image by `change`, no further than its edges. */
export function panZoom(
  { x, y, scale }: Zoom,
  change: Point,
  { width, height, imageAspectRatio }: Viewport,
): Zoom {
  "worklet";
  const imageWidth = Math.min(width, height * imageAspectRatio) * scale;
  return {
    x: clampOffset(x + change.x, imageWidth, width),
    y: clampOffset(y + change.y, imageWidth / imageAspectRatio, height),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the pixel under `focalPoint` in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  viewport: Viewport,
): Zoom {
  "worklet";
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({ x: zoom.x, y: zoom.y, scale }, change, viewport);
}
