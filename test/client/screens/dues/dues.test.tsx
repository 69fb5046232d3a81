import { renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import {
  addPayment,
  fetchPayments,
  setDues,
} from "../../../fixtures/test-dues";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
  await setDues(testLease, 30_000);
});

async function openDues(user = testLease.manager) {
  const app = await renderLease(user, testLease.lease.id);
  await app.openLeaseMenu("Dues");
  return app;
}

test("a payment recorded offline defaults to the balance and today, and syncs later", async () => {
  await addPayment(testLease, { amountCents: 10_000 });
  const app = await openDues();
  app.phone.network.setOffline(true);

  await app.pressButton(/^Dale Hutto/);
  await app.pressButton("Record payment");
  await app.pressControl("radio", "Cash");
  await app.pressButton("Save payment");
  await app.findByRole("heading", { name: "Paid in full" });
  await app.findByText("Pending");
  app.phone.network.setOffline(false);
  await waitUntilQueueIsEmpty(app.phone);

  expect(await fetchPayments(testLease)).toContainEqual(
    expect.objectContaining({
      amountCents: 20_000,
      date: "2027-11-01",
      method: "Cash",
    }),
  );
});

test('adjusting a member to "$1,200.50" changes their balance', async () => {
  const app = await openDues();

  await app.pressButton(/^Dale Hutto/);
  await app.pressButton("Adjust amount owed");
  await app.enterText("Amount owed", "$1,200.50");
  await app.pressButton("Save amount");

  expect(
    await app.findByRole("heading", { name: "$1,200.50 due" }),
  ).toBeOnTheScreen();
});

test("a voided payment stops counting and shows its reason", async () => {
  await addPayment(testLease, { amountCents: 10_000 });
  const app = await openDues();

  await app.pressButton(/^Dale Hutto/);
  await app.pressButton(/^Void \$100/);
  await app.enterText("Reason", "Entered twice");
  await app.pressButton("Void payment");

  await app.findByRole("heading", { name: "$300 due" });
  expect(app.getByText("Entered twice")).toBeOnTheScreen();
});

test("a removed member's unpaid balance stays reachable in the next season", async () => {
  const { lease, manager, member } = testLease;
  await sendAcceptedMutation(manager, lease.id, "membership.remove", {
    userId: member.id,
  });
  await sendAcceptedMutation(manager, lease.id, "lease.startNextSeason", {
    currentSeason: "2027-28",
  });
  const app = await openDues();

  await app.pressButton("See who");

  expect(
    await app.findByRole("button", {
      name: "Dale Hutto, owed $300, paid $0, $300 due, Former member",
    }),
  ).toBeOnTheScreen();
});

test("a manager who is demoted loses the balance that they had open", async () => {
  const { lease, manager } = testLease;
  const secondManager = await addMember(testLease, { role: "manager" });
  const app = await openDues(secondManager);
  await app.pressButton(/^Dale Hutto/);

  await sendAcceptedMutation(manager, lease.id, "membership.changeRole", {
    userId: secondManager.id,
    role: "member",
  });

  expect(
    await app.findByText("Only managers see this balance"),
  ).toBeOnTheScreen();
});

test("an expired lease shows a balance without its actions", async () => {
  await addPayment(testLease, { amountCents: 10_000 });
  server.setNow("2028-01-15T15:00:00.000Z");
  const app = await openDues();

  await app.pressButton(/^Dale Hutto/);

  await app.findByRole("heading", { name: "$200 due" });
  expect(app.queryByRole("button", { name: /Record|Adjust|Void/ })).toBeNull();
});

test("dues can be set for a season that already has a payment", async () => {
  const { lease, manager } = testLease;
  await sendAcceptedMutation(manager, lease.id, "lease.startNextSeason", {
    currentSeason: "2027-28",
  });
  await addPayment(testLease, { season: "2028-29" });

  const app = await openDues();

  expect(
    await app.findByRole("button", { name: "Set dues" }),
  ).toBeOnTheScreen();
});
