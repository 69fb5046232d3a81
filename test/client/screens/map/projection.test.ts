import fc from "fast-check";
import { getDistance } from "geolib";

import { MAX_ZOOM } from "@/adapters/map";
import { STATE_NAMES } from "@/constants/states";
import { computeScale } from "@/screens/map/plain/scale";
import {
  convertToMapCamera,
  convertToWorldCamera,
  panCamera,
  scaleCamera,
} from "@/screens/map/plain/world-camera";
import {
  computeFitCamera,
  computeRevealCamera,
  projectToView,
  projectToWorld,
  unprojectFromView,
  unprojectFromWorld,
} from "@/screens/map/projection";
import { getStateCamera } from "@/screens/map/state-camera";
import { coordinateSchema } from "@shared/lib/field-schemas";

const size = { width: 400, height: 600 };
const viewport = { center: { lat: 30.75, lng: -99.23 }, zoom: 15, ...size };
const padding = { top: 100, bottom: 200, horizontal: 20 };

function expectPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) };
}

test.each([
  [{ lat: 0, lng: 0 }, 128, 128],
  [{ lat: 41.85, lng: -87.65 }, 65.6711, 95.1749],
])("projects %j to the Web Mercator point (%d, %d)", (coordinate, x, y) => {
  expect(projectToWorld(coordinate)).toEqual(expectPoint(x, y));
});

test("unprojectFromView inverts projectToView at every zoom", () => {
  fc.assert(
    fc.property(
      fc.nat(400),
      fc.nat(600),
      fc.integer({ min: 3, max: 20 }),
      (x, y, zoom) => {
        const coordinate = unprojectFromView({ x, y }, { ...viewport, zoom });

        expect(projectToView(coordinate, { ...viewport, zoom })).toEqual(
          expectPoint(x, y),
        );
      },
    ),
    { seed: 1 },
  );
});

test("a point beyond the edge of the world is still a valid coordinate", () => {
  expect(
    coordinateSchema.safeParse(unprojectFromWorld({ x: -300, y: 900 })).success,
  ).toBe(true);
});

test("fitting a tall extent puts its ends on the top and bottom padding", () => {
  const coordinates = [
    { lat: 30.8, lng: -99.23 },
    { lat: 30.7, lng: -99.23 },
  ];

  const camera = computeFitCamera(coordinates, size, padding);

  expect(
    coordinates.map((coordinate) =>
      projectToView(coordinate, { ...camera, ...size }),
    ),
  ).toEqual([expectPoint(200, 100), expectPoint(200, 400)]);
});

test("fitting one coordinate stops at a readable zoom", () => {
  expect(computeFitCamera([viewport.center], size, padding).zoom).toBe(16.5);
});

test.each([
  [
    "pans a covered coordinate to the padding",
    { x: 5, y: 550 },
    expectPoint(20, 400),
  ],
  [
    "leaves a visible coordinate in position",
    { x: 90, y: 250 },
    expectPoint(90, 250),
  ],
])("computeRevealCamera %s", (_, point, expected) => {
  const coordinate = unprojectFromView(point, viewport);

  const camera = computeRevealCamera(coordinate, viewport, padding);

  expect(projectToView(coordinate, { ...camera, ...size })).toEqual(expected);
});

test("a pan moves the content by the gesture's offset", () => {
  const camera = panCamera(convertToWorldCamera(viewport), { x: 30, y: -50 });

  expect(
    projectToView(viewport.center, { ...convertToMapCamera(camera), ...size }),
  ).toEqual(expectPoint(230, 250));
});

test("a pinch keeps the coordinate under its focal point", () => {
  const focus = { x: 50, y: 500 };
  const coordinate = unprojectFromView(focus, viewport);

  const camera = scaleCamera(convertToWorldCamera(viewport), 3, focus, size);

  expect(
    projectToView(coordinate, { ...convertToMapCamera(camera), ...size }),
  ).toEqual(expectPoint(50, 500));
});

test("a pinch stops at MAX_ZOOM", () => {
  expect(
    scaleCamera(convertToWorldCamera(viewport), 1000, { x: 0, y: 0 }, size)
      .zoom,
  ).toBe(MAX_ZOOM);
});

test.each([
  [20, "10 yd"],
  [15, "200 yd"],
  [12, "1 mi"],
  [6, "50 mi"],
])("the scale bar at zoom %d reads %s", (zoom, label) => {
  expect(computeScale({ ...viewport, zoom }, 76).label).toBe(label);
});

test("a 200 yd scale bar spans 183 meters", () => {
  const { width } = computeScale(viewport, 76);

  const end = unprojectFromView({ x: 200 + width, y: 300 }, viewport);

  expect(getDistance(viewport.center, end)).toBeCloseTo(183, 0);
});

test("every state has its own starting camera", () => {
  const stateCodes = Object.keys(STATE_NAMES);

  const centers = new Set(
    stateCodes.map((code) => JSON.stringify(getStateCamera(code).center)),
  );

  expect(centers.size).toBe(stateCodes.length);
});
