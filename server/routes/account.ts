import { Router } from "express";

import type { ServerContext } from "@server/context";
import { parseInput } from "@server/lib/parse-input";
import { deleteAccount } from "@server/services/delete-account";
import { changePassword } from "@server/services/passwords";
import { updateProfile } from "@server/services/profile";
import { getUser } from "@server/services/users";
import {
  changePasswordRequestSchema,
  deleteAccountRequestSchema,
  updateProfileRequestSchema,
} from "@shared/api/account";

export function createAccountRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/account", async (_request, response) => {
    const { userId } = response.locals.session;
    response.json({ user: await getUser(context.database, userId) });
  });

  router.patch("/account", async (request, response) => {
    const { userId } = response.locals.session;
    const changes = parseInput(updateProfileRequestSchema, request.body);
    response.json({ user: await updateProfile(context, userId, changes) });
  });

  router.post("/account/password", async (request, response) => {
    const passwords = parseInput(changePasswordRequestSchema, request.body);
    await changePassword(context, response.locals.session, passwords);
    response.status(204).end();
  });

  router.post("/account/delete", async (request, response) => {
    const { password } = parseInput(deleteAccountRequestSchema, request.body);
    await deleteAccount(context, response.locals.session, password);
    response.status(204).end();
  });

  return router;
}
