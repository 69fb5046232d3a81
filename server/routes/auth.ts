import { Router } from "express";

import type { ServerContext } from "@server/context";
import { parseInput } from "@server/lib/parse-input";
import { requireSession } from "@server/middleware/require-session";
import { signInUser, signUpUser } from "@server/services/auth";
import { resetPassword, sendResetCode } from "@server/services/password-reset";
import { revokeSession } from "@server/services/sessions";
import {
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from "@shared/api/auth";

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
      await revokeSession(context, response.locals.session.id);
      response.status(204).end();
    },
  );

  router.post("/auth/reset-code", async (request, response) => {
    const { email } = parseInput(resetCodeRequestSchema, request.body);
    await sendResetCode(context, email);
    response.status(204).end();
  });

  router.post("/auth/reset-password", async (request, response) => {
    const fields = parseInput(resetPasswordRequestSchema, request.body);
    response.json(await resetPassword(context, fields));
  });

  return router;
}
