import { DrizzleQueryError } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import type { PoolClient } from "pg";

import type { Database, Executor } from "./database";
import { isAbortedTransactionError } from "./errors";

const executorsByClient = new WeakMap<PoolClient, Executor>();

/**
 * Use this instead of `database.transaction`. A prepared statement runs on the executor that
 * prepared it, so one prepared on the pool would survive a rollback. Here each connection keeps
 * one executor, and with it the statements of `defineStatement`.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Executor) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  const executor =
    executorsByClient.get(client) ?? drizzle(client, { casing: "snake_case" });
  executorsByClient.set(client, executor);
  try {
    const result = await executor.transaction(() => callback(executor), config);
    client.release();
    return result;
  } catch (error) {
    // After a failed query the ROLLBACK may have failed too, so the connection is discarded.
    client.release(error instanceof DrizzleQueryError);
    throw error;
  }
}

/** Every query in `callback` sees the database as of one instant. */
export function runReadTransaction<Result>(
  database: Database,
  callback: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, callback, {
    isolationLevel: "repeatable read",
    accessMode: "read only",
  });
}

/**
 * `Promise.all` for queries of one transaction, which pg sends without waiting for each answer.
 * It waits for them all, so that none outlives the rollback, and throws the error that aborted the rest.
 */
export async function awaitQueries<const Queries extends unknown[]>(
  queries: Queries,
): Promise<{ -readonly [Index in keyof Queries]: Awaited<Queries[Index]> }> {
  for (const outcome of await Promise.allSettled<unknown>(queries)) {
    if (
      outcome.status === "rejected" &&
      !isAbortedTransactionError(outcome.reason)
    )
      throw outcome.reason;
  }
  return Promise.all(queries);
}
