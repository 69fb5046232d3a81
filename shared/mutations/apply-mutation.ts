import { millisecondsInDay } from "date-fns/constants";

import {
  MEMBERSHIP_REMOVED_CODE,
  type MutationEnvelope,
} from "@shared/api/sync";
import { findActiveMembership } from "@shared/lib/record-lookup";
import type { Instant } from "@shared/records/base";
import type { LeaseRecords } from "@shared/records/collections";
import { isLeaseExpired, PLAN_EXPIRED_MESSAGE } from "@shared/rules/plans";

import { dispatchMutation } from "./dispatch-mutation";
import type { Mutation, MutationType } from "./mutation";
import { rejectMutation, type MutationOutcome } from "./outcome";

export type LeaseMutation = Mutation & MutationEnvelope;

export interface MutationOrigin {
  userId: string;
  deviceId: string;
  receivedAt: Instant;
}

const MAX_BACKDATING_MS = 14 * millisecondsInDay;

/** Safety, ending someone's access (the owner must first transfer ownership) and dismissing a notice. */
const TYPES_ALLOWED_WHEN_EXPIRED: MutationType[] = [
  "checkIn.create",
  "checkIn.update",
  "checkIn.close",
  "membership.remove",
  "membership.transferOwnership",
  "reservation.dismissCancellation",
];

function getEffectiveAt(createdAt: Instant, receivedAt: Instant): Instant {
  const earliestTime = Date.parse(receivedAt) - MAX_BACKDATING_MS;
  return Date.parse(createdAt) >= earliestTime
    ? createdAt
    : new Date(earliestTime).toISOString();
}

/**
 * Returns the records that `mutation` changes, or its rejection. A phone calls it for the
 * optimistic view and the server as the authority. `records` must hold the lease and the
 * membership of `origin.userId`.
 */
export function applyMutation(
  records: LeaseRecords,
  mutation: LeaseMutation,
  { userId, deviceId, receivedAt }: MutationOrigin,
): MutationOutcome {
  const [lease] = records.leases;
  const actor = findActiveMembership(records.memberships, userId);
  if (!lease || !actor)
    return rejectMutation(
      MEMBERSHIP_REMOVED_CODE,
      "You're no longer on this lease.",
    );

  const { clientId, createdAt, type } = mutation;
  const effectiveAt = getEffectiveAt(createdAt, receivedAt);
  if (
    isLeaseExpired(lease, effectiveAt) &&
    !TYPES_ALLOWED_WHEN_EXPIRED.includes(type)
  ) {
    return rejectMutation("plan_expired", PLAN_EXPIRED_MESSAGE);
  }
  return dispatchMutation(records, mutation, {
    lease,
    actor,
    clientId,
    deviceId,
    createdAt,
    receivedAt,
    effectiveAt,
  });
}
