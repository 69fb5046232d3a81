import { and, eq, sql } from "drizzle-orm";

import type { Executor } from "@server/db/database";
import { defineStatement, matchAnyId } from "@server/db/prepared-statements";
import { users } from "@server/db/schema/accounts";
import { mutationResults } from "@server/db/schema/sync";
import type { SyncResult } from "@shared/api/sync";

const getSelectStatement = defineStatement((executor) =>
  executor
    .select({ result: mutationResults.result })
    .from(users)
    .leftJoin(
      mutationResults,
      and(
        eq(mutationResults.userId, users.id),
        matchAnyId(mutationResults.clientId, "clientIds"),
      ),
    )
    .where(eq(users.id, sql.placeholder("userId")))
    .for("no key update", { of: users })
    .prepare("select_mutation_results"),
);

const getInsertStatement = defineStatement((executor) =>
  executor
    .insert(mutationResults)
    .select(
      sql`select ${sql.placeholder("userId")}, (result ->> 'clientId')::uuid, result, clock_timestamp()
        from jsonb_array_elements(${sql.placeholder("results")}) as result`,
    )
    .prepare("insert_mutation_results"),
);

/**
 * Returns the results of those `clientIds` that the user has sent before. The lock serializes the
 * user's batches across leases, so that the queries after this one see all of their check-ins.
 */
export async function lockUserAndFindResults(
  transaction: Executor,
  userId: string,
  clientIds: string[],
): Promise<SyncResult[]> {
  const rows = await getSelectStatement(transaction).execute({
    userId,
    clientIds,
  });
  return rows.flatMap((row) => row.result ?? []);
}

export async function saveMutationResults(
  executor: Executor,
  userId: string,
  results: SyncResult[],
): Promise<void> {
  await getInsertStatement(executor).execute({
    userId,
    results: JSON.stringify(results),
  });
}
