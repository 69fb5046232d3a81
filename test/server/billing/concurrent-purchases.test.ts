import type { Purchase } from "@server/billing/receipt-verifier";

import { fakeVerifiers } from "../../../dev/billing/fake-verifiers";
import { fetchBody } from "../../fixtures/test-api";
import { createTestLease } from "../../fixtures/test-lease";
import { setUpTestServer } from "../../fixtures/test-server";
import { sendFakeReceipt } from "../../fixtures/test-subscription";
import { waitUntil } from "../../fixtures/wait-until";
import { fetchLease, TODAY } from "./billing-actions";

const fakeVerifier = fakeVerifiers.app_store!;
const server = setUpTestServer({ receiptVerifiers: fakeVerifiers });

test("a lease that is deleted while the store answers does not take the purchase", async () => {
  const { lease, manager } = await createTestLease(server);
  async function verifyReceipt(receipt: string) {
    await fetchBody(manager, "POST", `/leases/${lease.id}/delete`, {
      name: lease.name,
    });
    return fakeVerifier.verifyReceipt(receipt);
  }
  const { url } = await server.startInstance({
    receiptVerifiers: { app_store: { ...fakeVerifier, verifyReceipt } },
  });

  const response = await sendFakeReceipt({ ...manager, url }, lease.id, "club");

  expect(response.body).toMatchObject({ code: "membership_removed" });
});

test("a scheduled verification does not undo an upgrade made while the store answers", async () => {
  const testLease = await createTestLease(server, { today: TODAY });
  const { lease, manager } = testLease;
  await sendFakeReceipt(manager, lease.id, "camp");
  const refreshPurchase = jest.fn(async (purchase: Purchase) => {
    await sendFakeReceipt(manager, lease.id, "ranch");
    return purchase;
  });
  const instance = await server.startInstance({
    receiptVerifiers: { app_store: { ...fakeVerifier, refreshPurchase } },
    entitlementPollIntervalMs: 25,
  });

  server.setNow("2027-11-03T14:00:00.000Z");
  await waitUntil(() => refreshPurchase.mock.calls.length > 0);
  // Closing waits for the verification in progress.
  await instance.close();

  expect(await fetchLease(testLease)).toMatchObject({ plan: "ranch" });
});
