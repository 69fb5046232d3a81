import { millisecondsInMinute } from "date-fns/constants";
import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";

import type { ErrorResponse } from "@shared/api/sync";

/** Allows 100 people on one camp's Wi-Fi several tries each. */
const MAX_REQUEST_COUNT = 600;
const WINDOW_MINUTES = 15;

/** Limits, on each instance, how much password hashing one IP address can cause. */
export function limitRequestsPerAddress(): RequestHandler {
  return rateLimit({
    limit: MAX_REQUEST_COUNT,
    windowMs: WINDOW_MINUTES * millisecondsInMinute,
    message: {
      code: "too_many_requests",
      message: `This network has made ${MAX_REQUEST_COUNT} sign-in requests. Try again in ${WINDOW_MINUTES} minutes.`,
    } satisfies ErrorResponse,
  });
}
