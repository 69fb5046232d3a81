import { isAxiosError } from "axios";

import type { StorePurchase } from "@/adapters/billing";
import {
  PURCHASE_ENDED_CODE,
  type RecordPurchaseRequest,
  type RecordPurchaseResponse,
} from "@shared/api/billing";
import type { PaidPlan } from "@shared/records/lease";
import { isManager } from "@shared/rules/roles";

import { getErrorCode } from "./api-client";
import { createRetryingJob } from "./retrying-job";
import type { SyncEngine } from "./sync-engine";
import type { UserContext } from "./user-context";

const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface ReceiptRecorder {
  /** Sends one receipt and returns the plan that it pays for. Rejects with the request's error. */
  recordPurchase(leaseId: string, purchase: StorePurchase): Promise<PaidPlan>;
  /** Resolves after one attempt; a failure is retried in the background. */
  recordUnfinishedPurchases(): Promise<void>;
}

/** True if the server examined the receipt and refused it, so that an immediate retry is useless. */
export function isReceiptRefusal(error: unknown): boolean {
  return (
    isAxiosError(error) && [400, 403, 409].includes(error.response?.status ?? 0)
  );
}

/** The store is the durable queue: it reports a purchase as unfinished until our server has recorded it. */
export function startReceiptRecorder(
  { adapters, api, leaseViewStore, signal }: UserContext,
  syncEngine: SyncEngine,
): ReceiptRecorder {
  const { billing, clock, lifecycle } = adapters;

  async function recordPurchase(
    leaseId: string,
    purchase: StorePurchase,
  ): Promise<PaidPlan> {
    const request: RecordPurchaseRequest = {
      store: billing.store,
      receipt: purchase.receipt,
    };
    try {
      const { data } = await api.post<RecordPurchaseResponse>(
        `/leases/${leaseId}/subscription`,
        request,
      );
      await billing.finishPurchase(purchase);
      // The socket may be down even though the request succeeded.
      await syncEngine.syncNow();
      return data.plan;
    } catch (error) {
      // StoreKit would otherwise deliver the ended purchase at every launch.
      if (getErrorCode(error) === PURCHASE_ENDED_CODE)
        await billing.finishPurchase(purchase);
      throw error;
    }
  }

  async function sendUnfinishedPurchases(): Promise<void> {
    const managedLeaseIds = Object.values(leaseViewStore.getState())
      .filter(({ membership }) => isManager(membership))
      .map(({ lease }) => lease.id);
    if (managedLeaseIds.length === 0) return;

    for (const purchase of await billing.status()) {
      const leaseId = managedLeaseIds.find((id) => id === purchase.leaseId);
      if (!leaseId || purchase.state !== "unfinished") continue;
      await recordPurchase(leaseId, purchase).catch((error: unknown) => {
        if (!isReceiptRefusal(error)) throw error;
      });
    }
  }

  const { runNow } = createRetryingJob(sendUnfinishedPurchases, {
    clock,
    signal,
    getMaxDelayMs: () => MAX_RETRY_DELAY_MS,
  });
  const unsubscribeFunctions = [
    billing.subscribeToPurchases(() => void runNow()),
    lifecycle.subscribeToForeground(() => void runNow()),
    lifecycle.subscribeToNetworkChange(() => void runNow()),
  ];
  signal.addEventListener("abort", () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  });

  return { recordPurchase, recordUnfinishedPurchases: runNow };
}
