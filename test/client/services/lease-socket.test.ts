import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { addCheckIn } from "../../fixtures/test-check-ins";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitUntil } from "../../fixtures/wait-until";
import { createLivePhone } from "./live-phone";
import {
  createLeaseWithPhone,
  listSyncRequests,
  queueCheckIn,
} from "./phone-actions";

const server = setUpTestServer();

test("the phone is not live before the first frame", async () => {
  const { phone } = await createLeaseWithPhone(server);

  expect(phone.getUserServices().isLiveStore.getState()).toBe(false);
});

test("a socket with no first frame is closed after 15 s", async () => {
  const { phone, socket } = await createLeaseWithPhone(server);

  phone.clock.advanceBy(15_000);

  expect(socket.connections).toMatchObject([{ isOpen: false }]);
});

test("each heartbeat keeps the phone live for 45 s more", async () => {
  const { phone, connection, version, isLive } = await createLivePhone(server);

  phone.clock.advanceBy(44_000);
  connection.sendEvent({ type: "heartbeat", version });
  phone.clock.advanceBy(44_000);

  expect(isLive()).toBe(true);
});

test("45 s of silence ends the live state and replaces the socket", async () => {
  const { phone, socket, isLive } = await createLivePhone(server);

  phone.clock.advanceBy(45_000);
  phone.clock.advanceBy(500);

  expect(isLive()).toBe(false);
  expect(socket.connections).toMatchObject([
    { isOpen: false },
    { isOpen: true },
  ]);
});

test("a frame from a replaced socket is ignored", async () => {
  const { phone, connection, version, isLive } = await createLivePhone(server);
  phone.clock.advanceBy(45_000);

  connection.sendEvent({ type: "heartbeat", version });

  expect(isLive()).toBe(false);
});

test("a reconnect brings what was written while disconnected", async () => {
  const { phone, socket, connection, guest, stand, isLive, listCheckIns } =
    await createLivePhone(server);
  connection.closeFromServer();
  phone.clock.advanceBy(500);
  await phone.getUserServices().syncNow();
  const { id, version } = await addCheckIn(guest, stand);

  socket.getLastConnection().sendEvent({ type: "heartbeat", version });
  await waitUntil(isLive);

  expect(listCheckIns()).toMatchObject([{ id }]);
});

test("reconnects are at most 8 s apart", async () => {
  const { phone, socket } = await createLivePhone(server);

  for (let failureIndex = 0; failureIndex < 10; failureIndex += 1) {
    socket.getLastConnection().closeFromServer();
    phone.clock.advanceBy(8000);
  }

  expect(socket.connections).toHaveLength(11);
});

test("a socket's first frame sends the queue without the backoff delay", async () => {
  const { phone, socket, stand } = await createLeaseWithPhone(server);
  phone.network.setOffline(true);
  await queueCheckIn(phone, stand);
  await phone.getUserServices().flushQueue();
  const attemptCount = listSyncRequests(phone).length;

  socket.getLastConnection().sendEvent({ type: "heartbeat", version: 1 });
  await yieldToEventLoop();

  expect(listSyncRequests(phone).length).toBeGreaterThan(attemptCount);
});

test("the socket is closed in the background and reopened in the foreground", async () => {
  const { phone, socket } = await createLivePhone(server);

  phone.lifecycle.setForeground(false);
  phone.lifecycle.setForeground(true);

  expect(socket.connections).toMatchObject([
    { isOpen: false },
    { isOpen: true },
  ]);
});
