import { createTemporaryDatabase } from "../../dev/database";
import {
  sendAcceptedMutation,
  sendMutations,
  sendRequest,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import {
  expectEventsToMatchSnapshot,
  openLeaseSocket,
} from "../fixtures/test-socket";
import { waitUntil } from "../fixtures/wait-until";
import { buildMessage } from "./server-actions";

// Longer than any test, so that only a notification can deliver a change.
const server = setUpTestServer({ heartbeatIntervalMs: 3_600_000 });

test("instances that start together on an empty database all serve", async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  try {
    const instances = await Promise.all(
      [1, 2, 3].map(() => server.startInstance({ databaseUrl })),
    );
    const responses = await Promise.all(
      instances.map((instance) => sendRequest(instance, "GET", "/health")),
    );
    await Promise.all(instances.map((instance) => instance.close()));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  } finally {
    await dropDatabase();
  }
});

describe("a socket on a second instance", () => {
  let url: string;
  beforeAll(async () => {
    ({ url } = await server.startInstance());
  });

  test("receives a check-in made on the first", async () => {
    const { lease, stand, member, guest } = await createTestLease(server);
    const socket = await openLeaseSocket({ ...guest, url }, lease.id);

    const { id, version } = await addCheckIn(member, stand);

    expect(await socket.waitForVersion(version)).toMatchObject({
      records: { checkIns: [{ id }] },
    });
  });

  test("receives concurrent writes to both in version order with no gap", async () => {
    const { lease, member, guest } = await createTestLease(server);
    const writers = Array.from({ length: 10 }, () => [
      member,
      { ...member, url },
    ]).flat();

    const events = await expectEventsToMatchSnapshot(
      { ...guest, url },
      lease.id,
      () =>
        Promise.all(
          writers.map((writer) =>
            sendMutations(writer, [buildMessage(lease.id)]),
          ),
        ),
    );

    expect(events.slice(1)).toMatchObject(
      events.slice(0, -1).map(({ version }) => ({ sinceVersion: version })),
    );
  });

  test("receives nothing after its member is removed on the first", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    const socket = await openLeaseSocket({ ...member, url }, lease.id);

    await sendAcceptedMutation(manager, lease.id, "membership.remove", {
      userId: member.id,
    });
    await addCheckIn({ ...manager, url }, stand);

    expect(await socket.waitForClose()).toMatchObject({
      reason: "membership_removed",
    });
    expect(socket.events).toHaveLength(1);
  });

  test("receives nothing after its session signs out on the first", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    const socket = await openLeaseSocket({ ...member, url }, lease.id);

    await sendRequest(member, "POST", "/auth/sign-out");
    await addCheckIn({ ...manager, url }, stand);

    expect(await socket.waitForClose()).toMatchObject({
      reason: "unauthenticated",
    });
    expect(socket.events).toHaveLength(1);
  });
});

describe("with no notification, the next heartbeat", () => {
  let url: string;
  beforeAll(async () => {
    ({ url } = await server.startInstance({ heartbeatIntervalMs: 100 }));
  });

  test("repeats the version of an unchanged lease", async () => {
    const { lease, member } = await createTestLease(server);

    const { events } = await openLeaseSocket({ ...member, url }, lease.id);

    expect(await waitUntil(() => events[5])).toEqual(events[0]);
  });

  test("delivers a change", async () => {
    const { lease, member } = await createTestLease(server);
    const socket = await openLeaseSocket({ ...member, url }, lease.id);

    await server.runSql(
      "update leases set name = 'Dry Fork', version = 50, latest_version = 50 where id = $1",
      [lease.id],
    );

    expect(await socket.waitForVersion(50)).toMatchObject({
      records: { leases: [{ name: "Dry Fork" }] },
    });
  });

  test("closes the socket of a deleted session", async () => {
    const { lease, member } = await createTestLease(server);
    const socket = await openLeaseSocket({ ...member, url }, lease.id);

    await server.runSql("delete from sessions where user_id = $1", [member.id]);

    expect(await socket.waitForClose()).toMatchObject({
      reason: "unauthenticated",
    });
  });

  test("closes a socket that is ahead of a restored database", async () => {
    const { lease, member } = await createTestLease(server);
    const socket = await openLeaseSocket({ ...member, url }, lease.id);

    await server.runSql(
      "update leases set latest_version = latest_version - 1 where id = $1",
      [lease.id],
    );

    expect(await socket.waitForClose()).toMatchObject({ reason: "" });
  });
});
