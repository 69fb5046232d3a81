import { z } from "zod";

import { PAID_PLANS } from "@shared/records/lease";

const RECEIPT_PREFIX = "fake/";

const fakeReceiptSchema = z.object({
  purchaseId: z.string(),
  leaseId: z.guid(),
  plan: z.enum(PAID_PLANS),
  expiresAt: z.iso.datetime(),
});

type FakeReceipt = z.output<typeof fakeReceiptSchema>;

export function formatFakeReceipt({
  purchaseId,
  leaseId,
  plan,
  expiresAt,
}: FakeReceipt): string {
  return RECEIPT_PREFIX + [purchaseId, leaseId, plan, expiresAt].join("/");
}

export function parseFakeReceipt(receipt: string): FakeReceipt | undefined {
  const [purchaseId, leaseId, plan, expiresAt] = receipt
    .slice(RECEIPT_PREFIX.length)
    .split("/");
  return fakeReceiptSchema.safeParse({ purchaseId, leaseId, plan, expiresAt })
    .data;
}
