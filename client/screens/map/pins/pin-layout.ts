import type { MapViewport, Point, Rectangle } from "@/adapters/map";
import { PIN_GEOMETRY } from "@/constants/stand-types";
import type { StandType } from "@shared/records/stand";
import {
  isHuntingStandType,
  isSharedStandType,
} from "@shared/rules/stand-types";

import { projectToView } from "../projection";
import { PIN_STATES, type PinStatus } from "./pin-status";

/** Leaves room above and to the right of the outline for the badges. */
export const PIN_FRAME: Rectangle = {
  x: -PIN_GEOMETRY.anchorX,
  y: -PIN_GEOMETRY.anchorY - 4,
  width: PIN_GEOMETRY.width + 12,
  height: PIN_GEOMETRY.height + 4,
};
/** The part of a pin that must stay uncovered for it to be recognized and tapped. */
const PIN_BODY: Rectangle = { x: -21, y: -52, width: 42, height: 44 };
/** With more stands than this most pins carry a count, which needs the whole frame. */
const MAX_COUNT_WITH_TIGHT_SPACING = 50;

const MIN_ZOOM_WITH_NAMES = 13;
const MAX_NAME_WIDTH = 150;
const NAME_CHARACTER_WIDTH = 6.5;
const NAME_PADDING = 12;
export const NAME_FRAME: Rectangle = {
  x: -MAX_NAME_WIDTH / 2,
  y: 2,
  width: MAX_NAME_WIDTH,
  height: 18,
};

/** Pins this far outside the view are drawn too, so that they are there when a pan reveals them. */
const OVERSCAN = 200;

/** One drawn pin, and the stands that are too close to it to be drawn. */
export interface PinCluster {
  top: PinStatus;
  covered: PinStatus[];
  point: Point;
  hasName: boolean;
}

function offsetFrame(frame: Rectangle, point: Point): Rectangle {
  return { ...frame, x: frame.x + point.x, y: frame.y + point.y };
}

function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function isNearViewport(
  { x, y }: Point,
  { width, height }: MapViewport,
): boolean {
  return (
    x > -OVERSCAN &&
    x < width + OVERSCAN &&
    y > -OVERSCAN &&
    y < height + OVERSCAN
  );
}

/** Users orient themselves by camps and gates, so those are covered last. */
function getTypePriority(type: StandType): number {
  if (isSharedStandType(type)) return 2;
  return isHuntingStandType(type) ? 1 : 0;
}

function comparePriority(first: PinStatus, second: PinStatus): number {
  return (
    PIN_STATES.indexOf(second.state) - PIN_STATES.indexOf(first.state) ||
    getTypePriority(second.stand.type) - getTypePriority(first.stand.type) ||
    (first.stand.id < second.stand.id ? -1 : 1)
  );
}

function clusterPins(
  statuses: PinStatus[],
  viewport: MapViewport,
): PinCluster[] {
  const spacing =
    statuses.length > MAX_COUNT_WITH_TIGHT_SPACING ? PIN_FRAME : PIN_BODY;
  const clusters: PinCluster[] = [];
  for (const status of [...statuses].sort(comparePriority)) {
    const point = projectToView(status.stand, viewport);
    const coveringCluster = clusters.find(
      (cluster) =>
        Math.abs(cluster.point.x - point.x) < spacing.width &&
        Math.abs(cluster.point.y - point.y) < spacing.height,
    );
    if (coveringCluster) coveringCluster.covered.push(status);
    else clusters.push({ top: status, covered: [], point, hasName: false });
  }
  return clusters;
}

/** Names each cluster, in order, whose name would overlap no pin and no earlier name. An overdue pin is always named. */
function assignNames(clusters: PinCluster[]): PinCluster[] {
  const occupiedBounds = clusters.map(({ point }) =>
    offsetFrame(PIN_BODY, point),
  );
  return clusters.map((cluster) => {
    const textWidth = cluster.top.stand.name.length * NAME_CHARACTER_WIDTH;
    const width = Math.min(textWidth + NAME_PADDING, MAX_NAME_WIDTH);
    const bounds = offsetFrame(
      { ...NAME_FRAME, x: -width / 2, width },
      cluster.point,
    );
    const hasCollision = occupiedBounds.some((otherBounds) =>
      hasOverlap(otherBounds, bounds),
    );
    if (hasCollision && cluster.top.state !== "overdue") return cluster;
    occupiedBounds.push(bounds);
    return { ...cluster, hasName: true };
  });
}

/**
 * Returns the pins to draw. Overlapping stands share the pin of the most urgent one, so the count is
 * bounded by the view's area. The stand with `selectedId` always has a pin of its own.
 */
export function layOutPins(
  statuses: PinStatus[],
  viewport: MapViewport,
  selectedId?: string,
): PinCluster[] {
  const selected = statuses.filter(({ stand }) => stand.id === selectedId);
  const others = statuses.filter(({ stand }) => stand.id !== selectedId);
  const clusters = [
    ...clusterPins(selected, viewport),
    ...clusterPins(others, viewport),
  ].filter(({ point }) => isNearViewport(point, viewport));
  return viewport.zoom >= MIN_ZOOM_WITH_NAMES
    ? assignNames(clusters)
    : clusters;
}
