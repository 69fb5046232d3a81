import { z } from "zod";

import {
  idSchema,
  localDateSchema,
  type RecordReference,
} from "@shared/lib/field-schemas";
import { countDaysBetween, getLocalDate } from "@shared/lib/local-time";
import { formatCount } from "@shared/lib/number-format";
import { findRecord } from "@shared/lib/record-lookup";
import type { LocalDate } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { LeaseRecords } from "@shared/records/collections";
import {
  SLOTS,
  type CancellationReason,
  type Reservation,
} from "@shared/records/reservation";
import {
  canMemberReserve,
  countWeeklyHunts,
  findOverlappingReservations,
  hasCheckedInForReservation,
  isStandReservable,
} from "@shared/rules/reservations";
import { isManager } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
  type Rejection,
} from "./outcome";

export const STAND_TAKEN_MESSAGE = "Stand already taken.";

export const createReservationSchema = z.object({
  id: idSchema,
  standId: idSchema,
  date: localDateSchema,
  slot: z.enum(SLOTS),
  isCreatedOffline: z.boolean().optional(),
});

function buildCancelledReservation(
  reservation: Reservation,
  cancellationReason: CancellationReason,
): Reservation {
  return { ...reservation, status: "cancelled", cancellationReason };
}

/** Returns the active `reservations` from today on, cancelled. */
export function cancelUpcomingReservations(
  reservations: Reservation[],
  reason: CancellationReason,
  { lease, receivedAt }: MutationContext,
): Reservation[] {
  const today = getLocalDate(receivedAt, lease.timeZone);
  return reservations
    .filter(
      (reservation) =>
        reservation.status === "active" && reservation.date >= today,
    )
    .map((reservation) => buildCancelledReservation(reservation, reason));
}

function validateBookingWindow(
  date: LocalDate,
  { lease, effectiveAt }: MutationContext,
): Rejection | null {
  const dayOffset = countDaysBetween(
    getLocalDate(effectiveAt, lease.timeZone),
    date,
  );
  if (dayOffset < 0)
    return rejectMutation(
      "outside_booking_window",
      "That day has already passed.",
    );
  if (dayOffset <= lease.bookingWindowDays) return null;
  const limit =
    lease.bookingWindowDays === 0
      ? "for today only"
      : `up to ${formatCount(lease.bookingWindowDays, "day")} ahead`;
  return rejectMutation(
    "outside_booking_window",
    `That day is outside the booking window. You can book ${limit}.`,
  );
}

function validateMemberLimits(
  reservations: Reservation[],
  reservation: Reservation,
  weeklyHuntLimit: number | null,
): Rejection | null {
  if (
    findOverlappingReservations(reservations, reservation).some(
      (other) => other.userId === reservation.userId,
    )
  ) {
    return rejectMutation(
      "overlapping_reservation",
      "You already have a stand for that time. Cancel it first.",
    );
  }
  if (
    weeklyHuntLimit !== null &&
    countWeeklyHunts(reservations, reservation.userId, reservation.date) >=
      weeklyHuntLimit
  ) {
    return rejectMutation(
      "weekly_limit_reached",
      `You've reached the weekly limit of ${formatCount(weeklyHuntLimit, "hunt")}.`,
    );
  }
  return null;
}

function canDisplaceReservation(
  incoming: Reservation,
  existing: Reservation,
  checkIns: CheckIn[],
  { lease, receivedAt }: MutationContext,
): boolean {
  return (
    incoming.isCreatedOffline &&
    existing.isCreatedOffline &&
    incoming.createdAt < existing.createdAt &&
    !hasCheckedInForReservation(checkIns, existing, lease.timeZone, receivedAt)
  );
}

export function createReservation(
  {
    stands,
    reservations,
    checkIns,
  }: Pick<LeaseRecords, "stands" | "reservations" | "checkIns">,
  payload: z.output<typeof createReservationSchema>,
  context: MutationContext,
): MutationOutcome {
  const { lease, actor } = context;
  if (!canMemberReserve(actor, lease))
    return rejectMutation(
      "forbidden",
      "Guests can't reserve stands on this lease.",
    );
  const stand = findRecord(stands, payload.standId);
  if (!stand) return rejectMissingRecord("stand");
  if (!isStandReservable(stand))
    return rejectMutation(
      "stand_not_reservable",
      `${stand.name} can't be reserved.`,
    );
  if (findRecord(reservations, payload.id)) return rejectDuplicateId();

  const reservation: Reservation = {
    ...payload,
    leaseId: lease.id,
    userId: actor.userId,
    status: "active",
    createdAt: context.effectiveAt,
    isCreatedOffline: payload.isCreatedOffline ?? false,
    cancellationReason: null,
    isCancellationDismissed: false,
  };
  const rejection =
    validateBookingWindow(payload.date, context) ??
    validateMemberLimits(reservations, reservation, lease.weeklyHuntLimit);
  if (rejection) return rejection;

  const conflicts = findOverlappingReservations(
    reservations,
    reservation,
  ).filter((other) => other.standId === stand.id);
  if (
    !conflicts.every((conflict) =>
      canDisplaceReservation(reservation, conflict, checkIns, context),
    )
  ) {
    return rejectMutation("stand_taken", STAND_TAKEN_MESSAGE);
  }
  const displacedReservations = conflicts.map((conflict) =>
    buildCancelledReservation(conflict, "displaced"),
  );
  return acceptMutation({
    reservations: [...displacedReservations, reservation],
  });
}

/** Returns the reason that `actor` cannot cancel `reservation`, or null if they can. */
export function validateCancellation(
  reservation: Reservation,
  checkIns: CheckIn[],
  {
    lease,
    actor,
    receivedAt,
  }: Pick<MutationContext, "lease" | "actor" | "receivedAt">,
): Rejection | null {
  if (isManager(actor)) return null;
  if (reservation.userId !== actor.userId)
    return rejectNonManager("cancel someone else's reservation");
  if (reservation.date < getLocalDate(receivedAt, lease.timeZone))
    return rejectNonManager("cancel a reservation for a past day");
  if (
    hasCheckedInForReservation(
      checkIns,
      reservation,
      lease.timeZone,
      receivedAt,
    )
  )
    return rejectNonManager("cancel a reservation that you've checked in for");
  return null;
}

export function cancelReservation(
  { reservations, checkIns }: Pick<LeaseRecords, "reservations" | "checkIns">,
  { id }: RecordReference,
  context: MutationContext,
): MutationOutcome {
  const reservation = findRecord(reservations, id);
  if (!reservation) return rejectMissingRecord("reservation");
  if (reservation.status === "cancelled") return acceptMutation();
  const rejection = validateCancellation(reservation, checkIns, context);
  if (rejection) return rejection;
  const reason =
    reservation.userId === context.actor.userId ? "holder" : "manager";
  return acceptMutation({
    reservations: [buildCancelledReservation(reservation, reason)],
  });
}

export function dismissCancellation(
  { reservations }: Pick<LeaseRecords, "reservations">,
  { id }: RecordReference,
  { actor }: MutationContext,
): MutationOutcome {
  const reservation = findRecord(reservations, id);
  if (!reservation) return rejectMissingRecord("reservation");
  if (reservation.userId !== actor.userId)
    return rejectMutation(
      "forbidden",
      "You can only dismiss your own notices.",
    );
  if (reservation.status === "active") return acceptMutation();
  return acceptMutation({
    reservations: [{ ...reservation, isCancellationDismissed: true }],
  });
}
