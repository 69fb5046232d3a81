import type { CurrentSlot } from "@/lib/current-slot";
import type { Reservation } from "@shared/records/reservation";
import { findOverlappingReservations } from "@shared/rules/reservations";

/** Returns the user's reservations for the rest of the day, the current one first. */
export function listRemainingReservations(
  reservations: Reservation[],
  userId: string,
  { date, slot }: CurrentSlot,
): Reservation[] {
  return findOverlappingReservations(reservations, {
    date,
    slot: slot === "am" ? "all" : "pm",
  })
    .filter((reservation) => reservation.userId === userId)
    .sort(
      (first, second) =>
        Number(first.slot === "pm") - Number(second.slot === "pm"),
    );
}
