import { Router } from "express";
import { z } from "zod";

import type { ServerContext } from "@server/context";
import { parseInput } from "@server/lib/parse-input";
import { deleteLease } from "@server/services/delete-lease";
import { createInvite, revokeInvite } from "@server/services/invites";
import { joinLease } from "@server/services/join-lease";
import { parseLeaseId } from "@server/services/lease-access";
import { createLease, listLeases } from "@server/services/leases";
import {
  createInviteRequestSchema,
  createLeaseRequestSchema,
  joinLeaseRequestSchema,
} from "@shared/api/leases";
import { idSchema } from "@shared/lib/field-schemas";

const inviteParamsSchema = z.object({ inviteId: idSchema });

export function createLeasesRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/leases", async (_request, response) => {
    const { userId } = response.locals.session;
    response.json({ items: await listLeases(context, userId) });
  });

  router.post("/leases", async (request, response) => {
    const { userId } = response.locals.session;
    const fields = parseInput(createLeaseRequestSchema, request.body);
    response.json({ lease: await createLease(context, userId, fields) });
  });

  router.post("/leases/join", async (request, response) => {
    const { userId } = response.locals.session;
    const { code } = parseInput(joinLeaseRequestSchema, request.body);
    response.json({ lease: await joinLease(context, userId, code) });
  });

  // Not DELETE, because proxies may drop the body of that method.
  router.post("/leases/:leaseId/delete", async (request, response) => {
    const { userId } = response.locals.session;
    const leaseId = parseLeaseId(request.params.leaseId);
    await deleteLease(context, leaseId, userId, request.body);
    response.status(204).end();
  });

  router.post("/leases/:leaseId/invites", async (request, response) => {
    const { userId } = response.locals.session;
    const leaseId = parseLeaseId(request.params.leaseId);
    const { role } = parseInput(createInviteRequestSchema, request.body);
    response.json({
      invite: await createInvite(context, leaseId, userId, role),
    });
  });

  router.delete(
    "/leases/:leaseId/invites/:inviteId",
    async (request, response) => {
      const { userId } = response.locals.session;
      const leaseId = parseLeaseId(request.params.leaseId);
      const { inviteId } = parseInput(inviteParamsSchema, request.params);
      response.json({
        invite: await revokeInvite(context, leaseId, userId, inviteId),
      });
    },
  );

  return router;
}
