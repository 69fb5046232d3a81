import { DrizzleQueryError } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type { PoolClient } from "pg";

import type { Database, Executor } from "./database";
import { isAbortedTransactionError } from "./errors";

const executorsByClient = new WeakMap<PoolClient, Executor>();

type PipelinedCallback<Result> = (
  transaction: Executor,
  pendingBegin: Promise<unknown>,
) => Promise<Result>;

/** Each connection keeps one executor, and with it the statements of `defineStatement`. */
function getExecutor(client: PoolClient): Executor {
  const executor =
    executorsByClient.get(client) ?? drizzle(client, { casing: "snake_case" });
  executorsByClient.set(client, executor);
  return executor;
}

async function commitOrRollBack<Result>(
  client: PoolClient,
  callback: PipelinedCallback<Result>,
  beginStatement: string,
): Promise<Result> {
  const transaction = getExecutor(client);
  // pg sends an unnamed statement at once, and a named one together with the next query.
  const pendingBegin = client.query({
    name: beginStatement,
    text: beginStatement,
  });
  try {
    const result = await callback(transaction, pendingBegin);
    await transaction.execute("commit");
    return result;
  } catch (error) {
    await transaction.execute("rollback");
    throw error;
  }
}

/**
 * `runTransaction` without the wait for BEGIN, which then shares a round trip with the first query.
 * `callback` must await `pendingBegin` together with that query, and the query must not write.
 */
export async function runPipelinedTransaction<Result>(
  database: Database,
  callback: PipelinedCallback<Result>,
  beginStatement = "begin",
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await commitOrRollBack(client, callback, beginStatement);
    client.release();
    return result;
  } catch (error) {
    // After a failed query the ROLLBACK may have failed too, so the connection is discarded.
    client.release(error instanceof DrizzleQueryError);
    throw error;
  }
}

/**
 * Use this instead of `database.transaction`. A prepared statement runs on the executor that
 * prepared it, so one prepared on the pool would survive a rollback.
 */
export function runTransaction<Result>(
  database: Database,
  callback: (transaction: Executor) => Promise<Result>,
  beginStatement?: string,
): Promise<Result> {
  return runPipelinedTransaction(
    database,
    async (transaction, pendingBegin) => {
      await pendingBegin;
      return callback(transaction);
    },
    beginStatement,
  );
}

/** Every query in `callback` sees the database as of one instant. */
export function runReadTransaction<Result>(
  database: Database,
  callback: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(
    database,
    callback,
    "begin isolation level repeatable read read only",
  );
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
