import type { PurchaseStatus, StoreName } from "@shared/api/billing";
import type { Instant } from "@shared/records/base";
import type { PaidPlan } from "@shared/records/lease";

/** The iOS bundle identifier and the Android package name in app.config.ts. */
export const APPLICATION_ID = "com.standboard.app";

/** Below the phone's request timeout, so that the phone receives our answer. */
export const STORE_TIMEOUT_MS = 10_000;

export interface Purchase {
  /** Constant across renewals: Apple's original transaction id or Play's purchase token. */
  purchaseId: string;
  /** The lease that the app named when buying. Null for a purchase made outside the app. */
  leaseId: string | null;
  plan: PaidPlan;
  status: PurchaseStatus;
  /** End of the paid period, or of the grace period. */
  expiresAt: Instant;
  /** Store reviewers make test purchases against the production server. */
  isSandbox: boolean;
  /** Play issues a new purchase token for a plan change. */
  replacedPurchaseId?: string;
  /** Play refunds a purchase that is not acknowledged within 3 days. */
  isAcknowledgementDue?: boolean;
}

/** Each method rejects if the store cannot be reached. */
export interface ReceiptVerifier {
  /** Returns the purchase's current state, or null unless the store issued `receipt` for one of our plans. */
  verifyReceipt(receipt: string): Promise<Purchase | null>;
  /** Returns the current state of a recorded purchase, or null if the store no longer knows it. */
  refreshPurchase(purchase: Purchase): Promise<Purchase | null>;
  acknowledgePurchase?(purchase: Purchase): Promise<void>;
}

/** A store without credentials has no verifier. */
export type ReceiptVerifiers = Partial<Record<StoreName, ReceiptVerifier>>;
