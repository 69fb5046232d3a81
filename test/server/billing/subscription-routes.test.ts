import { formatFakeReceipt } from "../../../dev/billing/fake-receipt";
import { fakeVerifiers } from "../../../dev/billing/fake-verifiers";
import { fetchBody, getSnapshot } from "../../fixtures/test-api";
import { createTestLease } from "../../fixtures/test-lease";
import { setUpTestServer } from "../../fixtures/test-server";
import { expectEventsToMatchSnapshot } from "../../fixtures/test-socket";
import { sendFakeReceipt } from "../../fixtures/test-subscription";
import { EXPIRES_AT, fetchLease, sendReceipt, TODAY } from "./billing-actions";

const server = setUpTestServer({ receiptVerifiers: fakeVerifiers });

test("a purchase reaches the members' sockets", async () => {
  const { lease, manager, member } = await createTestLease(server);

  const events = await expectEventsToMatchSnapshot(member, lease.id, () =>
    sendFakeReceipt(manager, lease.id, "ranch"),
  );

  expect(events).toMatchObject([{ records: { leases: [{ plan: "ranch" }] } }]);
});

test("sending a receipt again succeeds and changes nothing", async () => {
  const { lease, manager } = await createTestLease(server, { today: TODAY });
  await sendFakeReceipt(manager, lease.id, "club");
  const expected = await getSnapshot(manager, lease.id);

  const response = await sendFakeReceipt(manager, lease.id, "club");

  expect(response.status).toBe(200);
  expect(await getSnapshot(manager, lease.id)).toEqual(expected);
});

test("a manager can read who pays and through which store", async () => {
  const { lease, manager } = await createTestLease(server);
  await sendFakeReceipt(manager, lease.id, "club");

  expect(
    await fetchBody(manager, "GET", `/leases/${lease.id}/subscription`),
  ).toEqual({
    supportedStores: ["app_store"],
    subscription: {
      store: "app_store",
      status: "renewing",
      payerId: manager.id,
    },
  });
});

test("a server with no store credentials refuses a purchase and says why", async () => {
  const { lease, manager } = await createTestLease(server);
  const { url } = await server.startInstance({ receiptVerifiers: {} });

  const response = await sendFakeReceipt({ ...manager, url }, lease.id, "club");

  expect(response.body).toEqual({
    code: "billing_unavailable",
    message: expect.stringContaining("isn't set up to take subscriptions"),
  });
});

test("the purchase of a deleted lease can fund another", async () => {
  const deletedLease = await createTestLease(server, { today: TODAY });
  const nextLease = await createTestLease(server);
  const { lease, manager } = deletedLease;
  const receipt = formatFakeReceipt({
    purchaseId: "1",
    leaseId: lease.id,
    plan: "club",
    expiresAt: EXPIRES_AT,
  });
  await sendReceipt(deletedLease, "app_store", receipt);
  await fetchBody(manager, "POST", `/leases/${lease.id}/delete`, {
    name: lease.name,
  });

  await sendReceipt(nextLease, "app_store", receipt);

  expect(await fetchLease(nextLease)).toMatchObject({ plan: "club" });
});
