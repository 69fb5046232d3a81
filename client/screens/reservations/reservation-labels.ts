import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { SLOT_LABELS } from "@/constants/slots";
import { formatRelativeDay } from "@/lib/time-format";
import { countDaysBetween, getWeekStart } from "@shared/lib/local-time";
import { formatCount } from "@shared/lib/number-format";
import { findRecord } from "@shared/lib/record-lookup";
import type { LocalDate } from "@shared/records/base";
import type { Reservation } from "@shared/records/reservation";
import type { Stand } from "@shared/records/stand";

/** Returns "Tomorrow · Morning" or "Sat, Nov 13 · All day". */
export function formatHuntTime(
  { date, slot }: Pick<Reservation, "date" | "slot">,
  today: LocalDate,
): string {
  return `${formatRelativeDay(date, today)} · ${SLOT_LABELS[slot]}`;
}

/** Returns "Creek Bottom · Tomorrow · Morning", without the name if `stands` lacks the stand. */
export function formatReservation(
  reservation: Pick<Reservation, "standId" | "date" | "slot">,
  stands: Stand[],
  today: LocalDate,
): string {
  const stand = findRecord(stands, reservation.standId);
  const huntTime = formatHuntTime(reservation, today);
  return stand ? `${stand.name} · ${huntTime}` : huntTime;
}

/** Returns "2 of 3 hunts", or "2 hunts" with no limit. */
export function formatHuntCount(
  huntCount: number,
  weeklyHuntLimit: number | null,
): string {
  return weeklyHuntLimit === null
    ? formatCount(huntCount, "hunt")
    : `${huntCount} of ${formatCount(weeklyHuntLimit, "hunt")}`;
}

/** Names the week of `date`: "this week", "next week" or "week of Nov 22". */
export function formatWeek(date: LocalDate, today: LocalDate): string {
  const monday = getWeekStart(date);
  const dayOffset = countDaysBetween(getWeekStart(today), monday);
  if (dayOffset === 0) return "this week";
  if (dayOffset === 7) return "next week";
  return `week of ${format(parseISO(monday), "MMM d")}`;
}

export function formatBookingWindow(bookingWindowDays: number): string {
  return bookingWindowDays === 0
    ? "Book for today only"
    : `Book up to ${formatCount(bookingWindowDays, "day")} ahead`;
}
