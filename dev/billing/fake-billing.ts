import { addYears } from "date-fns/addYears";

import type { Billing, StorePlan, StorePurchase } from "@/adapters/billing";
import type { Clock } from "@/adapters/clock";
import type { KeyValueStorage } from "@/adapters/storage";

import { formatFakeReceipt } from "./fake-receipt";

const STORAGE_KEY = "fake-billing/purchases";

const PLANS: StorePlan[] = [
  { planId: "camp", displayPrice: "$59.99" },
  { planId: "club", displayPrice: "$149.99" },
  { planId: "ranch", displayPrice: "$299.99" },
];

/** A store account that holds one subscription, and approves every purchase without charging. */
export function createFakeBilling(
  storage: KeyValueStorage,
  clock: Clock,
): Billing {
  async function readPurchases(): Promise<StorePurchase[]> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "[]");
  }

  function savePurchase(purchase: StorePurchase): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify([purchase]));
  }

  return {
    store: "app_store",
    getPlans: async () => PLANS,
    async purchase(planId, leaseId) {
      const id = `purchase-${leaseId}`;
      const receipt = formatFakeReceipt({
        purchaseId: id,
        leaseId,
        plan: planId,
        expiresAt: addYears(clock.getNow(), 1).toISOString(),
      });
      await savePurchase({ id, planId, leaseId, receipt, state: "unfinished" });
      return "purchased";
    },
    restore: readPurchases,
    status: readPurchases,
    finishPurchase: (purchase) =>
      savePurchase({ ...purchase, state: "finished" }),
    openManagement: () =>
      Promise.reject(new Error("The fake store has no management page")),
    subscribeToPurchases: () => () => {},
  };
}
