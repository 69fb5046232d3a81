import { eq, lte, or } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import type { Executor } from "@server/db/database";
import { entitlements, type Entitlement } from "@server/db/schema/entitlements";
import { ApiError } from "@server/lib/api-error";
import { describeError } from "@server/lib/error-description";
import { requireManager } from "@server/services/lease-access";
import {
  writeLeaseRecords,
  type LockedLease,
} from "@server/services/lease-writes";
import {
  BILLING_UNAVAILABLE_MESSAGE,
  PURCHASE_ENDED_CODE,
  PURCHASE_IN_USE_MESSAGE,
  type RecordPurchaseRequest,
  type RecordPurchaseResponse,
  type StoreName,
} from "@shared/api/billing";

import { isPurchaseActive } from "./entitlement-rules";
import {
  buildPlanRecords,
  completeVerification,
  getRetryAt,
  isForAnotherLease,
  matchEntitlement,
} from "./entitlements";
import type { Purchase } from "./receipt-verifier";

function createPurchaseInUseError(): ApiError {
  return new ApiError(409, "purchase_in_use", PURCHASE_IN_USE_MESSAGE);
}

async function requireActivePurchase(
  { receiptVerifiers, logger, getNow }: ServerContext,
  { store, receipt }: RecordPurchaseRequest,
): Promise<Purchase> {
  const verifier = receiptVerifiers[store];
  if (!verifier)
    throw new ApiError(409, "billing_unavailable", BILLING_UNAVAILABLE_MESSAGE);

  const purchase = await verifier
    .verifyReceipt(receipt)
    .catch((error: unknown) => {
      logger.error(
        { store, error: describeError(error) },
        "Receipt verification failed",
      );
      throw new ApiError(
        503,
        "store_unavailable",
        "The store isn't answering. Try again in a few minutes.",
      );
    });
  if (!purchase)
    throw new ApiError(
      400,
      "invalid_receipt",
      "The store doesn't recognize that purchase.",
    );
  if (purchase.status === "pending")
    throw new ApiError(
      409,
      "purchase_pending",
      "The store is still waiting for that payment.",
    );
  if (!isPurchaseActive(purchase, getNow()))
    throw new ApiError(
      409,
      PURCHASE_ENDED_CODE,
      "That subscription has ended or was refunded.",
    );
  return purchase;
}

async function deleteReplacedEntitlement(
  { transaction, lease }: LockedLease,
  store: StoreName,
  purchaseId: string,
  now: Date,
): Promise<void> {
  const [replaced] = await transaction
    .delete(entitlements)
    .where(matchEntitlement(store, purchaseId))
    .returning();
  if (
    replaced &&
    replaced.leaseId !== lease.id &&
    isPurchaseActive(replaced, now)
  )
    throw createPurchaseInUseError();
}

async function saveEntitlement(
  transaction: Executor,
  entitlement: Entitlement,
  now: Date,
): Promise<void> {
  const { rowCount } = await transaction
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({
      target: [entitlements.store, entitlements.purchaseId],
      set: entitlement,
      // Apple reuses the id when an account subscribes again, possibly for another lease.
      setWhere: or(
        eq(entitlements.leaseId, entitlement.leaseId),
        lte(entitlements.expiresAt, now.toISOString()),
      ),
    });
  if (rowCount === 0) throw createPurchaseInUseError();
}

/** Repeating the request only refreshes the entitlement, so a lost response is safe to retry. */
export async function recordPurchase(
  context: ServerContext,
  leaseId: string,
  userId: string,
  request: RecordPurchaseRequest,
): Promise<RecordPurchaseResponse> {
  await requireManager(context.database, leaseId, userId);
  const purchase = await requireActivePurchase(context, request);
  if (await isForAnotherLease(context.database, purchase, leaseId))
    throw createPurchaseInUseError();

  const { store } = request;
  const { purchaseId, replacedPurchaseId, plan, status, expiresAt, isSandbox } =
    purchase;
  const now = context.getNow();
  const entitlement: Entitlement = {
    store,
    purchaseId,
    leaseId,
    payerId: userId,
    plan,
    status,
    expiresAt,
    isSandbox,
    nextVerificationAt: getRetryAt(now),
  };
  await writeLeaseRecords(context, leaseId, async (lockedLease) => {
    // The lease can have been deleted while the store was answering.
    await requireManager(lockedLease.transaction, leaseId, userId);
    if (replacedPurchaseId)
      await deleteReplacedEntitlement(
        lockedLease,
        store,
        replacedPurchaseId,
        now,
      );
    await saveEntitlement(lockedLease.transaction, entitlement, now);
    return buildPlanRecords(lockedLease, now);
  });

  await completeVerification(context, store, purchase).catch((error: unknown) =>
    context.logger.warn(
      { store, leaseId, error: describeError(error) },
      "Purchase acknowledgement failed and will be retried",
    ),
  );
  return { plan };
}
