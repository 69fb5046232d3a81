import { Router } from "express";

import {
  findFundingEntitlement,
  listSupportedStores,
} from "@server/billing/entitlements";
import { recordPurchase } from "@server/billing/record-purchase";
import type { ServerContext } from "@server/context";
import { parseInput } from "@server/lib/parse-input";
import { parseLeaseId, requireManager } from "@server/services/lease-access";
import {
  recordPurchaseRequestSchema,
  type SubscriptionResponse,
} from "@shared/api/billing";

async function getSubscription(
  context: ServerContext,
  leaseId: string,
  userId: string,
): Promise<SubscriptionResponse> {
  await requireManager(context.database, leaseId, userId);
  const entitlement = await findFundingEntitlement(
    context.database,
    leaseId,
    context.getNow(),
  );
  const supportedStores = listSupportedStores(context);
  if (!entitlement) return { supportedStores, subscription: null };

  const { store, status, payerId } = entitlement;
  return { supportedStores, subscription: { store, status, payerId } };
}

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
