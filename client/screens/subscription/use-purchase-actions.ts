import { useState } from "react";
import { isAxiosError } from "axios";

import { useLeaseId, useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { getErrorMessage } from "@/services/api-client";
import type { PaidPlan } from "@shared/records/lease";

import { PLAN_NAMES, STORE_LABELS } from "./plan-labels";
import {
  purchasePlan,
  restorePurchase,
  type PurchaseResult,
} from "./purchase-flow";

type ActionName = "purchase" | "restore";

interface PurchaseActions {
  runningAction: ActionName | null;
  result: PurchaseResult | null;
  startPurchase(planId: PaidPlan): Promise<void>;
  startRestore(): Promise<void>;
  openManagement(): Promise<void>;
}

function convertToFailure(error: unknown): PurchaseResult {
  return {
    type: "failed",
    message: isAxiosError(error)
      ? getErrorMessage(error)
      : "The store couldn't finish that. Check your signal and your store account, then try again.",
  };
}

export function usePurchaseActions(): PurchaseActions {
  const services = useUserServices();
  const leaseId = useLeaseId();
  const showToast = useToast();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [result, setResult] = useState<PurchaseResult | null>(null);
  const { billing } = services.adapters;

  async function trackAction(
    name: ActionName,
    action: Promise<PurchaseResult>,
  ): Promise<void> {
    setRunningAction(name);
    setResult(null);
    const nextResult = await action.catch(convertToFailure);
    if (nextResult.type === "active")
      showToast({
        message: `The ${PLAN_NAMES[nextResult.planId]} plan is active`,
      });
    setResult(nextResult);
    setRunningAction(null);
  }

  return {
    runningAction,
    result,
    startPurchase: (planId) =>
      trackAction("purchase", purchasePlan(services, leaseId, planId)),
    startRestore: () =>
      trackAction("restore", restorePurchase(services, leaseId)),
    openManagement: () =>
      billing.openManagement().catch(() =>
        showToast({
          message: `Couldn't open the store. Look under Subscriptions in your ${STORE_LABELS[billing.store]} account.`,
          tone: "danger",
        }),
      ),
  };
}
