import { randomUUID } from "node:crypto";

import { sendMutations } from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { addMember, createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { expectEventsToMatchSnapshot } from "../fixtures/test-socket";
import {
  buildCheckIn,
  holdLeaseLock,
  holdRowLock,
  listItems,
} from "./server-actions";

const EARLIER_TIME = "2027-11-01T11:00:00.000Z";
const NOW = "2027-11-01T15:00:00.000Z";

const server = setUpTestServer();

beforeEach(() => server.setNow(NOW));

async function createHunterWithTwoLeases() {
  const first = await createTestLease(server);
  const second = await createTestLease(server);
  const hunter = await addMember(second, { user: first.member });
  return { hunter, firstStand: first.stand, secondStand: second.stand };
}

function listOpenCheckIns(userId: string) {
  return server.runSql(
    "select id from check_ins where user_id = $1 and out_at is null",
    [userId],
  );
}

test("a check-in closes the open one in another lease, and that lease sees it live", async () => {
  const { hunter, firstStand, secondStand } = await createHunterWithTwoLeases();
  const { id } = await addCheckIn(hunter, firstStand, {
    createdAt: EARLIER_TIME,
  });

  const events = await expectEventsToMatchSnapshot(
    hunter,
    firstStand.leaseId,
    () => addCheckIn(hunter, secondStand),
  );

  expect(events).toMatchObject([
    { records: { checkIns: [{ id, outAt: NOW, closedBy: hunter.id }] } },
  ]);
});

test("a check-in that arrives with its check-out still closes the other lease's", async () => {
  const { hunter, firstStand, secondStand } = await createHunterWithTwoLeases();
  await addCheckIn(hunter, firstStand, { createdAt: EARLIER_TIME });
  const checkIn = buildCheckIn(secondStand);

  await sendMutations(hunter, [
    checkIn,
    {
      leaseId: checkIn.leaseId,
      type: "checkIn.close",
      payload: { id: checkIn.payload.id },
    },
  ]);

  expect(await listOpenCheckIns(hunter.id)).toEqual([]);
});

test("an older check-in from another phone is stored already closed", async () => {
  const { hunter, firstStand, secondStand } = await createHunterWithTwoLeases();
  const { id } = await addCheckIn(hunter, firstStand);

  await addCheckIn(hunter, secondStand, {
    createdAt: EARLIER_TIME,
    deviceId: randomUUID(),
  });

  expect(
    await listItems(hunter, secondStand.leaseId, "check-ins"),
  ).toMatchObject([{ outAt: NOW }]);
  expect(await listOpenCheckIns(hunter.id)).toEqual([{ id }]);
});

test("a tie goes to the later arrival", async () => {
  const { hunter, firstStand, secondStand } = await createHunterWithTwoLeases();
  const lastCheckIn = buildCheckIn(firstStand);

  await sendMutations(hunter, [
    buildCheckIn(firstStand),
    buildCheckIn(secondStand),
    lastCheckIn,
  ]);

  expect(await listOpenCheckIns(hunter.id)).toEqual([
    { id: lastCheckIn.payload.id },
  ]);
});

test("concurrent check-ins to two leases leave exactly one open", async () => {
  const { hunter, firstStand, secondStand } = await createHunterWithTwoLeases();

  for (let roundIndex = 0; roundIndex < 20; roundIndex += 1) {
    await Promise.all(
      [firstStand, secondStand].map((stand) =>
        addCheckIn(hunter, stand, { deviceId: randomUUID() }),
      ),
    );

    expect(await listOpenCheckIns(hunter.id)).toHaveLength(1);
  }
});

test("check-ins to two leases whose transactions overlap leave exactly one open", async () => {
  const { hunter, firstStand, secondStand } = await createHunterWithTwoLeases();
  const stands = [firstStand, secondStand];
  // The foreign key check stops a check-in after its reads and before its commit.
  const lock = await holdRowLock(
    server,
    "select 1 from stands where id = any($1) for update",
    [stands.map(({ id }) => id)],
  );
  const pendingCheckIns = stands.map((stand) =>
    addCheckIn(hunter, stand, { deviceId: randomUUID() }),
  );
  await lock.waitForBlockedCount(2);

  await Promise.all([lock.releaseLock(), ...pendingCheckIns]);

  expect(await listOpenCheckIns(hunter.id)).toHaveLength(1);
});

test("a replay closes the other lease's check-in when the first request failed after its commit", async () => {
  const { hunter, firstStand, secondStand } = await createHunterWithTwoLeases();
  await addCheckIn(hunter, firstStand, { createdAt: EARLIER_TIME });
  const checkIn = buildCheckIn(secondStand);
  const lock = await holdLeaseLock(server, firstStand.leaseId);
  const failure = expect(sendMutations(hunter, [checkIn])).rejects.toThrow(
    "503",
  );
  await server.runSql("select pg_terminate_backend($1)", [
    await lock.waitForBlockedPid(),
  ]);
  await failure;
  await lock.releaseLock();
  expect(await listOpenCheckIns(hunter.id)).toHaveLength(2);

  await sendMutations(hunter, [checkIn]);

  expect(await listOpenCheckIns(hunter.id)).toEqual([
    { id: checkIn.payload.id },
  ]);
});
