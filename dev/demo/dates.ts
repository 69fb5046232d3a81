import { addMinutes } from "date-fns/addMinutes";

import {
  addDaysToDate,
  getInstant,
  getLocalDate,
} from "@shared/lib/local-time";
import type { Instant, LocalDate } from "@shared/records/base";

export const DEMO_TIME_ZONE = "America/Chicago";

/** Returns the lease's date `dayOffset` days from today. A negative offset is in the past. */
export function getDemoDate(dayOffset: number): LocalDate {
  return addDaysToDate(getLocalDate(new Date(), DEMO_TIME_ZONE), dayOffset);
}

/** Returns the instant of `time` (`HH:mm`) at the lease, `dayOffset` days from today. */
export function getDemoInstant(dayOffset: number, time: string): Instant {
  return getInstant(getDemoDate(dayOffset), time, DEMO_TIME_ZONE);
}

export function getInstantFromNow(minuteOffset: number): Instant {
  return addMinutes(new Date(), minuteOffset).toISOString();
}
