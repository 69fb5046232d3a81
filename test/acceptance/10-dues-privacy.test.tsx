import { screen } from "@testing-library/react-native";

import { renderLease } from "../fixtures/render-app";
import type { TestUser } from "../fixtures/test-api";
import { addPayment, setDues } from "../fixtures/test-dues";
import { addMember, createTestLease } from "../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../fixtures/test-phone";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

async function openDues(user: TestUser, leaseId: string) {
  const app = await renderLease(user, leaseId);
  await app.openLeaseMenu("Dues");
  return app;
}

test("with dues of 300 and a payment of 100, the member sees a balance of $200", async () => {
  const { lease, manager, member } = await createTestLease(server);
  const managerApp = await openDues(manager, lease.id);
  await managerApp.pressButton("Set dues");
  await managerApp.enterText("Amount per member", "300");
  await managerApp.pressButton("Set for everyone");
  await managerApp.pressButton(/^Dale Hutto/);
  await managerApp.pressButton("Record payment");
  await managerApp.enterText("Amount", "100");
  await managerApp.pressControl("radio", "Check");
  await managerApp.pressButton("Save payment");
  await managerApp.findByText("Payment recorded");
  await waitUntilQueueIsEmpty(managerApp.phone);
  screen.unmount();

  const memberApp = await openDues(member, lease.id);

  expect(
    await memberApp.findByRole("heading", { name: "$200 due" }),
  ).toBeOnTheScreen();
});

test("another member cannot see that balance", async () => {
  const testLease = await createTestLease(server);
  const otherMember = await addMember(testLease);
  await setDues(testLease, 30_000);
  await addPayment(testLease, { amountCents: 10_000 });

  const app = await openDues(otherMember, testLease.lease.id);

  await app.findByRole("heading", { name: "$300 due" });
  expect(app.queryByText(/Dale Hutto|\$200|\$100/)).toBeNull();
});
