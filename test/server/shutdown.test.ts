import { pino } from "pino";

import { connectDatabase } from "@server/db/database";

import { sendMutations, sendRequest } from "../fixtures/test-api";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { openLeaseSocket } from "../fixtures/test-socket";
import { waitUntil } from "../fixtures/wait-until";
import { buildCheckIn, holdLeaseLock } from "./server-actions";

const server = setUpTestServer();

test("a check-in in progress is answered before the server closes", async () => {
  const { lease, stand, member } = await createTestLease(server);
  const { url, close } = await server.startInstance();
  const lock = await holdLeaseLock(server, lease.id);
  const pendingResults = sendMutations({ ...member, url }, [
    buildCheckIn(stand),
  ]);
  await lock.waitForBlockedPid();

  await Promise.all([close(), lock.releaseLock()]);

  expect(await pendingResults).toMatchObject([{ status: "accepted" }]);
});

test("sockets are closed as going away", async () => {
  const { lease, member } = await createTestLease(server);
  const { url, close } = await server.startInstance();
  const socket = await openLeaseSocket({ ...member, url }, lease.id);

  await close();

  expect(await socket.waitForClose()).toMatchObject({ code: 1001 });
});

test("no database connection stays open", async () => {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set("application_name", "closed");
  const instance = await server.startInstance({
    databaseUrl: databaseUrl.href,
  });
  await sendRequest(instance, "GET", "/health");
  function listConnections() {
    return server.runSql(
      "select pid from pg_stat_activity where datname = current_database() and application_name = 'closed'",
    );
  }
  expect(await listConnections()).not.toEqual([]);

  await instance.close();

  await waitUntil(async () => (await listConnections()).length === 0);
});

test("a connection that the database ends while the pool closes is not logged as lost", async () => {
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const pool = connectDatabase(server.databaseUrl, logger).$client;
  const removal = new Promise((resolve) => pool.once("remove", resolve));
  await pool.query("set idle_session_timeout = '200ms'");
  // Blocking the event loop leaves the database's error unread until the pool is closing.
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 400);

  await Promise.all([pool.end(), removal]);

  expect(logLines).toEqual([]);
});
