import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { sendAcceptedMutation } from "../../fixtures/test-api";
import { addCheckIn } from "../../fixtures/test-check-ins";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";
import { waitUntil } from "../../fixtures/wait-until";
import { createLivePhone } from "./live-phone";
import { holdNextResponse } from "./phone-actions";

const server = setUpTestServer();

test("the next version is applied with no request", async () => {
  const {
    phone,
    connection,
    guest,
    stand,
    version,
    buildChangesEvent,
    listCheckIns,
  } = await createLivePhone(server);
  const { id } = await addCheckIn(guest, stand);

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
  } = await createLivePhone(server);
  await addCheckIn(guest, stand);
  connection.sendEvent(await buildChangesEvent(version));
  await addCheckIn(manager, stand);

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
  } = await createLivePhone(server);
  const { id } = await addCheckIn(guest, stand);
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
  } = await createLivePhone(server);
  const missed = await addCheckIn(guest, stand);
  await addCheckIn(manager, stand);

  connection.sendEvent(await buildChangesEvent(missed.version));

  expect(isLive()).toBe(false);
  await waitUntil(isLive);
  expect(listCheckIns()).toHaveLength(2);
});

test("a heartbeat ahead of the cache starts a catch-up", async () => {
  const { connection, guest, stand, isLive, listCheckIns } =
    await createLivePhone(server);
  const { id, version } = await addCheckIn(guest, stand);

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
  } = await createLivePhone(server);
  const { id } = await addCheckIn(guest, stand);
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
    await createLivePhone(server);
  const records = { stands: [{ ...stand, name: "Not in the backup" }] };
  connection.sendEvent({
    type: "changes",
    sinceVersion: version,
    version: version + 1,
    records,
    removedIds: {},
  });

  connection.sendEvent({ type: "heartbeat", version });

  await waitForAssertion(() =>
    expect(phone.getView(lease.id)?.records.stands).toMatchObject([
      { name: stand.name },
    ]),
  );
});
