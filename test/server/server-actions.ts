import { randomUUID } from "node:crypto";

import { fetchBody, type TestUser } from "../fixtures/test-api";
import type { TestServer } from "../fixtures/test-server";
import { waitUntil } from "../fixtures/wait-until";

interface StandReference {
  id: string;
  leaseId: string;
}

export function buildCheckIn(stand: StandReference) {
  return {
    clientId: randomUUID(),
    leaseId: stand.leaseId,
    type: "checkIn.create",
    payload: { id: randomUUID(), standId: stand.id },
  };
}

export function buildMessage(
  leaseId: string,
  text = "Hogs at the tank",
  channel = "camp",
) {
  return {
    clientId: randomUUID(),
    leaseId,
    type: "message.create",
    payload: { id: randomUUID(), channel, text },
  };
}

/** Returns the first page of a resource, newest first. */
export async function listItems(
  user: TestUser,
  leaseId: string,
  resource: string,
) {
  const { items } = await fetchBody(
    user,
    "GET",
    `/leases/${leaseId}/${resource}`,
  );
  return items;
}

/** Runs `statement` in a transaction that keeps its row locks until `releaseLock` commits it. */
export async function holdRowLock(
  server: TestServer,
  statement: string,
  values: unknown[],
) {
  const client = await server.database.$client.connect();
  await client.query("begin");
  await client.query(statement, values);

  function listBlockedBackends() {
    return server.runSql(
      "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  }

  return {
    waitForBlockedPid: () =>
      waitUntil(async () => (await listBlockedBackends())[0]?.pid),
    waitForBlockedCount: (count: number) =>
      waitUntil(async () => (await listBlockedBackends()).length === count),
    async releaseLock() {
      await client.query("commit");
      client.release();
    },
  };
}

/** Holds the lease's row lock, so that the next write stops inside its transaction. */
export function holdLeaseLock(server: TestServer, leaseId: string) {
  return holdRowLock(
    server,
    "select 1 from leases where id = $1 for no key update",
    [leaseId],
  );
}
