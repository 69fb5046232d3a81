import { INITIAL_ZOOM, panZoom, scaleZoom } from "@/screens/photos/zoom";

const viewport = { width: 400, height: 800, imageAspectRatio: 4 / 3 };
const center = { x: 200, y: 400 };

test.each([
  [0.5, 1],
  [9, 5],
])("limits a scale factor of %d to %d", (factor, expected) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, center, viewport).scale).toBe(
    expected,
  );
});

test("keeps the pixel under the focal point in position", () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 400 }, viewport)).toEqual({
    x: -100,
    y: 0,
    scale: 2,
  });
});

test("stops a pan at the image's edges", () => {
  expect(
    panZoom({ x: 0, y: 0, scale: 2 }, { x: 500, y: 500 }, viewport),
  ).toEqual({ x: 200, y: 0, scale: 2 });
});
