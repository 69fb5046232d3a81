import type { ServerContext } from "@server/context";
import { requireManager } from "@server/services/lease-access";
import type { SubscriptionResponse } from "@shared/api/billing";

import { findFundingEntitlement, listSupportedStores } from "./entitlements";

export async function getSubscription(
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
