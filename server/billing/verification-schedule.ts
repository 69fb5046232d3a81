import { and, eq, inArray, lte } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { entitlements, type Entitlement } from "@server/db/schema/entitlements";
import { runTransaction } from "@server/db/transaction";
import { describeError } from "@server/lib/error-description";
import { writeLeaseRecords } from "@server/services/lease-writes";

import { endPurchase, isPurchaseActive } from "./entitlement-rules";
import {
  buildPlanRecords,
  completeVerification,
  getRetryAt,
  isForAnotherLease,
  listSupportedStores,
  matchEntitlement,
} from "./entitlements";
import type { Purchase } from "./receipt-verifier";

export const ENTITLEMENT_POLL_INTERVAL_MS = 60_000;

/** Postponing the row keeps other instances off it, and retries it if this instance fails or stops. */
function claimDueEntitlement(
  context: ServerContext,
): Promise<Entitlement | undefined> {
  const now = context.getNow();
  return runTransaction(context.database, async (transaction) => {
    const [entitlement] = await transaction
      .select()
      .from(entitlements)
      .where(
        and(
          lte(entitlements.nextVerificationAt, now.toISOString()),
          inArray(entitlements.store, listSupportedStores(context)),
        ),
      )
      .orderBy(entitlements.nextVerificationAt)
      .limit(1)
      .for("update", { skipLocked: true });
    if (entitlement)
      await transaction
        .update(entitlements)
        .set({ nextVerificationAt: getRetryAt(now) })
        .where(matchEntitlement(entitlement.store, entitlement.purchaseId));
    return entitlement;
  });
}

async function fetchCurrentPurchase(
  { database, receiptVerifiers, getNow }: ServerContext,
  entitlement: Entitlement,
): Promise<Purchase> {
  // A purchase that the store no longer knows keeps the period that was paid for.
  const purchase =
    (await receiptVerifiers[entitlement.store]?.refreshPurchase(entitlement)) ??
    entitlement;
  const isFundingLease =
    isPurchaseActive(purchase, getNow()) &&
    !(await isForAnotherLease(database, purchase, entitlement.leaseId));
  return isFundingLease ? purchase : endPurchase(entitlement, getNow());
}

async function verifyEntitlement(
  context: ServerContext,
  entitlement: Entitlement,
): Promise<void> {
  const { store, purchaseId, leaseId } = entitlement;
  const purchase = await fetchCurrentPurchase(context, entitlement);
  const { plan, status, expiresAt } = purchase;
  await writeLeaseRecords(context, leaseId, async (lockedLease) => {
    await lockedLease.transaction
      .update(entitlements)
      .set({ plan, status, expiresAt })
      .where(
        and(
          matchEntitlement(store, purchaseId),
          // A receipt recorded while the store was answering is newer than `purchase`.
          eq(entitlements.leaseId, leaseId),
          eq(entitlements.plan, entitlement.plan),
          eq(entitlements.expiresAt, entitlement.expiresAt),
        ),
      );
    return buildPlanRecords(lockedLease, context.getNow());
  });
  await completeVerification(context, store, purchase);
}

async function verifyDueEntitlements(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const entitlement = await claimDueEntitlement(context);
    if (!entitlement) return;
    const { store, leaseId } = entitlement;
    await verifyEntitlement(context, entitlement).catch((error: unknown) =>
      context.logger.error(
        { store, leaseId, error: describeError(error) },
        "Entitlement verification failed and will be retried",
      ),
    );
  }
}

/** Polls for entitlements that are due. The returned function stops polling and awaits the one in progress. */
export function startVerificationSchedule(
  context: ServerContext,
  pollIntervalMs: number,
): () => Promise<void> {
  const abortController = new AbortController();
  let currentRun: Promise<void> | null = null;

  const interval = setInterval(() => {
    currentRun ??= verifyDueEntitlements(context, abortController.signal)
      .catch((error: unknown) =>
        context.logger.error(
          { error: describeError(error) },
          "Entitlement polling failed",
        ),
      )
      .finally(() => {
        currentRun = null;
      });
  }, pollIntervalMs);

  return async () => {
    clearInterval(interval);
    abortController.abort();
    await currentRun;
  };
}
