import { formatDateWithYear } from "@/lib/time-format";
import { formatCount } from "@shared/lib/number-format";
import type { Lease } from "@shared/records/lease";
import type { Season } from "@shared/rules/seasons";

export function formatSeasonDates({ seasonStart, seasonEnd }: Season): string {
  return `${formatDateWithYear(seasonStart)} to ${formatDateWithYear(seasonEnd)}`;
}

export function formatReservationRules({
  bookingWindowDays,
  weeklyHuntLimit,
  canGuestsReserve,
}: Lease): string {
  return [
    bookingWindowDays === 0
      ? "Same day only"
      : `${formatCount(bookingWindowDays, "day")} ahead`,
    weeklyHuntLimit === null
      ? "No weekly limit"
      : `${formatCount(weeklyHuntLimit, "hunt")} a week`,
    canGuestsReserve ? "Guests too" : "Members only",
  ].join(" · ");
}

export function formatSunsetOffset(minutesAfterSunset: number): string {
  return minutesAfterSunset === 0
    ? "At sunset"
    : `${minutesAfterSunset} min after sunset`;
}
