import { types } from "node:util";

import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** Returns what is safe to log of `error`. Drizzle's and PostgreSQL's messages quote parameter values. */
export function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { query: error.query, ...describeError(error.cause) };
  if (error instanceof DatabaseError)
    return {
      sqlState: error.code,
      constraint: error.constraint,
      routine: error.routine,
    };
  return { stack: types.isNativeError(error) ? error.stack : String(error) };
}
