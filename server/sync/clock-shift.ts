import { clamp } from "date-fns/clamp";
import { millisecondsInMinute } from "date-fns/constants";

import type { Instant } from "@shared/records/base";

/** A smaller difference may be network delay rather than a wrong clock. */
const MAX_CLOCK_SKEW_MS = 2 * millisecondsInMinute;

/** Converts `createdAt` from the clock of a phone that read `sentAt` at `now`. The result is never after `now`. */
export function convertToServerTime(
  createdAt: Instant,
  sentAt: Instant,
  now: Date,
): Instant {
  const skewMs = now.getTime() - Date.parse(sentAt);
  const shiftMs = Math.abs(skewMs) > MAX_CLOCK_SKEW_MS ? skewMs : 0;
  return clamp(Date.parse(createdAt) + shiftMs, {
    start: 0,
    end: now,
  }).toISOString();
}
