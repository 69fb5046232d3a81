import { z } from "zod";

import { PAID_PLANS, type PaidPlan } from "@shared/records/lease";

export const STORE_NAMES = ["app_store", "play_store"] as const;
export type StoreName = (typeof STORE_NAMES)[number];

/** Yearly auto-renewing subscriptions, with the same ids in both stores. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  camp: "standboard.camp.yearly",
  club: "standboard.club.yearly",
  ranch: "standboard.ranch.yearly",
};

/**
 * "cancelled" is paid until its expiry and will not renew. "grace_period" keeps access while the
 * store retries a failed payment. "ended" is expired, refunded or on hold.
 */
export type PurchaseStatus =
  "pending" | "renewing" | "cancelled" | "grace_period" | "ended";

export const PURCHASE_ENDED_CODE = "purchase_ended";
export const BILLING_UNAVAILABLE_MESSAGE =
  "This Standboard server isn't set up to take subscriptions from this store yet.";
export const PURCHASE_IN_USE_MESSAGE =
  "This store account already pays for another lease, and it can pay for only one. Have another manager subscribe, or use a different store account.";

const MAX_RECEIPT_LENGTH = 20_000;

export const recordPurchaseRequestSchema = z.object({
  store: z.enum(STORE_NAMES),
  /** A signed StoreKit transaction or a Play purchase token; both are printable ASCII. */
  receipt: z
    .string()
    .max(MAX_RECEIPT_LENGTH)
    .regex(/^[!-~]+$/),
});

export type RecordPurchaseRequest = z.output<
  typeof recordPurchaseRequestSchema
>;

export interface RecordPurchaseResponse {
  /** The plan that the purchase pays for now. The App Store defers a downgrade to the next renewal. */
  plan: PaidPlan;
}

export interface SubscriptionResponse {
  /** The stores whose receipts this server can verify. */
  supportedStores: StoreName[];
  /** The purchase that funds the lease now. */
  subscription: {
    store: StoreName;
    status: PurchaseStatus;
    payerId: string | null;
  } | null;
}

export function findPlanByProductId(
  productId: string | null | undefined,
): PaidPlan | undefined {
  return PAID_PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
