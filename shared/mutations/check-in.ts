import { z } from "zod";

import {
  idSchema,
  instantSchema,
  noteSchema,
  type RecordReference,
} from "@shared/lib/field-schemas";
import { findRecord } from "@shared/lib/record-lookup";
import type { Instant } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { LeaseRecords } from "@shared/records/collections";
import { isSelfOrManager } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";

export const updateCheckInSchema = z.object({
  id: idSchema,
  expectedOutAt: instantSchema.nullish(),
  note: noteSchema.optional(),
});
export const createCheckInSchema = updateCheckInSchema.extend({
  standId: idSchema,
});

function getLaterInstant(first: Instant, second: Instant): Instant {
  return first > second ? first : second;
}

export function buildClosedCheckIn(
  checkIn: CheckIn,
  outAt: Instant,
  closedBy: string,
): CheckIn {
  return { ...checkIn, outAt: getLaterInstant(checkIn.inAt, outAt), closedBy };
}

/**
 * On the server, `checkIns` also holds the actor's check-ins in other leases.
 * They decide the order, but only this lease's rows are changed.
 */
export function createCheckIn(
  { stands, checkIns }: Pick<LeaseRecords, "stands" | "checkIns">,
  payload: z.output<typeof createCheckInSchema>,
  { lease, actor, clientId, deviceId, createdAt }: MutationContext,
): MutationOutcome {
  if (!findRecord(stands, payload.standId)) return rejectMissingRecord("stand");
  if (
    checkIns.some(
      ({ id, leaseId }) => id === payload.id && leaseId === lease.id,
    )
  )
    return rejectDuplicateId();

  const ownCheckIns = checkIns.filter(
    (checkIn) => checkIn.userId === actor.userId,
  );
  // A phone's clock can move backwards, so its queue order overrides createdAt.
  const inAt = ownCheckIns
    .filter((checkIn) => checkIn.deviceId === deviceId)
    .map((checkIn) => checkIn.inAt)
    .reduce(getLaterInstant, createdAt);
  const newCheckIn: CheckIn = {
    id: payload.id,
    leaseId: lease.id,
    standId: payload.standId,
    userId: actor.userId,
    inAt,
    outAt: null,
    expectedOutAt: payload.expectedOutAt ?? null,
    note: payload.note ?? "",
    closedBy: null,
    clientId,
    deviceId,
  };

  const [nextInAt] = ownCheckIns
    .map((checkIn) => checkIn.inAt)
    .filter((otherInAt) => otherInAt > inAt)
    .sort();
  if (nextInAt)
    return acceptMutation({
      checkIns: [buildClosedCheckIn(newCheckIn, nextInAt, actor.userId)],
    });

  const closedCheckIns = ownCheckIns
    .filter((checkIn) => checkIn.outAt === null && checkIn.leaseId === lease.id)
    .map((checkIn) => buildClosedCheckIn(checkIn, inAt, actor.userId));
  return acceptMutation({ checkIns: [...closedCheckIns, newCheckIn] });
}

export function updateCheckIn(
  { checkIns }: Pick<LeaseRecords, "checkIns">,
  payload: z.output<typeof updateCheckInSchema>,
  { actor }: MutationContext,
): MutationOutcome {
  const checkIn = findRecord(checkIns, payload.id);
  if (!checkIn || checkIn.leaseId !== actor.leaseId)
    return rejectMissingRecord("check-in");
  if (checkIn.userId !== actor.userId)
    return rejectMutation(
      "forbidden",
      "You can only change your own check-in.",
    );
  if (checkIn.outAt !== null) return acceptMutation();
  return acceptMutation({ checkIns: [{ ...checkIn, ...payload }] });
}

export function closeCheckIn(
  { checkIns }: Pick<LeaseRecords, "checkIns">,
  payload: RecordReference,
  { actor, createdAt }: MutationContext,
): MutationOutcome {
  const checkIn = findRecord(checkIns, payload.id);
  if (!checkIn || checkIn.leaseId !== actor.leaseId)
    return rejectMissingRecord("check-in");
  if (!isSelfOrManager(actor, checkIn.userId))
    return rejectNonManager("check someone else out");
  if (checkIn.outAt !== null) return acceptMutation();
  return acceptMutation({
    checkIns: [buildClosedCheckIn(checkIn, createdAt, actor.userId)],
  });
}
