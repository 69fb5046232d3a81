import { Linking } from "react-native";
import { subDays } from "date-fns/subDays";

import type { Plan } from "@shared/records/lease";

import { fakeVerifiers } from "../../../../dev/billing/fake-verifiers";
import { renderLease, type RenderedApp } from "../../../fixtures/render-app";
import { createTestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";
import { disconnectDuringPurchase } from "../../../fixtures/test-subscription";

const READ_ONLY_TEXT = "Check-in and check-out still work.";

const server = setUpTestServer({ receiptVerifiers: fakeVerifiers });

async function renderAsManager(plan?: Plan) {
  const { lease, manager } = await createTestLease(server, {
    today: "2027-11-01",
    plan,
  });
  return renderLease(manager, lease.id);
}

async function openSubscription(app: RenderedApp) {
  await app.openLeaseMenu("Lease Settings", "Subscription");
}

async function renderSubscription() {
  const app = await renderAsManager();
  await openSubscription(app);
  return app;
}

test("shows the trial's days, the seats used and the store's prices", async () => {
  const app = await renderSubscription();

  expect(
    await app.findByRole("radio", { name: "$149.99 a year" }),
  ).toHaveTextContent(/Club/);
  expect(app.getByText("30 days left")).toBeOnTheScreen();
  expect(app.getByText("3 of 40 seats used")).toBeOnTheScreen();
});

test("a manager renews an expired lease from its banner", async () => {
  const app = await renderAsManager("expired");

  await app.pressButton(/^Plan ended/);
  await app.pressControl("radio", /^Ranch/);
  await app.pressButton("Subscribe to Ranch");

  expect(await app.findByText("Renews Nov 1, 2028")).toBeOnTheScreen();
  expect(
    await app.findByText("Billed to your App Store account."),
  ).toBeOnTheScreen();
});

test.each([
  ["pending", async () => "pending" as const, /^Payment pending/],
  [
    "failed",
    () => Promise.reject(new Error("Payment declined")),
    /^The store couldn't finish that/,
  ],
])("explains a %s purchase", async (_description, purchase, expectedText) => {
  const app = await renderSubscription();
  jest.spyOn(app.phone.billing, "purchase").mockImplementation(purchase);

  await app.pressButton("Subscribe to Camp");

  expect(await app.findByText(expectedText)).toBeOnTheScreen();
});

test("says that a purchase is paid until the server has recorded it", async () => {
  const app = await renderSubscription();
  disconnectDuringPurchase(app.phone);
  await app.pressButton("Subscribe to Camp");
  await app.findByText("Paid, but not active yet");

  app.phone.network.setOffline(false);

  await app.findByText("Camp · current plan");
  expect(app.queryByText("Paid, but not active yet")).toBeNull();
});

test("does not charge a store account that already pays for another lease", async () => {
  const app = await renderSubscription();
  const otherLease = await createTestLease(server);
  await app.phone.billing.purchase("club", otherLease.lease.id);
  const purchaseSpy = jest.spyOn(app.phone.billing, "purchase");

  await app.pressButton("Subscribe to Camp");

  expect(
    await app.findByText(/already pays for another lease/),
  ).toBeOnTheScreen();
  expect(purchaseSpy).not.toHaveBeenCalled();
});

test("says when there is nothing to restore", async () => {
  const app = await renderSubscription();

  await app.pressButton("Restore purchase");

  expect(await app.findByText("Nothing to restore")).toBeOnTheScreen();
});

test("loads the prices again after the store fails", async () => {
  const app = await renderAsManager();
  jest
    .spyOn(app.phone.billing, "getPlans")
    .mockRejectedValueOnce(new Error("Store unreachable"));
  await openSubscription(app);

  await app.pressButton("Try again");

  expect(await app.findByText("$59.99 a year")).toBeOnTheScreen();
});

test("opens the terms of use", async () => {
  const openUrlSpy = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const app = await renderSubscription();

  await app.pressButton("Terms of Use");

  expect(openUrlSpy).toHaveBeenCalledWith(app.phone.adapters.legalUrls.terms);
});

describe("the read-only banner", () => {
  async function renderExpiredLease() {
    const { lease, member } = await createTestLease(server, {
      plan: "expired",
    });
    const app = await renderLease(member, lease.id);
    await app.findByText(READ_ONLY_TEXT);
    return app;
  }

  test("leads a member to the name of a manager", async () => {
    const app = await renderExpiredLease();

    await app.pressButton(/^Plan ended/);

    expect(await app.findByText(/^Ask Ray Buckner/)).toBeOnTheScreen();
  });

  test("is not on Emergency", async () => {
    const app = await renderExpiredLease();

    await app.pressButton("Emergency");

    expect(app.queryByText(READ_ONLY_TEXT)).toBeNull();
  });
});

describe("7 days before the trial ends", () => {
  async function renderExpiringLease(role: "manager" | "member") {
    const testLease = await createTestLease(server, { today: "2027-11-01" });
    server.setNow(subDays(testLease.lease.trialEndsAt, 7));
    const app = await renderLease(testLease[role], testLease.lease.id);
    await app.findByRole("button", { name: "Emergency" });
    return app;
  }

  test("a manager is warned on Who's In but not on Tasks", async () => {
    const app = await renderExpiringLease("manager");
    expect(app.getByText("Free trial ends in 7 days")).toBeOnTheScreen();

    await app.openTab("Tasks");

    expect(app.queryByText(/^Free trial ends/)).toBeNull();
  });

  test("a member is not warned", async () => {
    const app = await renderExpiringLease("member");

    expect(app.queryByText(/^Free trial ends/)).toBeNull();
  });
});
