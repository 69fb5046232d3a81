import type { RecordReference } from "@shared/lib/field-schemas";
import { getLocalDate } from "@shared/lib/local-time";
import { findRecord } from "@shared/lib/record-lookup";
import type { CheckIn } from "@shared/records/check-in";
import type { LeaseRecords } from "@shared/records/collections";
import type {
  CancellationReason,
  Reservation,
} from "@shared/records/reservation";
import { hasCheckedInForReservation } from "@shared/rules/reservations";
import { isManager } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectMissingRecord,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
  type Rejection,
} from "./outcome";

export function buildCancelledReservation(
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
