import { z } from "zod";

import { deriveId } from "@shared/lib/derived-id";
import {
  createNameSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
} from "@shared/lib/field-schemas";
import { findMembership, findRecord } from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import type { Dues } from "@shared/records/dues";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";
import { isManager } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";

type DuesRecords = Pick<LeaseRecords, "memberships" | "dues" | "payments">;

export const seasonNameSchema = createNameSchema("The season");

const AMOUNT_MESSAGE = "Enter an amount from $0 to $1,000,000.";
const amountCentsSchema = z
  .int(AMOUNT_MESSAGE)
  .min(0, AMOUNT_MESSAGE)
  .max(100_000_000, AMOUNT_MESSAGE);

export const bulkUpdateDuesSchema = z.object({
  season: seasonNameSchema,
  amountCents: amountCentsSchema,
});
export const adjustDuesSchema = bulkUpdateDuesSchema.extend({
  userId: idSchema,
});

export const createPaymentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  amountCents: amountCentsSchema.positive("A payment must be more than $0."),
  date: localDateSchema,
  method: createNameSchema("The method"),
  season: seasonNameSchema,
});

export const voidPaymentSchema = z.object({
  id: idSchema,
  voidReason: createTextSchema("The reason", 200).min(
    1,
    "Say why this payment is void.",
  ),
});

export function isBillable({ status, role }: Membership): boolean {
  return status === "active" && role !== "guest";
}

function buildDues(
  { leaseId, userId }: Membership,
  season: string,
  amountCents: number,
): Dues {
  return {
    id: deriveId(`dues/${leaseId}/${userId}/${season}`),
    leaseId,
    userId,
    season,
    amountCents,
    isAdjusted: false,
  };
}

/** Returns the current season's dues for a new or promoted member, unless `existingDues` has them. */
export function buildMissingDues(
  lease: Lease,
  membership: Membership,
  existingDues: Dues[],
): Dues[] {
  if (lease.seasonDuesCents === null || !isBillable(membership)) return [];
  const hasDues = existingDues.some(
    ({ userId, season }) =>
      userId === membership.userId && season === lease.season,
  );
  return hasDues
    ? []
    : [buildDues(membership, lease.season, lease.seasonDuesCents)];
}

export function bulkUpdateDues(
  { memberships, dues }: DuesRecords,
  { season, amountCents }: z.output<typeof bulkUpdateDuesSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("set dues");
  return acceptMutation({
    leases:
      season === lease.season
        ? [{ ...lease, seasonDuesCents: amountCents }]
        : [],
    dues: memberships
      .filter(isBillable)
      .map((membership) => buildDues(membership, season, amountCents))
      .filter(({ id }) => !findRecord(dues, id)?.isAdjusted),
  });
}

export function adjustDues(
  { memberships }: DuesRecords,
  { userId, season, amountCents }: z.output<typeof adjustDuesSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("adjust dues");
  const membership = findMembership(memberships, userId);
  if (!membership) return rejectMissingRecord("member");
  const isStandardAmount =
    season === lease.season && amountCents === lease.seasonDuesCents;
  return acceptMutation({
    dues: [
      {
        ...buildDues(membership, season, amountCents),
        isAdjusted: !isStandardAmount,
      },
    ],
  });
}

export function createPayment(
  { memberships, payments }: DuesRecords,
  payload: z.output<typeof createPaymentSchema>,
  { lease, actor, createdAt }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("record a payment");
  if (!findMembership(memberships, payload.userId))
    return rejectMissingRecord("member");
  if (findRecord(payments, payload.id)) return rejectDuplicateId();
  return acceptMutation({
    payments: [{ ...payload, leaseId: lease.id, voidReason: null, createdAt }],
  });
}

export function voidPayment(
  { payments }: DuesRecords,
  { id, voidReason }: z.output<typeof voidPaymentSchema>,
  { actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("void a payment");
  const payment = findRecord(payments, id);
  if (!payment) return rejectMissingRecord("payment");
  if (payment.voidReason !== null) return acceptMutation();
  return acceptMutation({ payments: [{ ...payment, voidReason }] });
}
