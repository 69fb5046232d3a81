import {
  purchasePlan,
  restorePurchase,
} from "@/screens/subscription/purchase-flow";
import type { PaidPlan } from "@shared/records/lease";

import { fakeVerifiers } from "../../../../dev/billing/fake-verifiers";
import { addMember, createTestLease } from "../../../fixtures/test-lease";
import { createSignedInPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import {
  disconnectDuringPurchase,
  sendFakeReceipt,
} from "../../../fixtures/test-subscription";
import { waitForAssertion } from "../../../fixtures/wait-for-assertion";

const server = setUpTestServer({ receiptVerifiers: fakeVerifiers });

async function createManagerPhone(apiUrl = server.url) {
  const testLease = await createTestLease(server);
  const leaseId = testLease.lease.id;
  const phone = await createSignedInPhone(testLease.manager, leaseId, {
    apiUrl,
  });
  return {
    testLease,
    leaseId,
    phone,
    buyPlan: (planId: PaidPlan) =>
      purchasePlan(phone.getUserServices(), leaseId, planId),
    expectPlan: (planId: PaidPlan) =>
      waitForAssertion(() =>
        expect(phone.getView(leaseId)?.lease.plan).toBe(planId),
      ),
  };
}

test("finishes a purchase once the server has recorded it", async () => {
  const { phone, buyPlan } = await createManagerPhone();

  await buyPlan("club");

  expect(await phone.billing.status()).toMatchObject([{ state: "finished" }]);
});

test("the paying account can change the plan", async () => {
  const { buyPlan } = await createManagerPhone();
  await buyPlan("camp");

  expect(await buyPlan("ranch")).toEqual({ type: "active", planId: "ranch" });
});

test("reports a downgrade that the store defers", async () => {
  const { phone, buyPlan } = await createManagerPhone();
  await buyPlan("ranch");
  jest.spyOn(phone.billing, "purchase").mockResolvedValue("purchased");

  expect(await buyPlan("camp")).toEqual({ type: "deferred", planId: "camp" });
});

test("a cancelled payment sheet is no failure", async () => {
  const { phone, buyPlan } = await createManagerPhone();
  jest.spyOn(phone.billing, "purchase").mockResolvedValue("cancelled");

  expect(await buyPlan("camp")).toEqual({ type: "cancelled" });
});

test("restoring records a purchase made on another phone", async () => {
  const { phone, leaseId } = await createManagerPhone();
  await phone.billing.purchase("club", leaseId);

  expect(await restorePurchase(phone.getUserServices(), leaseId)).toEqual({
    type: "active",
    planId: "club",
  });
});

test("records a pending purchase when the store reports its approval", async () => {
  const { phone, leaseId, expectPlan } = await createManagerPhone();
  const subscribeSpy = jest.spyOn(phone.billing, "subscribeToPurchases");
  await phone.restartApp();
  await phone.getUserServices().syncNow();
  await phone.getUserServices().recordUnfinishedPurchases();

  await phone.billing.purchase("club", leaseId);
  for (const [listener] of subscribeSpy.mock.calls) listener();

  await expectPlan("club");
});

describe("a purchase that completes while the server is unreachable", () => {
  async function createUnrecordedPurchase() {
    const managerPhone = await createManagerPhone();
    disconnectDuringPurchase(managerPhone.phone);
    expect(await managerPhone.buyPlan("club")).toMatchObject({
      type: "unrecorded",
    });
    return managerPhone;
  }

  test("stays unfinished in the store", async () => {
    const { phone } = await createUnrecordedPurchase();

    expect(await phone.billing.status()).toMatchObject([
      { state: "unfinished" },
    ]);
  });

  test("is recorded when the connection returns", async () => {
    const { phone, expectPlan } = await createUnrecordedPurchase();

    phone.network.setOffline(false);

    await expectPlan("club");
  });

  test("is recorded by the first sync after a restart", async () => {
    const { phone, expectPlan } = await createUnrecordedPurchase();
    phone.stopApp();
    phone.network.setOffline(false);

    await phone.restartApp();
    await phone.getUserServices().syncNow();

    await expectPlan("club");
  });
});

describe("nothing is charged when", () => {
  test("the phone is offline", async () => {
    const { phone, buyPlan } = await createManagerPhone();
    phone.network.setOffline(true);

    await expect(buyPlan("club")).rejects.toThrow();

    expect(await phone.billing.status()).toEqual([]);
  });

  test("the server has no store credentials", async () => {
    const { url } = await server.startInstance({ receiptVerifiers: {} });
    const { phone, buyPlan } = await createManagerPhone(url);

    expect(await buyPlan("club")).toMatchObject({
      message: expect.stringContaining("isn't set up"),
    });
    expect(await phone.billing.status()).toEqual([]);
  });

  test("another manager already pays for the lease", async () => {
    const { testLease, leaseId, phone, buyPlan } = await createManagerPhone();
    await sendFakeReceipt(
      await addMember(testLease, { role: "manager" }),
      leaseId,
      "camp",
    );

    expect(await buyPlan("club")).toMatchObject({
      message: expect.stringContaining("Another store account"),
    });
    expect(await phone.billing.status()).toEqual([]);
  });
});
