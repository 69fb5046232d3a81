import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { getTimes } from "suncalc";

import { getInstant } from "@shared/lib/local-time";
import type { Coordinate, Instant, LocalDate } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { Lease } from "@shared/records/lease";
import type { Stand } from "@shared/records/stand";

const OVERDUE_GRACE_MINUTES = 30;
const MIN_NIGHT_HOURS = 2;
const NIGHT_END_HOURS_BEFORE_SUNRISE = 5;
const NIGHT_DUE_HOURS = 1;
const POLAR_DUE_HOURS = 12;

interface DueTimeInput extends Coordinate {
  inAt: Date | Instant;
  minutesAfterSunset: number;
}

interface Night {
  startsAt: Date;
  endsAt: Date;
}

/** Returns the nights around `inAt` in order, without those that lack a sunset or a sunrise. */
function listNights({
  inAt,
  lat,
  lng,
  minutesAfterSunset,
}: DueTimeInput): Night[] {
  const solarDays = [-1, 0, 1, 2].map((dayOffset) =>
    getTimes(addHours(inAt, 24 * dayOffset), lat, lng),
  );
  return solarDays.flatMap(({ sunset }, index) => {
    const nextSunrise = solarDays[index + 1]?.sunrise;
    if (!sunset || !nextSunrise) return [];
    const startsAt = addMinutes(sunset, minutesAfterSunset);
    const earliestEnd = addHours(startsAt, MIN_NIGHT_HOURS);
    const morningStart = addHours(nextSunrise, -NIGHT_END_HOURS_BEFORE_SUNRISE);
    return [
      {
        startsAt,
        endsAt: morningStart > earliestEnd ? morningStart : earliestEnd,
      },
    ];
  });
}

/** Returns the night that contains `inAt`, or else the next one. */
function findCurrentOrNextNight(input: DueTimeInput): Night | undefined {
  return listNights(input).find((night) => night.endsAt > new Date(input.inAt));
}

export function isNightCheckIn(input: DueTimeInput): boolean {
  const night = findCurrentOrNextNight(input);
  return night !== undefined && night.startsAt <= new Date(input.inAt);
}

/** Returns the first dark time after `inAt`; one hour on for a night check-in; 12 hours on in polar day or night. */
export function computeDefaultDueAt(input: DueTimeInput): Date {
  const night = findCurrentOrNextNight(input);
  if (!night) return addHours(input.inAt, POLAR_DUE_HOURS);
  return night.startsAt > new Date(input.inAt)
    ? night.startsAt
    : addHours(input.inAt, NIGHT_DUE_HOURS);
}

export function buildDueTimeInput(
  { inAt }: Pick<CheckIn, "inAt">,
  { lat, lng }: Coordinate,
  lease: Lease,
): DueTimeInput {
  return {
    inAt,
    lat,
    lng,
    minutesAfterSunset: lease.checkoutReminderMinutesAfterSunset,
  };
}

/** Returns null for a check-in at a camp: that member is already back. */
export function computeDueAt(
  checkIn: CheckIn,
  stand: Stand,
  lease: Lease,
): Date | null {
  if (stand.type === "camp") return null;
  if (checkIn.expectedOutAt) return new Date(checkIn.expectedOutAt);
  return computeDefaultDueAt(buildDueTimeInput(checkIn, stand, lease));
}

export function computeOverdueAt(dueAt: Date): Date {
  return addMinutes(dueAt, OVERDUE_GRACE_MINUTES);
}

/** Returns null where the sun does not set on `date`. */
export function computeSunset(
  date: LocalDate,
  timeZone: string,
  { lat, lng }: Coordinate,
): Date | null {
  // suncalc selects the solar day that contains its argument, so it needs local noon.
  return getTimes(new Date(getInstant(date, "12:00", timeZone)), lat, lng)
    .sunset;
}
