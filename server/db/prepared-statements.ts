import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { Executor } from "./database";

/** Returns a getter that calls `prepareStatement` once for each executor. For the check-in and reconnect paths only. */
export function defineStatement<Statement>(
  prepareStatement: (executor: Executor) => Statement,
): (executor: Executor) => Statement {
  const statementsByExecutor = new WeakMap<Executor, Statement>();
  return (executor) => {
    const statement =
      statementsByExecutor.get(executor) ?? prepareStatement(executor);
    statementsByExecutor.set(executor, statement);
    return statement;
  };
}

/**
 * Matches `column` against the UUID array of `placeholderName`. The subquery hides the array's
 * length from the planner, which would otherwise plan the statement again for every call.
 */
export function matchAnyId(column: PgColumn, placeholderName: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::uuid[])::uuid[])`;
}
