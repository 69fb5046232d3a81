import type { CurrentSlot } from "@/lib/current-slot";
import { getWeekStart } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";
import { SLOTS, type Reservation } from "@shared/records/reservation";

export function compareReservations(
  first: Reservation,
  second: Reservation,
): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return SLOTS.indexOf(first.slot) - SLOTS.indexOf(second.slot);
}

function hasEnded({ date, slot }: Reservation, start: CurrentSlot): boolean {
  if (date !== start.date) return date < start.date;
  return slot === "am" && start.slot === "pm";
}

/** Returns the active reservations from the slot `start` on, soonest first. */
export function listUpcomingReservations(
  reservations: Reservation[],
  start: CurrentSlot,
): Reservation[] {
  return reservations
    .filter(
      (reservation) =>
        reservation.status === "active" && !hasEnded(reservation, start),
    )
    .sort(compareReservations);
}

export interface WeekSection {
  /** The week's Monday. */
  key: LocalDate;
  data: Reservation[];
}

export function groupReservationsByWeek(
  reservations: Reservation[],
): WeekSection[] {
  const sections = new Map<LocalDate, WeekSection>();
  for (const reservation of reservations) {
    const monday = getWeekStart(reservation.date);
    const section = sections.get(monday) ?? { key: monday, data: [] };
    section.data.push(reservation);
    sections.set(monday, section);
  }
  return [...sections.values()];
}
