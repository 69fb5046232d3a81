import { DrizzleQueryError } from "drizzle-orm";
import type { Logger } from "pino";

import { isPermanentDatabaseError } from "@server/db/errors";

import { describeError } from "./error-description";

const SERVER_FAILURE_MESSAGE =
  "The server had a problem. Try again in a moment.";

/** A refusal that is answered as `{ code, message }`. Users see `message`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** Logs an unexpected `error` and replaces it with a 5xx that reveals nothing about it. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ error: describeError(error) }, "Request failed");
  return error instanceof DrizzleQueryError && !isPermanentDatabaseError(error)
    ? new ApiError(503, "unavailable", SERVER_FAILURE_MESSAGE)
    : new ApiError(500, "internal_error", SERVER_FAILURE_MESSAGE);
}
