import { searchStands } from "@/lib/stand-search";
import {
  computeGridMetrics,
  listMountedDays,
  STAND_COLUMN_WIDTH,
} from "@/screens/reservations/grid/grid-layout";
import { listGridStands } from "@/screens/reservations/grid/grid-stands";
import {
  formatHuntCount,
  formatWeek,
} from "@/screens/reservations/reservation-labels";

import { buildStand } from "../../../fixtures/test-records";

describe("listMountedDays", () => {
  const range = {
    today: "2027-11-01",
    visibleDayCount: 3,
    overscanDayCount: 1,
  };

  test("returns 5 days of a 60-day window when 3 are in view", () => {
    const days = listMountedDays({
      ...range,
      bookingWindowDays: 60,
      firstDayIndex: 30,
    });

    expect(days.map(({ date }) => date)).toEqual([
      "2027-11-30",
      "2027-12-01",
      "2027-12-02",
      "2027-12-03",
      "2027-12-04",
    ]);
  });

  test("gives each day past the window the date on which it opens", () => {
    const days = listMountedDays({
      ...range,
      bookingWindowDays: 1,
      firstDayIndex: 0,
    });

    expect(days.map(({ opensOn }) => opensOn)).toEqual([
      null,
      null,
      "2027-11-02",
      "2027-11-03",
    ]);
  });
});

test("one day fits beside the stand names at 320 points and 200% text", () => {
  const { dayWidth } = computeGridMetrics(320, 2);

  expect(STAND_COLUMN_WIDTH + dayWidth).toBeLessThanOrEqual(320);
});

describe("listGridStands", () => {
  test("sorts numbers in names by value", () => {
    const stands = ["Stand 10", "Stand 2"].map((name) =>
      buildStand(name, { reservable: true }),
    );

    expect(listGridStands(stands, "property").map(({ name }) => name)).toEqual([
      "Stand 2",
      "Stand 10",
    ]);
  });

  test.each([
    { reservable: false },
    { isArchived: true },
    { propertyId: "other" },
  ])("omits a stand with %j", (fields) => {
    const stand = buildStand("Windmill", { reservable: true, ...fields });

    expect(listGridStands([stand], "property")).toEqual([]);
  });
});

test("searchStands matches a stand's type", () => {
  const tower = buildStand("Pipeline", { type: "tower" });

  expect(searchStands([buildStand("Live Oak"), tower], "tower")).toEqual([
    tower,
  ]);
});

test.each([
  ["2027-11-07", "this week"],
  ["2027-11-08", "next week"],
  ["2027-11-17", "week of Nov 15"],
])('on Wednesday 2027-11-03, %s is in "%s"', (date, expected) => {
  expect(formatWeek(date, "2027-11-03")).toBe(expected);
});

test("formatHuntCount omits the limit when there is none", () => {
  expect(formatHuntCount(1, null)).toBe("1 hunt");
});
