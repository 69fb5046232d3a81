import "@/polyfills";

import {
  getInstant,
  getLocalDateTime,
  isValidTimeZone,
} from "@shared/lib/local-time";

test("replaces the engine's DateTimeFormat", () => {
  expect(Intl.DateTimeFormat).toHaveProperty("polyfilled", true);
});

test.each([
  ["2027-11-07T06:59:00.000Z", "America/Chicago", "2027-11-07T01:59"],
  ["2027-11-07T07:00:00.000Z", "America/Chicago", "2027-11-07T01:00"],
  ["2027-07-01T03:00:00.000Z", "America/Phoenix", "2027-06-30T20:00"],
  ["2027-12-01T12:00:00.000Z", "America/St_Johns", "2027-12-01T08:30"],
  [
    "2027-12-01T12:00:00.000Z",
    "America/North_Dakota/Beulah",
    "2027-12-01T06:00",
  ],
  ["2027-12-01T12:00:00.000Z", "US/Eastern", "2027-12-01T07:00"],
  ["2027-12-01T12:00:00.000Z", "UTC", "2027-12-01T12:00"],
])("converts %s in %s to %s", (instant, timeZone, expected) => {
  expect(getLocalDateTime(instant, timeZone)).toBe(expected);
});

test("converts a wall-clock time on the day that daylight saving time starts", () => {
  expect(getInstant("2027-03-14", "06:30", "America/Chicago")).toBe(
    "2027-03-14T11:30:00.000Z",
  );
});

test("rejects an unknown time zone", () => {
  expect(isValidTimeZone("America/Mason")).toBe(false);
});
