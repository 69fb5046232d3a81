import { memoizeByIdentity } from "@/lib/memoize";
import { getLocalDateTime } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";
import type { Reservation } from "@shared/records/reservation";
import {
  findOverlappingReservations,
  SLOT_BOUNDARY_TIME,
} from "@shared/rules/reservations";

export interface CurrentSlot {
  date: LocalDate;
  slot: "am" | "pm";
}

export const getCurrentSlot = memoizeByIdentity(
  (now: Date, timeZone: string): CurrentSlot => {
    const dateTime = getLocalDateTime(now, timeZone);
    return {
      date: dateTime.slice(0, 10),
      slot: dateTime.slice(11) < SLOT_BOUNDARY_TIME ? "am" : "pm",
    };
  },
);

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

export const SLOT_LABELS: Record<Reservation["slot"], string> = {
  am: "Morning",
  pm: "Evening",
  all: "All day",
};
