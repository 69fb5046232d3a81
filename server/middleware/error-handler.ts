import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

import { ApiError, convertToApiError } from "@server/lib/api-error";
import { MAX_SYNC_BODY_BYTES, type ErrorResponse } from "@shared/api/sync";

/** Express and its body parser mark the errors that a request caused with a 4xx `status`. */
const requestErrorSchema = z.object({ status: z.int().min(400).max(499) });

function classifyError(error: unknown, logger: Logger): ApiError {
  const status = requestErrorSchema.safeParse(error).data?.status;
  if (error instanceof ApiError || !status)
    return convertToApiError(error, logger);
  return status === 413
    ? new ApiError(
        status,
        "request_too_large",
        `A request can be at most ${MAX_SYNC_BODY_BYTES / 1_000_000} MB.`,
      )
    : new ApiError(
        status,
        "invalid_request",
        "The request's address or JSON body is malformed.",
      );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message } = classifyError(error, logger);
    response.status(status).json({ code, message } satisfies ErrorResponse);
  };
}
