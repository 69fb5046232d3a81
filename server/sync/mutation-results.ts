import { and, eq, sql } from "drizzle-orm";

import type { Executor } from "@server/db/database";
import { defineStatement, matchAnyId } from "@server/db/prepared-statements";
import { mutationResults } from "@server/db/schema/sync";
import type { SyncResult } from "@shared/api/sync";

const getSelectStatement = defineStatement((executor) =>
  executor
    .select({ result: mutationResults.result })
    .from(mutationResults)
    .where(
      and(
        eq(mutationResults.userId, sql.placeholder("userId")),
        matchAnyId(mutationResults.clientId, "clientIds"),
      ),
    )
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

/** Returns the results of those `clientIds` that the user has sent before. */
export async function findMutationResults(
  executor: Executor,
  userId: string,
  clientIds: string[],
): Promise<SyncResult[]> {
  const rows = await getSelectStatement(executor).execute({
    userId,
    clientIds,
  });
  return rows.map((row) => row.result);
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
