import { randomUUID } from "node:crypto";

import axios from "axios";

import {
  getChanges,
  getSnapshot,
  sendAcceptedMutation,
  sendMutations,
  sendRequest,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { buildMessage } from "./server-actions";

const server = setUpTestServer();

test("a phone that is up to date gets no records", async () => {
  const { lease, member } = await createTestLease(server);
  const { version } = await getSnapshot(member, lease.id);

  expect(await getChanges(member, lease.id, version)).toEqual({
    version,
    isSnapshot: false,
    records: {},
    removedIds: {},
  });
});

test("a catch-up holds exactly the changed record", async () => {
  const { lease, stand, member } = await createTestLease(server, {
    today: "2027-11-01",
  });
  const origin = { clientId: randomUUID(), deviceId: randomUUID() };
  const { id, version } = await addCheckIn(member, stand, origin);

  const { records } = await getChanges(member, lease.id, version - 1);

  expect(records).toEqual({
    checkIns: [
      {
        ...origin,
        id,
        leaseId: lease.id,
        standId: stand.id,
        userId: member.id,
        inAt: "2027-11-01T14:00:00.000Z",
        outAt: null,
        expectedOutAt: null,
        note: "",
        closedBy: null,
      },
    ],
  });
});

test("another hunter's check-in does not identify their phone", async () => {
  const { lease, stand, manager, member } = await createTestLease(server);
  const { version } = await addCheckIn(member, stand);

  const { records } = await getChanges(manager, lease.id, version - 1);

  expect(records.checkIns).toMatchObject([{ clientId: null, deviceId: null }]);
});

test("a deletion arrives as an id only", async () => {
  const { lease, member } = await createTestLease(server);
  const { payload } = buildMessage(lease.id);
  const { version } = await sendAcceptedMutation(
    member,
    lease.id,
    "message.create",
    payload,
  );
  await sendAcceptedMutation(member, lease.id, "message.delete", {
    id: payload.id,
  });

  const { records, removedIds } = await getChanges(member, lease.id, version);

  expect({ records, removedIds }).toEqual({
    records: {},
    removedIds: { messages: [payload.id] },
  });
});

test("a role change gives a snapshot to that member only", async () => {
  const { lease, manager, member, guest } = await createTestLease(server);

  const { version } = await sendAcceptedMutation(
    manager,
    lease.id,
    "membership.changeRole",
    { userId: guest.id, role: "member" },
  );

  expect(await getChanges(guest, lease.id, version - 1)).toMatchObject({
    isSnapshot: true,
  });
  expect(await getChanges(member, lease.id, version - 1)).toMatchObject({
    isSnapshot: false,
  });
});

test("another change to the viewer's membership needs no snapshot", async () => {
  const { lease, member, guest } = await createTestLease(server);

  const { version } = await sendAcceptedMutation(
    member,
    lease.id,
    "membership.setBlocked",
    { userId: guest.id, isBlocked: true },
  );

  expect(await getChanges(member, lease.id, version - 1)).toMatchObject({
    isSnapshot: false,
  });
});

test("a phone ahead of the lease gets a snapshot", async () => {
  const { lease, member } = await createTestLease(server);

  expect(await getChanges(member, lease.id, 9_000_000_000)).toMatchObject({
    isSnapshot: true,
  });
});

test("a phone 1,001 versions behind gets a snapshot", async () => {
  const { lease, member } = await createTestLease(server);
  const { version } = await getSnapshot(member, lease.id);
  await server.runSql("update leases set latest_version = $2 where id = $1", [
    lease.id,
    version + 1001,
  ]);

  expect(await getChanges(member, lease.id, version)).toMatchObject({
    isSnapshot: true,
  });
});

test.each(["-1", "1.5", "latest"])(
  "sinceVersion=%s is a 400",
  async (sinceVersion) => {
    const { lease, member } = await createTestLease(server);

    const response = await sendRequest(
      member,
      "GET",
      `/leases/${lease.id}/changes?sinceVersion=${sinceVersion}`,
    );

    expect(response).toMatchObject({
      status: 400,
      body: { message: '"sinceVersion" is missing or not valid.' },
    });
  },
);

test("only a large response is compressed", async () => {
  const { lease, member } = await createTestLease(server);
  await sendMutations(member, [buildMessage(lease.id, "x".repeat(4000))]);
  const { version } = await getSnapshot(member, lease.id);

  async function getEncoding(sinceVersion: number) {
    const { headers } = await axios.get(
      `${server.url}/leases/${lease.id}/changes`,
      {
        params: { sinceVersion },
        headers: {
          Authorization: `Bearer ${member.token}`,
          "Accept-Encoding": "gzip",
        },
        decompress: false,
        proxy: false,
      },
    );
    return headers["content-encoding"];
  }

  expect(await getEncoding(version - 1)).toBe("gzip");
  expect(await getEncoding(version)).toBeUndefined();
});
