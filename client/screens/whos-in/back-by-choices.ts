import { addMinutes } from "date-fns/addMinutes";
import { differenceInHours } from "date-fns/differenceInHours";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";

import {
  addDaysToDate,
  getInstant,
  getLocalDate,
} from "@shared/lib/local-time";
import type { Instant } from "@shared/records/base";

const PRESET_DURATIONS = [
  { label: "In 30 min", minuteCount: 30 },
  { label: "In 1 hour", minuteCount: 60 },
  { label: "In 2 hours", minuteCount: 120 },
  { label: "In 3 hours", minuteCount: 180 },
  { label: "In 4 hours", minuteCount: 240 },
];
const MIN_OVERNIGHT_HOURS = 12;

/** Each time is rounded up to five minutes. */
export function listPresetTimes(
  now: Date,
): { label: string; value: Instant }[] {
  const start = roundToNearestMinutes(now, {
    nearestTo: 5,
    roundingMethod: "ceil",
  });
  return PRESET_DURATIONS.map(({ label, minuteCount }) => ({
    label,
    value: addMinutes(start, minuteCount).toISOString(),
  }));
}

/** Returns the first instant after `now` at which clocks in `timeZone` show `time` (`HH:mm`). */
export function getNextOccurrence(
  time: string,
  now: Date,
  timeZone: string,
): Instant {
  const today = getLocalDate(now, timeZone);
  const instant = getInstant(today, time, timeZone);
  return new Date(instant) > now
    ? instant
    : getInstant(addDaysToDate(today, 1), time, timeZone);
}

/** True for a distant time tomorrow, which is more often an AM/PM mistake than a plan. */
export function isOvernightReturn(
  expectedOutAt: Instant,
  now: Date,
  timeZone: string,
): boolean {
  return (
    differenceInHours(expectedOutAt, now) >= MIN_OVERNIGHT_HOURS &&
    getLocalDate(expectedOutAt, timeZone) > getLocalDate(now, timeZone)
  );
}
