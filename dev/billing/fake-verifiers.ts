import type { ReceiptVerifiers } from "@server/billing/receipt-verifier";

import { parseFakeReceipt } from "./fake-receipt";

/** Accepts the unsigned receipts of the fake `Billing`. */
export const fakeVerifiers: ReceiptVerifiers = {
  app_store: {
    async verifyReceipt(receipt) {
      const fields = parseFakeReceipt(receipt);
      return fields ? { ...fields, status: "renewing", isSandbox: true } : null;
    },
    refreshPurchase: async (purchase) => purchase,
  },
};
