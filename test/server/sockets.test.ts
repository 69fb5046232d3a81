import { randomUUID } from "node:crypto";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
  sendRequest,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import {
  addMember,
  createInvite,
  createTestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import {
  expectEventsToMatchSnapshot,
  openLeaseSocket,
} from "../fixtures/test-socket";

const server = setUpTestServer();

function buildGateDocument(membersOnly: boolean) {
  return {
    id: randomUUID(),
    kind: "gate",
    title: "County Road Gate",
    body: "4417",
    membersOnly,
  };
}

test("the first frame is a heartbeat with the lease's version", async () => {
  const { lease, member } = await createTestLease(server);
  const { version } = await getSnapshot(member, lease.id);

  const socket = await openLeaseSocket(member, lease.id);

  expect(socket.events).toEqual([{ type: "heartbeat", version }]);
});

test("a check-in reaches another member's socket", async () => {
  const { lease, stand, member, guest } = await createTestLease(server);
  const id = randomUUID();

  const events = await expectEventsToMatchSnapshot(guest, lease.id, () =>
    sendAcceptedMutation(member, lease.id, "checkIn.create", {
      id,
      standId: stand.id,
    }),
  );

  expect(events).toMatchObject([
    {
      type: "changes",
      records: { checkIns: [{ id, userId: member.id, outAt: null }] },
    },
  ]);
});

test("concurrent writes arrive in version order with no gap", async () => {
  const { lease, member, guest } = await createTestLease(server);

  const events = await expectEventsToMatchSnapshot(guest, lease.id, () =>
    Promise.all(
      Array.from({ length: 20 }, () =>
        sendAcceptedMutation(member, lease.id, "message.create", {
          id: randomUUID(),
          channel: "camp",
          text: "Hogs",
        }),
      ),
    ),
  );

  expect(events.slice(1)).toMatchObject(
    events.slice(0, -1).map(({ version }) => ({ sinceVersion: version })),
  );
});

test("a rejected mutation sends no frame", async () => {
  const { lease, manager, member } = await createTestLease(server);

  const events = await expectEventsToMatchSnapshot(
    manager,
    lease.id,
    async () => {
      await sendMutation(member, lease.id, "lease.update", {
        name: "Dale's Place",
      });
      await sendAcceptedMutation(manager, lease.id, "lease.update", {
        name: "Pecan Flat",
      });
    },
  );

  expect(events).toMatchObject([
    { records: { leases: [{ name: "Pecan Flat" }] } },
  ]);
});

test("each socket gets only what its viewer may see of one write", async () => {
  const { lease, manager, member } = await createTestLease(server);
  const { version } = await getSnapshot(member, lease.id);
  const managerSocket = await openLeaseSocket(manager, lease.id);
  const memberSocket = await openLeaseSocket(member, lease.id);

  const invite = await createInvite({ lease, manager });

  expect(await managerSocket.waitForVersion(version + 1)).toHaveProperty(
    "records",
    { invites: [invite] },
  );
  expect(await memberSocket.waitForVersion(version + 1)).toHaveProperty(
    "records",
    {},
  );
});

test("only a check-in's author receives its device id, not others with the same role", async () => {
  const testLease = await createTestLease(server);
  const { lease, stand, member } = testLease;
  const authorSocket = await openLeaseSocket(member, lease.id);
  const otherSocket = await openLeaseSocket(
    await addMember(testLease),
    lease.id,
  );
  const deviceId = randomUUID();

  const { version } = await addCheckIn(member, stand, { deviceId });

  expect(await authorSocket.waitForVersion(version)).toMatchObject({
    records: { checkIns: [{ deviceId }] },
  });
  expect(await otherSocket.waitForVersion(version)).toMatchObject({
    records: { checkIns: [{ deviceId: null }] },
  });
});

test("a document that becomes members-only reaches a guest as a removal", async () => {
  const { lease, manager, guest } = await createTestLease(server);
  const document = buildGateDocument(false);
  await sendAcceptedMutation(manager, lease.id, "document.create", document);

  const events = await expectEventsToMatchSnapshot(guest, lease.id, () =>
    sendAcceptedMutation(manager, lease.id, "document.update", {
      id: document.id,
      membersOnly: true,
    }),
  );

  expect(events).toMatchObject([{ removedIds: { documents: [document.id] } }]);
});

test("the viewer's own role change arrives as a heartbeat", async () => {
  const { lease, manager, member } = await createTestLease(server);
  await sendAcceptedMutation(
    manager,
    lease.id,
    "document.create",
    buildGateDocument(true),
  );

  const events = await expectEventsToMatchSnapshot(member, lease.id, () =>
    sendAcceptedMutation(manager, lease.id, "membership.changeRole", {
      userId: member.id,
      role: "guest",
    }),
  );

  expect(events).toMatchObject([{ type: "heartbeat" }]);
});

test("frames after a demotion are filtered for the new role", async () => {
  const { lease, manager, member } = await createTestLease(server);
  const socket = await openLeaseSocket(member, lease.id);
  await sendAcceptedMutation(manager, lease.id, "membership.changeRole", {
    userId: member.id,
    role: "guest",
  });

  const { version } = await sendAcceptedMutation(
    manager,
    lease.id,
    "document.create",
    buildGateDocument(true),
  );

  expect(await socket.waitForVersion(version)).toEqual({
    type: "changes",
    sinceVersion: version - 1,
    version,
    records: {},
    removedIds: {},
  });
});

test("removing a member closes their socket with no further frame", async () => {
  const { lease, manager, member } = await createTestLease(server);
  const socket = await openLeaseSocket(member, lease.id);

  await sendAcceptedMutation(manager, lease.id, "membership.remove", {
    userId: member.id,
  });

  expect(await socket.waitForClose()).toEqual({
    code: 4403,
    reason: "membership_removed",
  });
  expect(socket.events).toHaveLength(1);
});

test("signing out closes the session's socket", async () => {
  const { lease, member } = await createTestLease(server);
  const socket = await openLeaseSocket(member, lease.id);

  await sendRequest(member, "POST", "/auth/sign-out");

  expect(await socket.waitForClose()).toEqual({
    code: 4401,
    reason: "unauthenticated",
  });
});

test("moving the season's start back brings phones the harvests that it now covers", async () => {
  const { lease, manager, member } = await createTestLease(server, {
    today: "2027-08-10",
  });
  await sendAcceptedMutation(member, lease.id, "harvest.create", {
    id: randomUUID(),
    species: "hog",
    sex: "m",
    date: "2027-07-15",
  });

  const events = await expectEventsToMatchSnapshot(member, lease.id, () =>
    sendAcceptedMutation(manager, lease.id, "lease.update", {
      seasonStart: "2027-07-01",
    }),
  );

  expect(events).toMatchObject([{ type: "heartbeat" }]);
});
