import { format } from "date-fns/format";
import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes";
import { parseISO } from "date-fns/parseISO";

import {
  countDaysBetween,
  getLocalDateTime,
  getLocalTime,
} from "@shared/lib/local-time";
import type { Instant, LocalDate } from "@shared/records/base";

/** Returns a device-local `Date` that shows `time` (`HH:mm`), on a day with no daylight saving transition. */
export function parseTimeOfDay(time: string): Date {
  return parseISO(`2020-01-15T${time}`);
}

/** "06:30" → "6:30 AM" */
export function formatTimeOfDay(time: string): string {
  return format(parseTimeOfDay(time), "h:mm a");
}

/** Returns the wall-clock time of `instant` in `timeZone`, such as "5:36 PM". */
export function formatClockTime(
  instant: Instant | Date,
  timeZone: string,
): string {
  return formatTimeOfDay(getLocalTime(instant, timeZone));
}

/** "2027-11-13" → "Sat, Nov 13" */
export function formatDay(date: LocalDate): string {
  return format(parseISO(date), "EEE, MMM d");
}

/** "2027-11-13" → "Nov 13, 2027" */
export function formatDateWithYear(date: LocalDate): string {
  return format(parseISO(date), "MMM d, yyyy");
}

/** "2027-11-13" → "Sat, Nov 13, 2027" */
export function formatDayWithYear(date: LocalDate): string {
  return format(parseISO(date), "EEE, MMM d, yyyy");
}

const MAX_DAY_OFFSET_WITHOUT_YEAR = 180;

/** Returns "Today", "Yesterday", "Tomorrow" or "Sat, Nov 13"; beyond 180 days from `today`, "Nov 13, 2027". */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return "Today";
  if (dayOffset === -1) return "Yesterday";
  if (dayOffset === 1) return "Tomorrow";
  return Math.abs(dayOffset) > MAX_DAY_OFFSET_WITHOUT_YEAR
    ? formatDateWithYear(date)
    : formatDay(date);
}

/** Returns "48m", "3h 02m" or "2d 5h". A negative duration, caused by clock skew, is "0m". */
export function formatDuration(durationMs: number): string {
  const minuteCount = millisecondsToMinutes(Math.max(durationMs, 0));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) return `${minuteCount}m`;
  if (hourCount >= 24)
    return `${Math.floor(hourCount / 24)}d ${hourCount % 24}h`;
  return `${hourCount}h ${String(minuteCount % 60).padStart(2, "0")}m`;
}

/** Returns "3:22 PM" on `today`, and otherwise also the day: "Yesterday, 3:22 PM". */
export function formatRelativeTime(
  instant: Instant | Date,
  today: LocalDate,
  timeZone: string,
): string {
  const dateTime = getLocalDateTime(instant, timeZone);
  const date = dateTime.slice(0, 10);
  const time = formatTimeOfDay(dateTime.slice(11));
  return date === today ? time : `${formatRelativeDay(date, today)}, ${time}`;
}

/** Returns "today", "yesterday" or "12 days ago". */
export function formatDaysAgo(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return "today";
  return dayCount === 1 ? "yesterday" : `${dayCount} days ago`;
}
