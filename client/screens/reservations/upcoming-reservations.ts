import type { CurrentSlot } from "@/screens/whos-in/current-reservations";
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
