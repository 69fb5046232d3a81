import { randomUUID } from "node:crypto";

import { addDays } from "date-fns/addDays";

import { createServices } from "@/services/create-services";

import { createStorageFault } from "../../fixtures/phone/fake-storage";
import { createNetworkError } from "../../fixtures/phone/test-network";
import { getSnapshot, sendAcceptedMutation } from "../../fixtures/test-api";
import { fetchCheckIns } from "../../fixtures/test-check-ins";
import {
  waitUntilQueueIsEmpty,
  type TestPhone,
} from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitUntil } from "../../fixtures/wait-until";
import {
  createLeaseWithPhone,
  getOwnCheckIn,
  getQueue,
  listSyncRequests,
  queueCheckIn,
  queueMutation,
  signInUser,
} from "./phone-actions";

const server = setUpTestServer();

function dropResponses(phone: TestPhone) {
  phone.network.interceptRequests(async (_request, sendRequest) => {
    await sendRequest();
    throw createNetworkError();
  });
}

test("a check-in is on disk before the view shows it", async () => {
  const { phone, stand } = await createLeaseWithPhone(server);
  const contentsAtEachUpdate: string[] = [];
  phone
    .getUserServices()
    .leaseViewStore.subscribe(() =>
      contentsAtEachUpdate.push(phone.storage.dumpContents()),
    );

  const id = await queueCheckIn(phone, stand);

  expect(contentsAtEachUpdate[0]).toContain(id);
});

test("a check-in that cannot be stored is refused and not shown", async () => {
  const { phone, lease, stand } = await createLeaseWithPhone(server);
  phone.storage.onWrite = createStorageFault(/queue$/);

  const result = await phone
    .getUserServices()
    .enqueueMutation(lease.id, "checkIn.create", {
      id: randomUUID(),
      standId: stand.id,
    });

  expect(result).toMatchObject({ status: "rejected", code: "storage_failed" });
  expect(getOwnCheckIn(phone)).toBeNull();
});

test("a queued check-in is still pending after a restart", async () => {
  const { phone, stand } = await createLeaseWithPhone(server);
  phone.network.setOffline(true);
  const id = await queueCheckIn(phone, stand);

  await phone.restartApp();

  expect(getOwnCheckIn(phone)).toMatchObject({
    checkIn: { id },
    isPending: true,
  });
});

test("a check-in queued before a restart is applied once when the network returns", async () => {
  const { phone, lease, stand, manager } = await createLeaseWithPhone(server);
  phone.network.setOffline(true);
  const id = await queueCheckIn(phone, stand);
  await phone.restartApp();

  phone.network.setOffline(false);
  await waitUntilQueueIsEmpty(phone);

  expect(await fetchCheckIns(manager, lease.id)).toMatchObject([
    { id, outAt: null },
  ]);
});

test("a check-in whose response is lost is applied once and not rejected", async () => {
  const { phone, lease, stand, manager } = await createLeaseWithPhone(server);
  dropResponses(phone);
  const id = await queueCheckIn(phone, stand);
  await phone.getUserServices().flushQueue();

  phone.network.interceptRequests(null);
  await waitUntilQueueIsEmpty(phone);

  expect(await fetchCheckIns(manager, lease.id)).toMatchObject([
    { id, outAt: null },
  ]);
  expect(getQueue(phone).rejections).toEqual([]);
});

test("a resent update does not overwrite a later change", async () => {
  const { phone, lease, manager } = await createLeaseWithPhone(
    server,
    "manager",
  );
  dropResponses(phone);
  await queueMutation(phone, lease.id, "lease.update", { name: "First" });
  await phone.getUserServices().flushQueue();
  await sendAcceptedMutation(manager, lease.id, "lease.update", {
    name: "Second",
  });

  phone.network.interceptRequests(null);
  await phone.getUserServices().flushQueue();

  expect((await getSnapshot(manager, lease.id)).records.leases).toMatchObject([
    { name: "Second" },
  ]);
});

test("a check-in whose acceptance cannot be stored is sent again and applied once", async () => {
  const { phone, lease, stand, manager } = await createLeaseWithPhone(server);
  const id = await queueCheckIn(phone, stand);
  phone.storage.onWrite = createStorageFault(/queue$/);
  await phone.getUserServices().flushQueue();

  phone.storage.onWrite = () => {};
  await waitUntilQueueIsEmpty(phone);

  expect(await fetchCheckIns(manager, lease.id)).toMatchObject([
    { id, outAt: null },
  ]);
  expect(getQueue(phone).rejections).toEqual([]);
});

test("a check-in queued with an expired token is applied once after the next sign-in", async () => {
  const { phone, lease, stand, member } = await createLeaseWithPhone(server);
  server.setNow(addDays(server.getNow(), 401));
  const id = await queueCheckIn(phone, stand);
  await waitUntil(() => phone.services.sessionStore.getState().token === null);

  await signInUser(phone, member);
  await waitUntilQueueIsEmpty(phone);

  expect(phone.getView(lease.id)?.records.checkIns).toMatchObject([
    { id, outAt: null },
  ]);
});

test("a check-in is in every view from queueing to confirmation", async () => {
  const { phone, stand } = await createLeaseWithPhone(server);
  const shownIds = new Set<string | undefined>();
  phone
    .getUserServices()
    .leaseViewStore.subscribe(() =>
      shownIds.add(getOwnCheckIn(phone)?.checkIn.id),
    );

  const id = await queueCheckIn(phone, stand);
  await waitUntilQueueIsEmpty(phone);

  expect([...shownIds]).toEqual([id]);
});

test("an accepted check-in stays queued until the cache that holds it is on disk", async () => {
  const { phone, stand } = await createLeaseWithPhone(server);
  phone.storage.onWrite = createStorageFault(/cache/);
  const id = await queueCheckIn(phone, stand);
  await phone.getUserServices().flushQueue();
  await phone.getUserServices().syncNow();

  await phone.restartApp();

  expect(getOwnCheckIn(phone)).toMatchObject({
    checkIn: { id },
    isPending: false,
  });
});

test("the background task sends the queue of an app that is not open", async () => {
  const { phone, lease, stand, manager } = await createLeaseWithPhone(server);
  phone.network.setOffline(true);
  const id = await queueCheckIn(phone, stand);
  phone.stopApp();
  phone.network.setOffline(false);
  phone.lifecycle.setForeground(false);
  phone.services = createServices(phone.adapters);

  await phone.services.syncInBackground();

  expect(await fetchCheckIns(manager, lease.id)).toMatchObject([{ id }]);
});

test("the background task and the open app send a check-in once between them", async () => {
  const { phone, stand } = await createLeaseWithPhone(server);

  await queueCheckIn(phone, stand);
  await phone.services.syncInBackground();
  await waitUntilQueueIsEmpty(phone);

  expect(listSyncRequests(phone)).toHaveLength(1);
});
