import {
  estimateCorn,
  listSeasonFills,
  sumCornLbs,
} from "@/screens/tasks/corn";
import { getCornStatus } from "@/screens/tasks/task-labels";
import type { Task } from "@shared/records/task";

function buildFill(completedAt: string, cornLbs: number): Task {
  const instant = new Date(completedAt).toISOString();
  return {
    id: instant,
    leaseId: "lease",
    type: "feeder",
    title: "Feeder fill",
    standId: "feeder",
    assigneeId: null,
    dueDate: "2027-11-01",
    repeatDays: null,
    status: "done",
    mediaId: null,
    photoUrl: null,
    cornLbs,
    completedBy: "member",
    completedAt: instant,
    createdAt: instant,
    isDeleted: false,
  };
}

describe("the season's corn total", () => {
  const season = {
    seasonStart: "2027-08-01",
    seasonEnd: "2028-07-31",
    timeZone: "America/Chicago",
  };

  test.each([
    ["2027-07-31T23:59-05:00", 0],
    ["2027-08-01T00:00-05:00", 50],
    ["2028-07-31T23:59-05:00", 50],
    ["2028-08-01T00:00-05:00", 0],
  ])("with a 50 lb fill at %s is %d", (completedAt, expectedLbs) => {
    expect(
      sumCornLbs(listSeasonFills([buildFill(completedAt, 50)], season)),
    ).toBe(expectedLbs);
  });
});

describe("estimateCorn", () => {
  const feeder = { capacityLbs: 300, dailyFeedLbs: 10 };

  test("subtracts dailyFeedLbs for each day since the fill", () => {
    const estimate = estimateCorn(
      [buildFill("2027-11-01", 200)],
      feeder,
      new Date("2027-11-06"),
    );

    expect(estimate).toEqual({
      remainingLbs: 150,
      remainingDayCount: 15,
      fullLbs: 300,
    });
  });

  test("adds a fill to what was left", () => {
    const fills = [buildFill("2027-11-11", 50), buildFill("2027-11-01", 200)];

    expect(
      estimateCorn(fills, feeder, new Date("2027-11-11"))?.remainingLbs,
    ).toBe(150);
  });

  test("never exceeds capacityLbs", () => {
    const fills = [buildFill("2027-11-01", 300), buildFill("2027-11-02", 300)];

    expect(
      estimateCorn(fills, feeder, new Date("2027-11-02"))?.remainingLbs,
    ).toBe(300);
  });

  test("subtracts nothing for the days that the feeder was empty", () => {
    const fills = [buildFill("2027-09-01", 50), buildFill("2027-11-01", 100)];

    expect(
      estimateCorn(fills, feeder, new Date("2027-11-01"))?.remainingLbs,
    ).toBe(100);
  });

  test("adds nothing when the clock is behind the fill", () => {
    expect(
      estimateCorn(
        [buildFill("2027-11-02", 100)],
        feeder,
        new Date("2027-11-01"),
      )?.remainingLbs,
    ).toBe(100);
  });

  test("uses the level after the last fill as fullLbs when capacityLbs is unknown", () => {
    expect(
      estimateCorn(
        [buildFill("2027-11-01", 200)],
        { dailyFeedLbs: 10 },
        new Date("2027-11-06"),
      )?.fullLbs,
    ).toBe(200);
  });

  test("returns null without dailyFeedLbs", () => {
    expect(
      estimateCorn(
        [buildFill("2027-11-01", 200)],
        { capacityLbs: 300 },
        new Date("2027-11-06"),
      ),
    ).toBeNull();
  });

  test("returns null without a fill", () => {
    expect(estimateCorn([], feeder, new Date("2027-11-06"))).toBeNull();
  });
});

test.each([
  [0, "Likely empty", "danger"],
  [7, "7 days of corn left", "warning"],
  [8, "8 days of corn left", "success"],
])("%d remaining days reads %s", (dayCount, label, tone) => {
  expect(getCornStatus(dayCount)).toEqual({ label, tone });
});
