import { formatFakeReceipt } from "../../../dev/billing/fake-receipt";
import { createTestLease, type TestLease } from "../../fixtures/test-lease";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitUntil } from "../../fixtures/wait-until";
import {
  EXPIRES_AT,
  fetchLease,
  sendReceipt,
  TODAY,
  waitForLease,
} from "./billing-actions";
import { setUpMockPlayStore } from "./mock-play-store";

const ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";

const { verifier, createPurchase } = setUpMockPlayStore();
const server = setUpTestServer({
  receiptVerifiers: { play_store: verifier },
  entitlementPollIntervalMs: 25,
});
let testLease: TestLease;
let leaseId: string;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: TODAY, plan: "expired" });
  leaseId = testLease.lease.id;
});

async function expectRefusal(token: string, expectedCode: string) {
  const response = await sendReceipt(testLease, "play_store", token);

  expect(response.body.code).toBe(expectedCode);
  expect(await fetchLease(testLease)).toMatchObject({ plan: "expired" });
}

test("a valid token sets the plan and its renewal date", async () => {
  await sendReceipt(
    testLease,
    "play_store",
    createPurchase({ leaseId, plan: "ranch" }).token,
  );

  expect(await fetchLease(testLease)).toMatchObject({
    plan: "ranch",
    planRenewsAt: EXPIRES_AT,
  });
});

test("acknowledges a recorded purchase", async () => {
  const { token, subscription } = createPurchase({ leaseId });

  await sendReceipt(testLease, "play_store", token);

  expect(subscription.acknowledgementState).toBe(ACKNOWLEDGED);
});

test("records a purchase whose acknowledgement fails, and acknowledges it 15 minutes later", async () => {
  const purchase = createPurchase({ leaseId });
  purchase.failingEndpoint = "acknowledge";
  server.setNow("2027-11-01T14:00:00Z");
  const response = await sendReceipt(testLease, "play_store", purchase.token);
  expect(response.body).toEqual({ plan: "club" });

  purchase.failingEndpoint = undefined;
  server.setNow("2027-11-01T14:15:00Z");

  await waitUntil(
    () => purchase.subscription.acknowledgementState === ACKNOWLEDGED,
  );
});

test("refuses an expired purchase", async () => {
  const { token } = createPurchase({
    leaseId,
    subscriptionState: "SUBSCRIPTION_STATE_CANCELED",
    expiryTime: "2027-10-31T00:00:00Z",
  });

  await expectRefusal(token, "purchase_ended");
});

test.each([
  ["revoked", "SUBSCRIPTION_STATE_EXPIRED", "purchase_ended"],
  ["on hold", "SUBSCRIPTION_STATE_ON_HOLD", "purchase_ended"],
  ["unpaid", "SUBSCRIPTION_STATE_PENDING", "purchase_pending"],
])(
  "refuses a purchase that is %s",
  async (_description, subscriptionState, expectedCode) => {
    await expectRefusal(
      createPurchase({ leaseId, subscriptionState }).token,
      expectedCode,
    );
  },
);

test("refuses a token that Play never issued", async () => {
  await expectRefusal("forged-token", "invalid_receipt");
});

test("refuses another app's token", async () => {
  await expectRefusal(
    createPurchase({ leaseId, packageName: "com.example.other" }).token,
    "invalid_receipt",
  );
});

test("refuses the receipt of the development fake", async () => {
  await expectRefusal(
    formatFakeReceipt({
      purchaseId: "1",
      leaseId,
      plan: "ranch",
      expiresAt: EXPIRES_AT,
    }),
    "invalid_receipt",
  );
});

test("refuses a token that funds another lease", async () => {
  const otherLease = await createTestLease(server);
  const { token } = createPurchase({ leaseId: otherLease.lease.id });
  await sendReceipt(otherLease, "play_store", token);

  await expectRefusal(token, "purchase_in_use");
});

test("of two leases that send one token in parallel, one is funded", async () => {
  const otherLease = await createTestLease(server);
  const { token } = createPurchase({ leaseId: undefined });

  const responses = await Promise.all(
    [testLease, otherLease].map((lease) =>
      sendReceipt(lease, "play_store", token),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("reports an outage of Play, and not an invalid receipt", async () => {
  const purchase = createPurchase({ leaseId });
  purchase.failingEndpoint = "get";

  await expectRefusal(purchase.token, "store_unavailable");
});

test("a plan change replaces the linked purchase", async () => {
  const ranch = createPurchase({ leaseId, plan: "ranch" });
  await sendReceipt(testLease, "play_store", ranch.token);
  const camp = createPurchase({
    leaseId,
    plan: "camp",
    linkedPurchaseToken: ranch.token,
  });

  await sendReceipt(testLease, "play_store", camp.token);

  expect(await fetchLease(testLease)).toMatchObject({ plan: "camp" });
});

test.each([
  ["SUBSCRIPTION_STATE_EXPIRED", "expired"],
  ["SUBSCRIPTION_STATE_CANCELED", "club"],
  ["SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "club"],
])(
  "a day after the state becomes %s, the plan is %s and does not renew",
  async (subscriptionState, expectedPlan) => {
    const { token, subscription } = createPurchase({ leaseId });
    await sendReceipt(testLease, "play_store", token);

    subscription.subscriptionState = subscriptionState;
    server.setNow("2027-11-02T14:00:00Z");

    await waitForLease(testLease, {
      plan: expectedPlan,
      planExpiresAt: expect.any(String),
      planRenewsAt: null,
    });
  },
);
