import type { RequestHandler } from "express";

import type { ServerContext } from "@server/context";
import { authenticateSession, type Session } from "@server/services/sessions";

declare module "express-serve-static-core" {
  interface Locals {
    /** Set for every handler that follows `requireSession`. */
    session: Session;
  }
}

export function requireSession(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    response.locals.session = await authenticateSession(
      context,
      request.headers.authorization,
    );
    next();
  };
}
