import {
  addDaysToDate,
  getInstant,
  getWeekStart,
} from "@shared/lib/local-time";
import type { Instant, LocalDate } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";
import type { Reservation } from "@shared/records/reservation";
import type { Stand } from "@shared/records/stand";

/** The lease-local time at which the morning slot ends and the evening slot starts. */
export const SLOT_BOUNDARY_TIME = "12:00";

type DateSlot = Pick<Reservation, "date" | "slot">;

export function canMemberReserve(
  { role }: Membership,
  { canGuestsReserve }: Lease,
): boolean {
  return role !== "guest" || canGuestsReserve;
}

export function isStandReservable({ reservable, isArchived }: Stand): boolean {
  return reservable && !isArchived;
}

/** Returns the active reservations, on any stand, that overlap `date` and `slot`. */
export function findOverlappingReservations(
  reservations: Reservation[],
  { date, slot }: DateSlot,
): Reservation[] {
  return reservations.filter(
    (reservation) =>
      reservation.status === "active" &&
      reservation.date === date &&
      (reservation.slot === slot ||
        reservation.slot === "all" ||
        slot === "all"),
  );
}

/** Counts the user's active reservations in the Monday–Sunday week that contains `date`. */
export function countWeeklyHunts(
  reservations: Reservation[],
  userId: string,
  date: LocalDate,
): number {
  const monday = getWeekStart(date);
  const sunday = addDaysToDate(monday, 6);
  return reservations.filter(
    (reservation) =>
      reservation.status === "active" &&
      reservation.userId === userId &&
      reservation.date >= monday &&
      reservation.date <= sunday,
  ).length;
}

/** True if the holder checked in to the stand on the reservation's date and was there during its slot. An open check-in counts until `now`. */
export function hasCheckedInForReservation(
  checkIns: CheckIn[],
  reservation: Reservation,
  timeZone: string,
  now: Instant,
): boolean {
  const { date, slot, standId, userId } = reservation;
  const dayStart = getInstant(date, "00:00", timeZone);
  const slotBoundary = getInstant(date, SLOT_BOUNDARY_TIME, timeZone);
  const slotStart = slot === "pm" ? slotBoundary : dayStart;
  const slotEnd =
    slot === "am"
      ? slotBoundary
      : getInstant(addDaysToDate(date, 1), "00:00", timeZone);
  return checkIns.some(
    (checkIn) =>
      checkIn.userId === userId &&
      checkIn.standId === standId &&
      checkIn.inAt >= dayStart &&
      checkIn.inAt < slotEnd &&
      (checkIn.outAt ?? now) >= slotStart,
  );
}
