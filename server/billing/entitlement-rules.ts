import { addHours } from "date-fns/addHours";
import { differenceInHours } from "date-fns/differenceInHours";
import { min } from "date-fns/min";

import type { Instant } from "@shared/records/base";
import { PAID_PLANS } from "@shared/records/lease";

import type { Purchase } from "./receipt-verifier";

/** A renewal is found by polling, so a renewing lease must stay writable for a while after its expiry. */
const RENEWAL_LEEWAY_HOURS = 24;

/** Both stores retry a failed payment for up to 60 days. */
const PAYMENT_RECOVERY_HOURS = 60 * 24;

export function getAccessEndsAt({ status, expiresAt }: Purchase): Instant {
  return status === "renewing"
    ? addHours(expiresAt, RENEWAL_LEEWAY_HOURS).toISOString()
    : expiresAt;
}

export function isPurchaseActive(purchase: Purchase, now: Date): boolean {
  if (purchase.status === "pending" || purchase.status === "ended")
    return false;
  return now.toISOString() < getAccessEndsAt(purchase);
}

/** Access ends now and not at the refund, so that writes made offline in between are still accepted. */
export function endPurchase(purchase: Purchase, now: Date): Purchase {
  return {
    ...purchase,
    status: "ended",
    expiresAt: min([getAccessEndsAt(purchase), now]).toISOString(),
  };
}

/** Returns the active purchase with the largest plan, and of those the one that lasts longest. */
export function findFundingPurchase<Item extends Purchase>(
  purchases: Item[],
  now: Date,
): Item | undefined {
  return purchases
    .filter((purchase) => isPurchaseActive(purchase, now))
    .sort(
      (first, second) =>
        PAID_PLANS.indexOf(first.plan) - PAID_PLANS.indexOf(second.plan) ||
        Date.parse(first.expiresAt) - Date.parse(second.expiresAt),
    )
    .at(-1);
}

/** Daily, at expiry, hourly during the renewal leeway, then daily while the payment can be recovered. */
export function getNextVerificationAt(
  { expiresAt }: Purchase,
  now: Date,
): Instant | null {
  if (now.toISOString() < expiresAt)
    return min([addHours(now, 24), expiresAt]).toISOString();

  const hoursSinceExpiry = differenceInHours(now, expiresAt);
  if (hoursSinceExpiry > PAYMENT_RECOVERY_HOURS) return null;
  return addHours(
    now,
    hoursSinceExpiry < RENEWAL_LEEWAY_HOURS ? 1 : 24,
  ).toISOString();
}
