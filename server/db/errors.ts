import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** SQLSTATE classes "data exception" and "integrity constraint violation". */
const PERMANENT_SQL_STATE_PATTERN = /^2[23]/;

/** True if the same statement with the same values would fail again. */
export function isPermanentDatabaseError(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError &&
    PERMANENT_SQL_STATE_PATTERN.test(error.cause.code ?? "")
  );
}
