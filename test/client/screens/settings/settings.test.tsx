import { renderLease } from "../../../fixtures/render-app";
import { getSnapshot, sendAcceptedMutation } from "../../../fixtures/test-api";
import { createTestLease, type TestLease } from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

async function openSettings() {
  const app = await renderLease(testLease.manager, testLease.lease.id);
  await app.openLeaseMenu("Lease Settings");
  return app;
}

test("an offline edit keeps a rule that another phone changed meanwhile", async () => {
  const { lease, manager } = testLease;
  const app = await openSettings();
  app.phone.network.setOffline(true);
  await sendAcceptedMutation(manager, lease.id, "lease.update", {
    weeklyHuntLimit: 3,
  });

  await app.pressButton(/Reservation rules/);
  await app.enterText("Booking window", "14");
  await app.pressButton("Save changes");
  await app.findByText(/14 days ahead/);
  app.phone.network.setOffline(false);
  await waitUntilQueueIsEmpty(app.phone);

  const { records } = await getSnapshot(manager, lease.id);
  expect(records.leases).toMatchObject([
    { bookingWindowDays: 14, weeklyHuntLimit: 3 },
  ]);
});

test("a new state and time zone show in the settings", async () => {
  const app = await openSettings();

  await app.pressButton(/Name and location/);
  await app.pressButton("State");
  await app.pressControl("radio", "Colorado (CO)");
  await app.pressButton("Time zone");
  await app.pressControl("radio", "Mountain time");
  await app.pressButton("Save changes");

  expect(await app.findByText(/Colorado · Mountain time/)).toBeOnTheScreen();
});

test("tonight's dark time follows the minutes as they are typed", async () => {
  const app = await openSettings();
  await app.pressButton(/Dark time/);
  await app.findByText("Sunset is at 6:48 PM");

  await app.enterText("Minutes after sunset", "30");

  expect(app.getByRole("heading", { name: "7:18 PM" })).toBeOnTheScreen();
});

test("a season that ends before it starts shows an error", async () => {
  const app = await openSettings();
  await app.pressButton(/Season dates/);

  await app.pickDate("Last day", "2027-07-01");
  await app.pressButton("Save changes");

  expect(
    await app.findByText("The season must end after it starts."),
  ).toBeOnTheScreen();
});

test("confirming a season that another manager has just started does not skip one", async () => {
  const { lease, manager } = testLease;
  const app = await openSettings();
  await app.pressButton(/Start next season/);
  await sendAcceptedMutation(manager, lease.id, "lease.startNextSeason", {
    currentSeason: "2027-28",
  });
  await app.phone.getUserServices().syncNow();

  await app.pressButton("Start season");
  await app.findByText("The 2028-29 season is on");
  await waitUntilQueueIsEmpty(app.phone);

  const { records } = await getSnapshot(manager, lease.id);
  expect(records.leases).toMatchObject([{ season: "2028-29" }]);
});

test("a season started by mistake can be reverted", async () => {
  const app = await openSettings();
  await app.pressButton(/Start next season/);
  await app.pressButton("Start season");

  await app.pressButton(/Go back to 2027-28/);
  await app.pressButton("Switch back");

  expect(await app.findByText("Aug 1, 2027 to Jul 31, 2028")).toBeOnTheScreen();
});

test("a lease in its first season has none to go back to", async () => {
  const app = await openSettings();

  await app.findByText("Start next season");
  expect(app.queryByText(/^Go back to/)).toBeNull();
});

test("an expired lease shows the harvest rules but does not open their form", async () => {
  testLease = await createTestLease(server, { plan: "expired" });

  const app = await openSettings();

  await app.findByText("Harvest rules");
  expect(app.queryByRole("button", { name: /^Harvest rules/ })).toBeNull();
});
