import {
  APIException,
  AutoRenewStatus,
  Status,
} from "@apple/app-store-server-library";

import { PRODUCT_IDS } from "@shared/api/billing";

import { createTestLease } from "../../fixtures/test-lease";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitUntil } from "../../fixtures/wait-until";
import {
  EXPIRES_AT,
  fetchLease,
  sendReceipt,
  TODAY,
  waitForLease,
} from "./billing-actions";
import { createMockAppStore } from "./mock-app-store";

const NEXT_DAY = "2027-11-02T14:00:00.000Z";
const RENEWED_EXPIRES_AT = "2029-11-01T14:00:00.000Z";

const appStore = createMockAppStore();
const server = setUpTestServer({
  receiptVerifiers: { app_store: appStore.verifier },
  entitlementPollIntervalMs: 25,
});

afterEach(() => server.runSql("delete from entitlements"));

async function createSubscribedLease() {
  const testLease = await createTestLease(server, {
    today: TODAY,
    plan: "expired",
  });
  const purchase = appStore.createPurchase({
    appAccountToken: testLease.lease.id,
  });
  const response = await sendReceipt(testLease, "app_store", purchase.receipt);
  expect(response.body).toEqual({ plan: "club" });
  appStore.getStatuses.mockClear();
  return { testLease, ...purchase };
}

/** Moves the clock to `now` and fails the verification that becomes due. */
async function failVerificationAt(now: string) {
  appStore.getStatuses.mockRejectedValueOnce(new APIException(503));
  server.setNow(now);
  await waitUntil(() => appStore.getStatuses.mock.calls.length > 0);
}

test("a renewal extends the plan", async () => {
  const { testLease, updateSubscription } = await createSubscribedLease();

  updateSubscription({ expiresDate: Date.parse(RENEWED_EXPIRES_AT) });
  server.setNow(EXPIRES_AT);

  await waitForLease(testLease, {
    plan: "club",
    planRenewsAt: RENEWED_EXPIRES_AT,
  });
});

test("a plan change made in the store applies within a day", async () => {
  const { testLease, updateSubscription } = await createSubscribedLease();

  updateSubscription({ productId: PRODUCT_IDS.ranch });
  server.setNow(NEXT_DAY);

  await waitForLease(testLease, { plan: "ranch" });
});

test("a refund ends the plan within a day", async () => {
  const { testLease, updateSubscription } = await createSubscribedLease();

  updateSubscription({ status: Status.REVOKED });
  server.setNow(NEXT_DAY);

  await waitForLease(testLease, { plan: "expired", planExpiresAt: NEXT_DAY });
});

test("a cancellation keeps the plan until the paid period ends", async () => {
  const { testLease, updateSubscription } = await createSubscribedLease();

  updateSubscription({ autoRenewStatus: AutoRenewStatus.OFF });
  server.setNow(NEXT_DAY);

  await waitForLease(testLease, {
    plan: "club",
    planExpiresAt: EXPIRES_AT,
    planRenewsAt: null,
  });
});

test("a failed payment keeps the plan until the grace period ends", async () => {
  const { testLease, updateSubscription } = await createSubscribedLease();
  const graceEndsAt = "2028-11-17T14:00:00.000Z";

  updateSubscription({
    status: Status.BILLING_GRACE_PERIOD,
    gracePeriodExpiresDate: Date.parse(graceEndsAt),
  });
  server.setNow(EXPIRES_AT);

  await waitForLease(testLease, { plan: "club", planExpiresAt: graceEndsAt });
});

test("a payment that the store recovers after expiry restores the plan", async () => {
  const { testLease, updateSubscription } = await createSubscribedLease();
  updateSubscription({ status: Status.BILLING_RETRY });
  server.setNow(EXPIRES_AT);
  await waitForLease(testLease, { plan: "expired" });

  updateSubscription({
    status: Status.ACTIVE,
    expiresDate: Date.parse(RENEWED_EXPIRES_AT),
  });
  server.setNow("2028-11-20T14:00:00Z");

  await waitForLease(testLease, { plan: "club" });
});

test("a subscription that now names another lease stops funding the first", async () => {
  const { testLease, updateSubscription } = await createSubscribedLease();
  const otherLease = await createTestLease(server);

  updateSubscription({ appAccountToken: otherLease.lease.id });
  server.setNow(NEXT_DAY);

  await waitForLease(testLease, { plan: "expired" });
});

test("a store outage at renewal time leaves the lease writable", async () => {
  const { testLease } = await createSubscribedLease();

  await failVerificationAt(EXPIRES_AT);

  expect(await fetchLease(testLease)).toMatchObject({ plan: "club" });
});

test("a failed verification is retried after 15 minutes", async () => {
  const { testLease, updateSubscription } = await createSubscribedLease();
  updateSubscription({ productId: PRODUCT_IDS.ranch });
  await failVerificationAt(NEXT_DAY);

  server.setNow("2027-11-02T14:15:00Z");

  await waitForLease(testLease, { plan: "ranch" });
});

test("three instances verify each due entitlement once", async () => {
  const subscribedLeases = await Promise.all(
    Array.from({ length: 4 }, createSubscribedLease),
  );
  const options = { entitlementPollIntervalMs: 1 };
  const instances = await Promise.all([
    server.startInstance(options),
    server.startInstance(options),
  ]);

  for (const { updateSubscription } of subscribedLeases)
    updateSubscription({ productId: PRODUCT_IDS.ranch });
  server.setNow(NEXT_DAY);
  for (const { testLease } of subscribedLeases)
    await waitForLease(testLease, { plan: "ranch" });
  await Promise.all(instances.map((instance) => instance.close()));

  expect(appStore.getStatuses).toHaveBeenCalledTimes(4);
});
