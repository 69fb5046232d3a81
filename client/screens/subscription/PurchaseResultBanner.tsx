import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import type { Plan } from "@shared/records/lease";

import { PLAN_NAMES } from "./plan-labels";
import type { PurchaseResult } from "./purchase-flow";

interface PurchaseResultBannerProps {
  result: PurchaseResult;
  currentPlan: Plan;
}

export function PurchaseResultBanner({
  result,
  currentPlan,
}: PurchaseResultBannerProps): ReactElement | null {
  const hasPlanStarted = "planId" in result && result.planId === currentPlan;
  if (hasPlanStarted) return null;

  switch (result.type) {
    case "active":
    case "cancelled":
      return null;
    case "deferred":
      return (
        <Banner
          tone="success"
          title={`${PLAN_NAMES[result.planId]} starts at the next renewal`}
          message="The lease keeps its current plan until then."
        />
      );
    case "pending":
      return (
        <Banner
          tone="info"
          icon="time"
          title="Payment pending"
          message="Once the store approves it, open Standboard on this phone to start the plan."
        />
      );
    case "unrecorded":
      return (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Paid, but not active yet"
          message="The plan starts as soon as this phone reaches Standboard. You won't pay twice."
        />
      );
    case "nothing_to_restore":
      return (
        <Banner
          title="Nothing to restore"
          message="This phone's store account has no active Standboard subscription."
        />
      );
    case "failed":
      return <Banner tone="danger" message={result.message} />;
  }
}
