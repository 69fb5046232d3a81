import { computeDestinationPoint } from "geolib";

import { formatAcreage } from "@/screens/map/boundary/acreage";
import {
  createDraft,
  reduceDraft,
  type DraftAction,
} from "@/screens/map/boundary/boundary-draft";

const first = { lat: 30, lng: -99 };
const second = { lat: 31, lng: -99 };
const third = { lat: 31, lng: -98 };
const coordinate = { lat: 30, lng: -98 };

function applyActions(...actions: DraftAction[]) {
  return actions.reduce(reduceDraft, createDraft([first, second, third]));
}

test("a press on the map appends a vertex", () => {
  expect(applyActions({ type: "pressMap", coordinate }).vertices).toEqual([
    first,
    second,
    third,
    coordinate,
  ]);
});

test("a press on the map moves the selected vertex", () => {
  const draft = applyActions(
    { type: "pressVertex", index: 1 },
    { type: "pressMap", coordinate },
  );

  expect(draft).toMatchObject({
    vertices: [first, coordinate, third],
    selectedIndex: null,
  });
});

test("a second press on a vertex deselects it", () => {
  expect(
    applyActions(
      { type: "pressVertex", index: 1 },
      { type: "pressVertex", index: 1 },
    ).selectedIndex,
  ).toBeNull();
});

test("inserting after the last vertex splits the closing edge", () => {
  expect(applyActions({ type: "insertVertexAfter", index: 2 })).toMatchObject({
    vertices: [first, second, third, { lat: 30.5, lng: -98.5 }],
    selectedIndex: 3,
  });
});

test("undo reverts only the latest change", () => {
  const draft = applyActions(
    { type: "removeVertex", index: 0 },
    { type: "pressMap", coordinate },
    { type: "undo" },
  );

  expect(draft.vertices).toEqual([second, third]);
});

test("a square mile is 640 acres", () => {
  const halfDiagonalMeters = 1609.344 / Math.SQRT2;
  const boundary = [45, 135, 225, 315]
    .map((bearing) =>
      computeDestinationPoint(first, halfDiagonalMeters, bearing),
    )
    .map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude }));

  expect(formatAcreage(boundary)).toBe("640 acres");
});
