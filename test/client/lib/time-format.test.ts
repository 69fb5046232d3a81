import {
  formatClockTime,
  formatDateWithYear,
  formatDay,
  formatDayWithYear,
  formatDuration,
  formatRelativeDay,
  formatTimeOfDay,
} from "@/lib/time-format";

test.each([
  ["00:05", "12:05 AM"],
  ["06:30", "6:30 AM"],
  ["12:00", "12:00 PM"],
  ["23:59", "11:59 PM"],
])("formats the time %s as %s", (time, expected) => {
  expect(formatTimeOfDay(time)).toBe(expected);
});

test("formats an instant in the given time zone", () => {
  expect(formatClockTime("2027-11-13T23:36:00.000Z", "America/Chicago")).toBe(
    "5:36 PM",
  );
});

test("applies daylight saving time to an instant", () => {
  expect(formatClockTime("2027-10-13T23:36:00.000Z", "America/Chicago")).toBe(
    "6:36 PM",
  );
});

test("formats a day with its weekday", () => {
  expect(formatDay("2027-11-13")).toBe("Sat, Nov 13");
});

test("formats a date with its year", () => {
  expect(formatDateWithYear("2027-11-13")).toBe("Nov 13, 2027");
});

test("formats a day with its weekday and year", () => {
  expect(formatDayWithYear("2027-11-13")).toBe("Sat, Nov 13, 2027");
});

test.each([
  ["2027-12-31", "Today"],
  ["2027-12-30", "Yesterday"],
  ["2028-01-01", "Tomorrow"],
  ["2028-01-02", "Sun, Jan 2"],
  ["2026-12-31", "Dec 31, 2026"],
])("formats %s as %s on 2027-12-31", (date, expected) => {
  expect(formatRelativeDay(date, "2027-12-31")).toBe(expected);
});

test.each([
  [-5, "0m"],
  [0.9, "0m"],
  [48, "48m"],
  [60, "1h 00m"],
  [134, "2h 14m"],
  [182, "3h 02m"],
  [1440, "1d 0h"],
  [3190, "2d 5h"],
])("formats %d minutes as %s", (minuteCount, expected) => {
  expect(formatDuration(minuteCount * 60_000)).toBe(expected);
});
