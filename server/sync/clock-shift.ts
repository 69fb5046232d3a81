import { clamp } from "date-fns/clamp";
import { millisecondsInMinute } from "date-fns/constants";

import type { MutationEnvelope } from "@shared/api/sync";
import type { Instant } from "@shared/records/base";

/** A smaller difference may be network delay rather than a wrong clock. */
const MAX_CLOCK_SKEW_MS = 2 * millisecondsInMinute;

/**
 * Converts `createdAt` from the clock of a phone that read `sentAt` at `now`. That clock may have
 * been corrected in between, so the result is limited to the range from `notBefore` to `now`.
 */
export function convertToServerTime(
  { createdAt, notBefore }: MutationEnvelope,
  sentAt: Instant,
  now: Date,
): Instant {
  const skewMs = now.getTime() - Date.parse(sentAt);
  const shiftMs = Math.abs(skewMs) > MAX_CLOCK_SKEW_MS ? skewMs : 0;
  return clamp(Date.parse(createdAt) + shiftMs, {
    start: notBefore ?? 0,
    end: now,
  }).toISOString();
}
