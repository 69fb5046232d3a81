import { sendMutations, sendRequest } from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { openLeaseSocket } from "../fixtures/test-socket";
import { waitUntil } from "../fixtures/wait-until";
import { buildCheckIn, holdLeaseLock } from "./server-actions";

// Longer than any test, so that no heartbeat hides a missed delivery.
const server = setUpTestServer({ heartbeatIntervalMs: 3_600_000 });

/** Starts an instance whose database connections can be terminated without affecting the first instance's. */
async function startDisconnectableInstance() {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set("application_name", "disconnectable");
  const instance = await server.startInstance({
    databaseUrl: databaseUrl.href,
  });
  return {
    url: instance.url,
    async terminateConnections() {
      await server.runSql(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = current_database() and application_name = 'disconnectable'`,
      );
      await waitUntil(
        async () =>
          (await sendRequest(instance, "GET", "/health")).status === 200,
      );
    },
  };
}

test("a connection terminated in mid-transaction is a 503, and the retry is accepted", async () => {
  const { lease, stand, member } = await createTestLease(server);
  const checkIn = buildCheckIn(stand);
  const lock = await holdLeaseLock(server, lease.id);

  const failure = expect(sendMutations(member, [checkIn])).rejects.toThrow(
    "503",
  );
  await server.runSql("select pg_terminate_backend($1)", [
    await lock.waitForBlockedPid(),
  ]);
  await failure;
  await lock.releaseLock();

  expect(await sendMutations(member, [checkIn])).toMatchObject([
    { status: "accepted" },
  ]);
});

test("a write made while an instance is disconnected reaches its sockets once it reconnects", async () => {
  const { lease, stand, member, guest } = await createTestLease(server);
  const { url, terminateConnections } = await startDisconnectableInstance();
  const socket = await openLeaseSocket({ ...guest, url }, lease.id);

  await terminateConnections();
  const { id, version } = await addCheckIn(member, stand);

  expect(await socket.waitForVersion(version)).toMatchObject({
    records: { checkIns: [{ id }] },
  });
});

test("a session revoked while an instance is disconnected receives nothing more from it", async () => {
  const { lease, stand, member, guest } = await createTestLease(server);
  const { url, terminateConnections } = await startDisconnectableInstance();
  const socket = await openLeaseSocket({ ...guest, url }, lease.id);

  await terminateConnections();
  await sendRequest(guest, "POST", "/auth/sign-out");
  await addCheckIn({ ...member, url }, stand);

  expect(await socket.waitForClose()).toMatchObject({
    reason: "unauthenticated",
  });
  expect(socket.events.filter(({ type }) => type === "changes")).toEqual([]);
});
