import { Router } from "express";

import { getSubscription } from "@server/billing/get-subscription";
import { recordPurchase } from "@server/billing/record-purchase";
import type { ServerContext } from "@server/context";
import { parseInput } from "@server/lib/parse-input";
import { parseLeaseId } from "@server/services/lease-access";
import { recordPurchaseRequestSchema } from "@shared/api/billing";

export function createSubscriptionRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/leases/:leaseId/subscription", async (request, response) => {
    const { userId } = response.locals.session;
    const leaseId = parseLeaseId(request.params.leaseId);
    response.json(await getSubscription(context, leaseId, userId));
  });

  router.post("/leases/:leaseId/subscription", async (request, response) => {
    const { userId } = response.locals.session;
    const leaseId = parseLeaseId(request.params.leaseId);
    const fields = parseInput(recordPurchaseRequestSchema, request.body);
    response.json(await recordPurchase(context, leaseId, userId, fields));
  });

  return router;
}
