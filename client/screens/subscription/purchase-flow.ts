import type { StorePurchase } from "@/adapters/billing";
import { getErrorCode, getErrorMessage } from "@/services/api-client";
import { isReceiptRefusal } from "@/services/receipt-recorder";
import type { UserServices } from "@/services/user-services";
import {
  BILLING_UNAVAILABLE_MESSAGE,
  PURCHASE_ENDED_CODE,
  type SubscriptionResponse,
} from "@shared/api/billing";
import type { PaidPlan } from "@shared/records/lease";

export type PurchaseResult =
  | { type: "cancelled" | "nothing_to_restore" }
  | { type: "active" | "deferred" | "pending" | "unrecorded"; planId: PaidPlan }
  | { type: "failed"; message: string };

const OTHER_PAYER_MESSAGE =
  "Another store account already pays for this lease. Change the plan from that account, or cancel it there first.";

export async function fetchSubscription(
  { api }: UserServices,
  leaseId: string,
): Promise<SubscriptionResponse> {
  const { data } = await api.get<SubscriptionResponse>(
    `/leases/${leaseId}/subscription`,
  );
  return data;
}

/** Rejects if the account's subscription funds another lease. */
async function recordCurrentPurchase(
  services: UserServices,
  leaseId: string,
  [purchase]: StorePurchase[],
): Promise<PurchaseResult> {
  if (!purchase) return { type: "nothing_to_restore" };
  if (purchase.state === "pending")
    return { type: "pending", planId: purchase.planId };
  try {
    return {
      type: "active",
      planId: await services.recordPurchase(leaseId, purchase),
    };
  } catch (error) {
    if (getErrorCode(error) === PURCHASE_ENDED_CODE)
      return { type: "nothing_to_restore" };
    throw error;
  }
}

/** The store has already charged, so a network error returns "unrecorded" and the receipt recorder retries. */
async function recordNewPurchase(
  services: UserServices,
  leaseId: string,
  planId: PaidPlan,
): Promise<PurchaseResult> {
  try {
    const [purchase] = await services.adapters.billing.status();
    if (!purchase)
      throw new Error(
        `The store lists no purchase after buying planId "${planId}"`,
      );
    const activePlanId = await services.recordPurchase(leaseId, purchase);
    return { type: activePlanId === planId ? "active" : "deferred", planId };
  } catch (error) {
    if (isReceiptRefusal(error))
      return { type: "failed", message: getErrorMessage(error) };
    void services.recordUnfinishedPurchases();
    return { type: "unrecorded", planId };
  }
}

/** Opens the payment sheet only after ruling out a payment that the server would refuse or not need. */
export async function purchasePlan(
  services: UserServices,
  leaseId: string,
  planId: PaidPlan,
): Promise<PurchaseResult> {
  const { billing } = services.adapters;
  const { supportedStores, subscription } = await fetchSubscription(
    services,
    leaseId,
  );
  if (!supportedStores.includes(billing.store))
    return { type: "failed", message: BILLING_UNAVAILABLE_MESSAGE };

  const current = await recordCurrentPurchase(
    services,
    leaseId,
    await billing.status(),
  );
  if (current.type === "pending") return current;
  if (current.type === "active" && current.planId === planId && !subscription)
    return current;
  if (current.type !== "active" && subscription?.status === "renewing")
    return { type: "failed", message: OTHER_PAYER_MESSAGE };

  const outcome = await billing.purchase(planId, leaseId);
  if (outcome === "cancelled") return { type: "cancelled" };
  if (outcome === "pending") return { type: "pending", planId };
  return recordNewPurchase(services, leaseId, planId);
}

export async function restorePurchase(
  services: UserServices,
  leaseId: string,
): Promise<PurchaseResult> {
  return recordCurrentPurchase(
    services,
    leaseId,
    await services.adapters.billing.restore(),
  );
}
