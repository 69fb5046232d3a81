import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client, Pool, types, type ClientConfig } from "pg";
import type { Logger } from "pino";

import { describeError } from "@server/lib/error-description";

import { CoalescingSocket } from "./coalescing-socket";
import { addDefaultUser } from "./connection-url";

/** The pool, or the connection of one transaction. */
export type Executor = NodePgDatabase;
export type Database = NodePgDatabase & { $client: Pool };

const UUID_ARRAY_TYPE_OID: number = 2951;

// pg's own array parser reads one character at a time, and no UUID is quoted or escaped.
types.setTypeParser(UUID_ARRAY_TYPE_OID, (text) =>
  text === "{}" ? [] : text.slice(1, -1).split(","),
);

export function getClientConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    ...getClientConfig(databaseUrl),
    pipeline: true,
    stream: () => new CoalescingSocket(),
    query_timeout: 30_000,
    // Releases the lease lock of an instance that stopped in mid-transaction.
    idle_in_transaction_session_timeout: 15_000,
  });

  function logConnectionError(error: Error): void {
    // `pool.end()` resolves before its connections have closed, and the database may end them first.
    if (pool.ending) return;
    logger.warn({ error: describeError(error) }, "Database connection lost");
  }
  // An unhandled "error" event ends the process, and the pool handles only those of idle clients.
  pool.on("error", logConnectionError);
  pool.on("acquire", (client) => client.on("error", logConnectionError));
  pool.on("release", (_error, client) =>
    client.off("error", logConnectionError),
  );

  return drizzle(pool, { casing: "snake_case" });
}

export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new Client(getClientConfig(databaseUrl));
  await client.connect();
  try {
    // Serializes instances that start together. Disconnecting releases the lock.
    await client.query(
      "select pg_advisory_lock(hashtext('standboard_migrations'))",
    );
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
