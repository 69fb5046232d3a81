import { z } from "zod";

import { idSchema, localDateSchema } from "@shared/lib/field-schemas";
import { countDaysBetween, getLocalDate } from "@shared/lib/local-time";
import { formatCount } from "@shared/lib/number-format";
import { findRecord } from "@shared/lib/record-lookup";
import type { LocalDate } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { LeaseRecords } from "@shared/records/collections";
import { SLOTS, type Reservation } from "@shared/records/reservation";
import {
  canMemberReserve,
  countWeeklyHunts,
  findOverlappingReservations,
  hasCheckedInForReservation,
  isStandReservable,
} from "@shared/rules/reservations";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectMutation,
  type MutationContext,
  type MutationOutcome,
  type Rejection,
} from "./outcome";
import { buildCancelledReservation } from "./reservation-cancellation";

export const STAND_TAKEN_MESSAGE = "Stand already taken.";

export const createReservationSchema = z.object({
  id: idSchema,
  standId: idSchema,
  date: localDateSchema,
  slot: z.enum(SLOTS),
  isCreatedOffline: z.boolean().optional(),
});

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
