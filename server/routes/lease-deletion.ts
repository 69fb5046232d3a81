import { Router } from "express";

import type { ServerContext } from "@server/context";
import { deleteLease } from "@server/services/delete-lease";
import { parseLeaseId } from "@server/services/lease-access";

export function createLeaseDeletionRouter(context: ServerContext): Router {
  const router = Router();

  // Not DELETE, because proxies may drop the body of that method.
  router.post("/leases/:leaseId/delete", async (request, response) => {
    const { userId } = response.locals.session;
    const leaseId = parseLeaseId(request.params.leaseId);
    await deleteLease(context, leaseId, userId, request.body);
    response.status(204).end();
  });

  return router;
}
