import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { layOutPins } from "@/screens/map/pins/pin-layout";
import {
  isPinVisible,
  type PinState,
  type PinStatus,
} from "@/screens/map/pins/pin-status";
import { unprojectFromView } from "@/screens/map/projection";
import type { Stand } from "@shared/records/stand";

const viewport = {
  center: { lat: 30.75, lng: -99.23 },
  zoom: 15,
  width: 390,
  height: 700,
};

/** A ladder stand at the view point (`x`, `y`), whose id is its name. */
function createStatus(
  name: string,
  x: number,
  y: number,
  state: PinState = "free",
): PinStatus {
  const stand = {
    id: name,
    name,
    type: "ladder",
    isArchived: false,
    ...unprojectFromView({ x, y }, viewport),
  } as Stand;
  return {
    stand,
    state,
    occupantNames: state === "occupied" ? ["Dale Hutto"] : [],
  };
}

const gridStatuses = Array.from({ length: 250 }, (_, index) =>
  createStatus(
    `Stand ${index}`,
    30 + (index % 16) * 20,
    150 + Math.floor(index / 16) * 20,
  ),
);

test.each(["glyph", "pinPath", "color"] as const)(
  "each of the eight stand types has its own %s",
  (property) => {
    const values = Object.values(STAND_TYPE_STYLES).map(
      (style) => style[property],
    );

    expect(new Set(values).size).toBe(8);
  },
);

test("overlapping stands share the pin of the overdue one", () => {
  const statuses = [
    createStatus("A", 200, 300, "occupied"),
    createStatus("B", 210, 310, "overdue"),
  ];

  expect(layOutPins(statuses, viewport)).toMatchObject([
    { top: statuses[1], covered: [statuses[0]] },
  ]);
});

test("zooming in separates overlapping stands", () => {
  const statuses = [createStatus("A", 200, 340), createStatus("B", 215, 350)];

  expect(layOutPins(statuses, { ...viewport, zoom: 17 })).toHaveLength(2);
});

test("the selected stand has its own pin at an identical position", () => {
  const statuses = [createStatus("A", 200, 300), createStatus("B", 200, 300)];

  expect(layOutPins(statuses, viewport, "B")[0]).toMatchObject({
    top: statuses[1],
    covered: [],
  });
});

test("250 stands in view draw at most 25 pins", () => {
  expect(layOutPins(gridStatuses, viewport).length).toBeLessThanOrEqual(25);
});

test("each of 250 stands in view belongs to exactly one pin", () => {
  const ids = layOutPins(gridStatuses, viewport)
    .flatMap(({ top, covered }) => [top, ...covered])
    .map(({ stand }) => stand.id);

  expect(ids.sort()).toEqual(gridStatuses.map(({ stand }) => stand.id).sort());
});

test("a stand far outside the view is not drawn", () => {
  expect(layOutPins([createStatus("A", 2000, 300)], viewport)).toEqual([]);
});

test.each([
  [12, false],
  [13, true],
])("at zoom %d, hasName is %s", (zoom, hasName) => {
  expect(
    layOutPins([createStatus("A", 200, 300)], { ...viewport, zoom }),
  ).toMatchObject([{ hasName }]);
});

test("a name that would cover another pin is left out", () => {
  const statuses = [
    createStatus("Above", 200, 300),
    createStatus("Below", 200, 350),
  ];

  expect(layOutPins(statuses, viewport)).toMatchObject([
    { hasName: false },
    { hasName: true },
  ]);
});

test("an overdue pin keeps its name beside another pin", () => {
  const statuses = [
    createStatus("Above", 200, 300, "overdue"),
    createStatus("Below", 200, 350),
  ];

  expect(layOutPins(statuses, viewport)[0]).toMatchObject({ hasName: true });
});

test("a type filter never hides an occupied stand", () => {
  expect(isPinVisible(createStatus("A", 0, 0, "occupied"), ["feeder"])).toBe(
    true,
  );
});

test.each([
  ["free", false],
  ["occupied", true],
] as const)(
  "isPinVisible for an archived stand that is %s is %s",
  (state, expected) => {
    const status = createStatus("A", 0, 0, state);

    expect(
      isPinVisible({ ...status, stand: { ...status.stand, isArchived: true } }),
    ).toBe(expected);
  },
);
