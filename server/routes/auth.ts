import { eq } from "drizzle-orm";
import { Router } from "express";

import type { ServerContext } from "@server/context";
import { sessions } from "@server/db/schema/accounts";
import { parseInput } from "@server/lib/parse-input";
import { requireSession } from "@server/middleware/require-session";
import { signInUser, signUpUser } from "@server/services/auth";
import { revokeSessions } from "@server/services/sessions";
import { signInRequestSchema, signUpRequestSchema } from "@shared/api/auth";

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();

  router.post("/auth/sign-up", async (request, response) => {
    const account = parseInput(signUpRequestSchema, request.body);
    response.json(await signUpUser(context, account));
  });

  router.post("/auth/sign-in", async (request, response) => {
    const credentials = parseInput(signInRequestSchema, request.body);
    response.json(await signInUser(context, credentials));
  });

  router.post(
    "/auth/sign-out",
    requireSession(context),
    async (_request, response) => {
      await revokeSessions(
        context,
        eq(sessions.id, response.locals.session.id),
      );
      response.status(204).end();
    },
  );

  return router;
}
