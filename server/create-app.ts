import express, { type Express } from "express";

import { MAX_SYNC_BODY_BYTES } from "@shared/api/sync";

import type { ServerContext } from "./context";
import { ApiError } from "./lib/api-error";
import { limitRequestsPerAddress } from "./middleware/address-limit";
import { createErrorHandler } from "./middleware/error-handler";
import { requireSession } from "./middleware/require-session";
import { setSecurityHeaders } from "./middleware/security-headers";
import { createAccountRouter } from "./routes/account";
import { createAuthRouter } from "./routes/auth";
import { createHealthRouter } from "./routes/health";
import { createLeasesRouter } from "./routes/leases";
import { createMediaRouter } from "./routes/media";
import { createRecordsRouter } from "./routes/records";
import { createSubscriptionRouter } from "./routes/subscription";
import { createSyncRouter } from "./routes/sync";

export function createApp(
  context: ServerContext,
  trustProxyHopCount: number,
): Express {
  const app = express();
  app.set("trust proxy", trustProxyHopCount);
  app.disable("etag");

  app.use(setSecurityHeaders);
  app.use((_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    // Phones return it as `notBefore`, so it must come from the clock that dates mutations.
    response.setHeader("Date", context.getNow().toUTCString());
    next();
  });
  app.use("/auth", limitRequestsPerAddress());
  app.use(express.json({ limit: MAX_SYNC_BODY_BYTES }));

  app.use(createHealthRouter(context));
  app.use(createAuthRouter(context));

  app.use(requireSession(context));
  app.use(createSyncRouter(context));
  app.use(createLeasesRouter(context));
  app.use(createAccountRouter(context));
  app.use(createSubscriptionRouter(context));
  app.use(createRecordsRouter(context));
  app.use(createMediaRouter(context));

  app.use(() => {
    throw new ApiError(404, "not_found", "The server has no such address.");
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
