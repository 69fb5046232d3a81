import {
  Environment,
  InAppOwnershipType,
  Status,
} from "@apple/app-store-server-library";

import { formatFakeReceipt } from "../../../dev/billing/fake-receipt";
import { createTestLease, type TestLease } from "../../fixtures/test-lease";
import { setUpTestServer } from "../../fixtures/test-server";
import { EXPIRES_AT, fetchLease, sendReceipt, TODAY } from "./billing-actions";
import { createCertificateChain } from "./certificate-chain";
import {
  createMockAppStore,
  type AppStoreSubscription,
} from "./mock-app-store";

const appStore = createMockAppStore();
const server = setUpTestServer({
  receiptVerifiers: { app_store: appStore.verifier },
});
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: TODAY, plan: "expired" });
});

function createPurchase(fields: AppStoreSubscription = {}) {
  return appStore.createPurchase({
    appAccountToken: testLease.lease.id,
    ...fields,
  });
}

async function expectRefusal(receipt: string, expectedCode: string) {
  const response = await sendReceipt(testLease, "app_store", receipt);

  expect(response.body.code).toBe(expectedCode);
  expect(await fetchLease(testLease)).toMatchObject({ plan: "expired" });
}

test.each([Environment.PRODUCTION, Environment.SANDBOX])(
  "a valid %s receipt sets the plan and its renewal date",
  async (environment) => {
    await sendReceipt(
      testLease,
      "app_store",
      createPurchase({ environment }).receipt,
    );

    expect(await fetchLease(testLease)).toMatchObject({
      plan: "club",
      planRenewsAt: EXPIRES_AT,
    });
  },
);

test("refuses an expired receipt", async () => {
  const { receipt } = createPurchase({
    status: Status.EXPIRED,
    expiresDate: Date.parse("2027-10-01"),
  });

  await expectRefusal(receipt, "purchase_ended");
});

test("refuses a receipt that was signed before its refund", async () => {
  const { receipt, updateSubscription } = createPurchase();
  updateSubscription({ status: Status.REVOKED });

  await expectRefusal(receipt, "purchase_ended");
});

test("refuses a receipt that was signed under another root certificate", async () => {
  const { subscription } = createPurchase();

  await expectRefusal(
    createCertificateChain().signPayload(subscription),
    "invalid_receipt",
  );
});

test("refuses a receipt whose payload was replaced", async () => {
  const [header, , signature] = createPurchase().receipt.split(".");
  const [, otherPayload] = createPurchase().receipt.split(".");

  await expectRefusal(
    `${header}.${otherPayload}.${signature}`,
    "invalid_receipt",
  );
});

test.each([
  { bundleId: "com.example.other" },
  { productId: "standboard.unknown" },
  { environment: Environment.XCODE },
  { environment: Environment.LOCAL_TESTING },
  { inAppOwnershipType: InAppOwnershipType.FAMILY_SHARED },
])("refuses a receipt with %j", async (fields) => {
  await expectRefusal(createPurchase(fields).receipt, "invalid_receipt");
});

test("refuses the receipt of the development fake", async () => {
  const receipt = formatFakeReceipt({
    purchaseId: "1",
    leaseId: testLease.lease.id,
    plan: "ranch",
    expiresAt: EXPIRES_AT,
  });

  await expectRefusal(receipt, "invalid_receipt");
});

test("refuses a receipt that was bought for another lease", async () => {
  const { lease } = await createTestLease(server);

  await expectRefusal(
    createPurchase({ appAccountToken: lease.id }).receipt,
    "purchase_in_use",
  );
});

test("refuses a receipt that names no lease once another lease has used it", async () => {
  const { receipt } = createPurchase({ appAccountToken: undefined });
  await sendReceipt(await createTestLease(server), "app_store", receipt);

  await expectRefusal(receipt, "purchase_in_use");
});

test("an account whose subscription expired can subscribe for another lease", async () => {
  const previousLease = await createTestLease(server);
  const { receipt, updateSubscription } = createPurchase({
    appAccountToken: previousLease.lease.id,
    expiresDate: Date.parse("2027-11-10"),
  });
  await sendReceipt(previousLease, "app_store", receipt);
  server.setNow("2027-12-01T00:00:00Z");
  updateSubscription({
    appAccountToken: testLease.lease.id,
    expiresDate: Date.parse(EXPIRES_AT),
  });

  await sendReceipt(testLease, "app_store", receipt);

  expect(await fetchLease(testLease)).toMatchObject({ plan: "club" });
});
