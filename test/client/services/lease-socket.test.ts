import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import type { LeaseEvent } from "@shared/api/sync";

import {
  getChanges,
  getSnapshot,
  sendAcceptedMutation,
} from "../../fixtures/test-api";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitUntil } from "../../fixtures/wait-until";
import {
  createLeaseWithPhone,
  holdNextResponse,
  listSyncRequests,
  queueCheckIn,
  sendCheckIn,
} from "./phone-actions";

const server = setUpTestServer();

/** Returns a phone that has received its first heartbeat, at `version`. */
async function createLivePhone() {
  const context = await createLeaseWithPhone(server);
  const { phone, socket, lease, member } = context;
  const { version } = await getSnapshot(member, lease.id);
  const connection = socket.getLastConnection();
  connection.sendEvent({ type: "heartbeat", version });
  return {
    ...context,
    connection,
    version,
    isLive: phone.getUserServices().isLiveStore.getState,
    listCheckIns: () => phone.getView(lease.id)?.records.checkIns ?? [],
    /** Builds the frame for everything that changed after `sinceVersion`. */
    async buildChangesEvent(sinceVersion: number): Promise<LeaseEvent> {
      return {
        type: "changes",
        sinceVersion,
        ...(await getChanges(member, lease.id, sinceVersion)),
      };
    },
  };
}

describe("frames", () => {
  test("the next version is applied with no request", async () => {
    const {
      phone,
      connection,
      guest,
      stand,
      version,
      buildChangesEvent,
      listCheckIns,
    } = await createLivePhone();
    const { id } = await sendCheckIn(guest, stand);

    connection.sendEvent(await buildChangesEvent(version));
    await yieldToEventLoop();

    expect(listCheckIns()).toMatchObject([{ id }]);
    expect(phone.network.requests).toEqual([]);
  });

  test("a frame that overlaps the cached version is applied with no request", async () => {
    const {
      phone,
      connection,
      manager,
      guest,
      stand,
      version,
      buildChangesEvent,
      listCheckIns,
    } = await createLivePhone();
    await sendCheckIn(guest, stand);
    connection.sendEvent(await buildChangesEvent(version));
    await sendCheckIn(manager, stand);

    connection.sendEvent(await buildChangesEvent(version));
    await yieldToEventLoop();

    expect(listCheckIns()).toHaveLength(2);
    expect(phone.network.requests).toEqual([]);
  });

  test("a duplicate does not reopen a closed check-in", async () => {
    const {
      phone,
      connection,
      lease,
      guest,
      stand,
      version,
      buildChangesEvent,
      listCheckIns,
    } = await createLivePhone();
    const { id } = await sendCheckIn(guest, stand);
    const checkInEvent = await buildChangesEvent(version);
    await sendAcceptedMutation(guest, lease.id, "checkIn.close", { id });
    connection.sendEvent(checkInEvent);
    connection.sendEvent(await buildChangesEvent(checkInEvent.version));

    connection.sendEvent(checkInEvent);
    await yieldToEventLoop();

    expect(listCheckIns()).toMatchObject([{ id, closedBy: guest.id }]);
    expect(phone.network.requests).toEqual([]);
  });

  test("after a gap the phone is not live until a catch-up fills it", async () => {
    const {
      connection,
      manager,
      guest,
      stand,
      buildChangesEvent,
      isLive,
      listCheckIns,
    } = await createLivePhone();
    const missed = await sendCheckIn(guest, stand);
    await sendCheckIn(manager, stand);

    connection.sendEvent(await buildChangesEvent(missed.version));

    expect(isLive()).toBe(false);
    await waitUntil(isLive);
    expect(listCheckIns()).toHaveLength(2);
  });

  test("a heartbeat ahead of the cache starts a catch-up", async () => {
    const { connection, guest, stand, isLive, listCheckIns } =
      await createLivePhone();
    const { id, version } = await sendCheckIn(guest, stand);

    connection.sendEvent({ type: "heartbeat", version });
    await waitUntil(isLive);

    expect(listCheckIns()).toMatchObject([{ id }]);
  });

  test("a response older than the cached version is ignored", async () => {
    const {
      phone,
      connection,
      lease,
      guest,
      stand,
      version,
      buildChangesEvent,
      listCheckIns,
    } = await createLivePhone();
    const { id } = await sendCheckIn(guest, stand);
    const { waitForResponse, releaseResponse } = holdNextResponse(
      phone,
      "/changes",
    );
    const pendingSync = phone.getUserServices().syncNow();
    await waitForResponse();
    await sendAcceptedMutation(guest, lease.id, "checkIn.close", { id });
    connection.sendEvent(await buildChangesEvent(version));

    releaseResponse();
    await pendingSync;

    expect(listCheckIns()).toMatchObject([{ id, closedBy: guest.id }]);
  });

  test("a heartbeat behind the cache, as after a database restore, brings a snapshot", async () => {
    const { phone, connection, lease, stand, version } =
      await createLivePhone();
    const records = { stands: [{ ...stand, name: "Not in the backup" }] };
    connection.sendEvent({
      type: "changes",
      sinceVersion: version,
      version: version + 1,
      records,
      removedIds: {},
    });

    connection.sendEvent({ type: "heartbeat", version });

    await waitUntil(
      () => phone.getView(lease.id)?.records.stands[0]?.name === stand.name,
    );
  });
});

describe("connection", () => {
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
    const { phone, connection, version, isLive } = await createLivePhone();

    phone.clock.advanceBy(44_000);
    connection.sendEvent({ type: "heartbeat", version });
    phone.clock.advanceBy(44_000);

    expect(isLive()).toBe(true);
  });

  test("45 s of silence ends the live state and replaces the socket", async () => {
    const { phone, socket, isLive } = await createLivePhone();

    phone.clock.advanceBy(45_000);
    phone.clock.advanceBy(500);

    expect(isLive()).toBe(false);
    expect(socket.connections).toMatchObject([
      { isOpen: false },
      { isOpen: true },
    ]);
  });

  test("a frame from a replaced socket is ignored", async () => {
    const { phone, connection, version, isLive } = await createLivePhone();
    phone.clock.advanceBy(45_000);

    connection.sendEvent({ type: "heartbeat", version });

    expect(isLive()).toBe(false);
  });

  test("a reconnect brings what was written while disconnected", async () => {
    const { phone, socket, connection, guest, stand, isLive, listCheckIns } =
      await createLivePhone();
    connection.closeFromServer();
    phone.clock.advanceBy(500);
    await phone.getUserServices().syncNow();
    const { id, version } = await sendCheckIn(guest, stand);

    socket.getLastConnection().sendEvent({ type: "heartbeat", version });
    await waitUntil(isLive);

    expect(listCheckIns()).toMatchObject([{ id }]);
  });

  test("reconnects are at most 8 s apart", async () => {
    const { phone, socket } = await createLivePhone();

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
    const { phone, socket } = await createLivePhone();

    phone.lifecycle.setForeground(false);
    phone.lifecycle.setForeground(true);

    expect(socket.connections).toMatchObject([
      { isOpen: false },
      { isOpen: true },
    ]);
  });
});
