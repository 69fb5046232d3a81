import { TZDate, tzOffset } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { Instant, LocalDate } from "@shared/records/base";

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the wall-clock time of `instant` in `timeZone` as `YYYY-MM-DDTHH:mm`. */
export function getLocalDateTime(
  instant: Instant | Date,
  timeZone: string,
): string {
  const date = new Date(instant);
  return addMinutes(date, tzOffset(timeZone, date)).toISOString().slice(0, 16);
}

export function getLocalDate(
  instant: Instant | Date,
  timeZone: string,
): LocalDate {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

/** Returns the wall-clock time of `instant` in `timeZone` as `HH:mm`. */
export function getLocalTime(
  instant: Instant | Date,
  timeZone: string,
): string {
  return getLocalDateTime(instant, timeZone).slice(11);
}

/** Returns the instant at which clocks in `timeZone` show `date` and `time` (`HH:mm`). */
export function getInstant(
  date: LocalDate,
  time: string,
  timeZone: string,
): Instant {
  const day = parseISO(date);
  const hours = Number(time.slice(0, 2));
  const minutes = Number(time.slice(3));
  const zonedDate = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hours,
    minutes,
    timeZone,
  );
  return new Date(zonedDate.getTime()).toISOString();
}

function formatLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: "date" });
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

export function addYearsToDate(date: LocalDate, yearCount: number): LocalDate {
  return formatLocalDate(addYears(parseISO(date), yearCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the Monday of the Monday–Sunday week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return formatLocalDate(startOfISOWeek(parseISO(date)));
}
