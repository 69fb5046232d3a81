import { formatRelativeTime } from "@/lib/time-format";
import {
  getNextOccurrence,
  isOvernightReturn,
  listPresetTimes,
} from "@/screens/whos-in/back-by-choices";
import { groupCheckInsByDay } from "@/screens/whos-in/check-in-log";

import { buildCheckIn } from "../../../fixtures/test-records";

const TIME_ZONE = "America/Chicago";

test("a quick Back by choice is rounded up to five minutes", () => {
  expect(listPresetTimes(new Date("2027-11-03T14:01:20Z"))).toContainEqual({
    label: "In 1 hour",
    value: "2027-11-03T15:05:00.000Z",
  });
});

test.each([
  ["20:00", "2027-11-03T15:00-05:00", "2027-11-03T20:00-05:00"],
  ["01:00", "2027-11-03T22:00-05:00", "2027-11-04T01:00-05:00"],
  ["03:00", "2027-11-06T22:00-05:00", "2027-11-07T03:00-06:00"],
])("Back by %s, picked at %s, means %s", (time, now, expected) => {
  expect(getNextOccurrence(time, new Date(now), TIME_ZONE)).toBe(
    new Date(expected).toISOString(),
  );
});

test.each([
  ["2027-11-03T15:00-05:00", "2027-11-04T08:00-05:00", true],
  ["2027-11-03T22:00-05:00", "2027-11-04T01:00-05:00", false],
  ["2027-11-03T05:00-05:00", "2027-11-03T20:00-05:00", false],
])("isOvernightReturn from %s to %s is %s", (now, expectedOutAt, expected) => {
  expect(isOvernightReturn(expectedOutAt, new Date(now), TIME_ZONE)).toBe(
    expected,
  );
});

test.each([
  ["2027-11-03T20:22-05:00", "8:22 PM"],
  ["2027-11-02T20:22-05:00", "Yesterday, 8:22 PM"],
])("on 3 November, %s reads %s", (instant, expected) => {
  expect(formatRelativeTime(instant, "2027-11-03", TIME_ZONE)).toBe(expected);
});

describe("groupCheckInsByDay", () => {
  test("splits at the lease's midnight, newest first", () => {
    const beforeMidnight = buildCheckIn({ inAt: "2027-11-03T04:59:00.000Z" });
    const atMidnight = buildCheckIn({ inAt: "2027-11-03T05:00:00.000Z" });
    const evening = buildCheckIn({ inAt: "2027-11-04T01:00:00.000Z" });

    expect(
      groupCheckInsByDay([atMidnight, evening], [beforeMidnight], TIME_ZONE),
    ).toMatchObject([
      { key: "2027-11-03", data: [evening, atMidnight] },
      { key: "2027-11-02", data: [beforeMidnight] },
    ]);
  });

  test("prefers the cached record to its paged copy", () => {
    const pagedCheckIn = buildCheckIn();
    const cachedCheckIn = {
      ...pagedCheckIn,
      outAt: "2027-11-03T16:00:00.000Z",
    };

    expect(
      groupCheckInsByDay([cachedCheckIn], [pagedCheckIn], TIME_ZONE),
    ).toMatchObject([{ data: [cachedCheckIn] }]);
  });
});
