import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** SQLSTATE classes "data exception" and "integrity constraint violation". */
const PERMANENT_SQL_STATE_PATTERN = /^2[23]/;
const ABORTED_TRANSACTION_SQL_STATE = "25P02";

function getSqlState(error: unknown): string | undefined {
  return error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError
    ? error.cause.code
    : undefined;
}

/** True if the same statement with the same values would fail again. */
export function isPermanentDatabaseError(error: unknown): boolean {
  return PERMANENT_SQL_STATE_PATTERN.test(getSqlState(error) ?? "");
}

/** True if the statement failed only because an earlier one in its transaction did. */
export function isAbortedTransactionError(error: unknown): boolean {
  return getSqlState(error) === ABORTED_TRANSACTION_SQL_STATE;
}
