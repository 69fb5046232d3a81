import { isDeepStrictEqual } from "node:util";

import { addMinutes } from "date-fns/addMinutes";
import { min } from "date-fns/min";
import { and, eq, type SQL } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import type { Executor } from "@server/db/database";
import { entitlements, type Entitlement } from "@server/db/schema/entitlements";
import { leases } from "@server/db/schema/leases";
import type { LockedLease } from "@server/services/lease-writes";
import { STORE_NAMES, type StoreName } from "@shared/api/billing";
import { idSchema } from "@shared/lib/field-schemas";
import type { Instant } from "@shared/records/base";
import type { RecordSet } from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";

import {
  findFundingPurchase,
  getAccessEndsAt,
  getNextVerificationAt,
} from "./entitlement-rules";
import type { Purchase } from "./receipt-verifier";

const RETRY_DELAY_MINUTES = 15;

/** When a verification that starts at `now` is repeated, unless `completeVerification` succeeds. */
export function getRetryAt(now: Date): Instant {
  return addMinutes(now, RETRY_DELAY_MINUTES).toISOString();
}

export function listSupportedStores({
  receiptVerifiers,
}: ServerContext): StoreName[] {
  return STORE_NAMES.filter((store) => receiptVerifiers[store]);
}

export function matchEntitlement(
  store: StoreName,
  purchaseId: string,
): SQL | undefined {
  return and(
    eq(entitlements.store, store),
    eq(entitlements.purchaseId, purchaseId),
  );
}

/** A purchase that names no lease, or a deleted one, is free to fund `leaseId`. */
export async function isForAnotherLease(
  executor: Executor,
  purchase: Purchase,
  leaseId: string,
): Promise<boolean> {
  const namedLeaseId = idSchema.safeParse(purchase.leaseId).data;
  if (!namedLeaseId || namedLeaseId === leaseId) return false;
  const [namedLease] = await executor
    .select({ deletedAt: leases.deletedAt })
    .from(leases)
    .where(eq(leases.id, namedLeaseId));
  return !namedLease?.deletedAt;
}

export async function findFundingEntitlement(
  executor: Executor,
  leaseId: string,
  now: Date,
): Promise<Entitlement | undefined> {
  const rows = await executor
    .select()
    .from(entitlements)
    .where(eq(entitlements.leaseId, leaseId));
  return findFundingPurchase(rows, now);
}

function applyEntitlement(
  lease: Lease,
  entitlement: Entitlement | undefined,
  now: Date,
): Lease {
  if (!entitlement)
    return {
      ...lease,
      planExpiresAt:
        lease.planExpiresAt && min([lease.planExpiresAt, now]).toISOString(),
      planRenewsAt: null,
    };
  return {
    ...lease,
    plan: entitlement.plan,
    planExpiresAt: getAccessEndsAt(entitlement),
    planRenewsAt:
      entitlement.status === "renewing" ? entitlement.expiresAt : null,
  };
}

/** Derives the lease's plan from its entitlements. Returns no records if the plan is unchanged. */
export async function buildPlanRecords(
  { transaction, lease }: LockedLease,
  now: Date,
): Promise<RecordSet> {
  const entitlement = await findFundingEntitlement(transaction, lease.id, now);
  const nextLease = applyEntitlement(lease, entitlement, now);
  return isDeepStrictEqual(nextLease, lease) ? {} : { leases: [nextLease] };
}

/** Runs after the entitlement has committed, so that the store never keeps a payment that we did not record. */
export async function completeVerification(
  { database, receiptVerifiers, getNow }: ServerContext,
  store: StoreName,
  purchase: Purchase,
): Promise<void> {
  if (purchase.isAcknowledgementDue)
    await receiptVerifiers[store]?.acknowledgePurchase?.(purchase);
  await database
    .update(entitlements)
    .set({ nextVerificationAt: getNextVerificationAt(purchase, getNow()) })
    .where(matchEntitlement(store, purchase.purchaseId));
}
