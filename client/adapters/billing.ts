import type { StoreName } from "@shared/api/billing";
import type { PaidPlan } from "@shared/records/lease";

import type { Unsubscribe } from "./lifecycle";

export interface StorePlan {
  planId: PaidPlan;
  /** The yearly price as the store formats it, such as "$99.99". */
  displayPrice: string;
}

export interface StorePurchase {
  id: string;
  planId: PaidPlan;
  /** Null for a purchase made outside the app, such as with an offer code. */
  leaseId: string | null;
  receipt: string;
  /** "pending" is unpaid. A paid purchase is "unfinished" until our server has recorded it. */
  state: "pending" | "unfinished" | "finished";
}

/** The phone's app store and its signed-in account. Each method rejects if the store fails. */
export interface Billing {
  store: StoreName;
  getPlans(): Promise<StorePlan[]>;
  /** Shows the store's payment sheet. It replaces the account's current subscription, if there is one. */
  purchase(
    planId: PaidPlan,
    leaseId: string,
  ): Promise<"purchased" | "pending" | "cancelled">;
  /** Like `status`, after a refresh that can ask for the account's password. */
  restore(): Promise<StorePurchase[]>;
  /** Returns the account's current and unfinished purchases, newest first. */
  status(): Promise<StorePurchase[]>;
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Opens the store's page for cancelling or changing the payment method. */
  openManagement(): Promise<void>;
  /** Reports purchases that complete outside `purchase`, such as an approved pending payment. */
  subscribeToPurchases(listener: () => void): Unsubscribe;
}
