import { createStorageFault } from "../../fixtures/phone/fake-storage";
import { fetchCheckIns } from "../../fixtures/test-check-ins";
import { addMember, createTestLease } from "../../fixtures/test-lease";
import {
  waitUntilQueueIsEmpty,
  type TestPhone,
} from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";
import { waitUntil } from "../../fixtures/wait-until";
import {
  createLeaseWithPhone,
  queueCheckIn,
  queueMutation,
  removeMember,
} from "./phone-actions";

const server = setUpTestServer();

function expectLeasePurged(phone: TestPhone, leaseId: string) {
  return waitForAssertion(async () => {
    expect(phone.storage.dumpContents()).not.toMatch(
      new RegExp(`${leaseId}|Cedar Creek|Creek Bottom|Ray Buckner`),
    );
    expect(phone.getView(leaseId)).toBeUndefined();
  });
}

test("a 403 on catch-up leaves nothing of the lease in storage", async () => {
  const { phone, ...testLease } = await createLeaseWithPhone(server);
  const { lease, property } = testLease;
  await phone.getUserServices().preferencesStore.updateState(() => ({
    [lease.id]: { selectedPropertyId: property.id },
  }));
  await removeMember(testLease);

  await phone.getUserServices().syncNow();

  await expectLeasePurged(phone, lease.id);
});

test("a membership_removed rejection leaves nothing of the lease in storage", async () => {
  const { phone, ...testLease } = await createLeaseWithPhone(server);
  await removeMember(testLease);

  await queueCheckIn(phone, testLease.stand);

  await expectLeasePurged(phone, testLease.lease.id);
});

test("a socket that a removal closes leads to the purge", async () => {
  const { phone, socket, ...testLease } = await createLeaseWithPhone(server);
  await removeMember(testLease);

  socket.getLastConnection().closeFromServer();

  await expectLeasePurged(phone, testLease.lease.id);
});

test("leaving a lease purges it", async () => {
  const { phone, lease, member } = await createLeaseWithPhone(server);

  await queueMutation(phone, lease.id, "membership.remove", {
    userId: member.id,
  });

  await expectLeasePurged(phone, lease.id);
});

test("a purge cancels the reminders", async () => {
  const { phone, ...testLease } = await createLeaseWithPhone(server);
  await queueCheckIn(phone, testLease.stand);
  await waitUntil(() => phone.notifications.listScheduled().length > 0);
  await removeMember(testLease);

  await phone.getUserServices().syncNow();

  await waitForAssertion(() =>
    expect(phone.notifications.listScheduled()).toEqual([]),
  );
});

test.each(["cache", "queue", "leases", "account"])(
  "a purge interrupted at the %s key finishes at the next launch",
  async (keyName) => {
    const { phone, ...testLease } = await createLeaseWithPhone(server);
    await removeMember(testLease);
    await queueCheckIn(phone, testLease.stand);
    phone.storage.onWrite = createStorageFault(new RegExp(`/${keyName}`));
    await phone.getUserServices().syncNow();
    // Waits for any account write that the purge started.
    await phone.services.updateAccount({});

    phone.storage.onWrite = () => {};
    await phone.restartApp();
    await phone.getUserServices().syncNow();

    await expectLeasePurged(phone, testLease.lease.id);
  },
);

test("a purge keeps the check-in that is queued for another lease", async () => {
  const { phone, ...testLease } = await createLeaseWithPhone(server);
  const other = await createTestLease(server);
  await addMember(other, { user: testLease.member });
  await phone.getUserServices().refreshLeases();
  await phone.getUserServices().syncNow();
  phone.network.setOffline(true);
  await queueCheckIn(phone, testLease.stand);
  const id = await queueCheckIn(phone, other.stand);
  await removeMember(testLease);

  phone.network.setOffline(false);
  await waitUntilQueueIsEmpty(phone);

  expect(await fetchCheckIns(other.manager, other.lease.id)).toMatchObject([
    { id, outAt: null },
  ]);
});
