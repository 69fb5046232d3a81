import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { SectionHeader } from "@/components/SectionHeader";
import { useLease } from "@/hooks/use-lease";
import { useAdapters } from "@/hooks/use-services";
import { PAID_PLANS, type PaidPlan, type Plan } from "@shared/records/lease";
import { getMemberCap, getSmallestPlan } from "@shared/rules/plans";

import { PLAN_NAMES, STORE_LABELS } from "./plan-labels";
import { PlanOption } from "./PlanOption";
import { PurchaseResultBanner } from "./PurchaseResultBanner";
import { usePurchaseActions } from "./use-purchase-actions";
import { useStorePlans } from "./use-store-plans";

interface PlanPickerProps {
  plan: Plan;
  memberCount: number;
}

export function PlanPicker({
  plan,
  memberCount,
}: PlanPickerProps): ReactElement {
  const { planExpiresAt, planRenewsAt } = useLease();
  const storeLabel = STORE_LABELS[useAdapters().billing.store];
  const { storePlans, reloadPlans } = useStorePlans();
  const { runningAction, result, startPurchase, startRestore, openManagement } =
    usePurchaseActions();
  const paidPlan = PAID_PLANS.find((planId) => planId === plan);
  const [selectedPlan, setSelectedPlan] = useState(
    paidPlan ?? getSmallestPlan(memberCount),
  );

  function findPrice(planId: PaidPlan): string | undefined {
    return storePlans?.find((storePlan) => storePlan.planId === planId)
      ?.displayPrice;
  }

  const selectedName = PLAN_NAMES[selectedPlan];
  const selectedPrice = findPrice(selectedPlan);
  const isRenewing = paidPlan !== undefined && planRenewsAt !== null;
  const isSubscribedToSelection = isRenewing && selectedPlan === paidPlan;

  return (
    <>
      <SectionHeader
        title={isRenewing ? "Change plan" : "Choose a plan"}
        subtitle="One plan covers the whole lease. Guests take a seat too."
      />
      {PAID_PLANS.map((planId) => (
        <PlanOption
          key={planId}
          planId={planId}
          displayPrice={findPrice(planId)}
          isCurrent={planId === paidPlan}
          isSelected={planId === selectedPlan}
          onSelect={() => setSelectedPlan(planId)}
        />
      ))}
      {memberCount > getMemberCap(selectedPlan) && (
        <Banner
          tone="warning"
          message={`${memberCount} people are on the lease. On ${selectedName} they all stay, but nobody new can join.`}
        />
      )}
      {storePlans && !selectedPrice && (
        <Banner
          tone="warning"
          title="No price from the store"
          message="Check your signal and your store account."
          action={{ label: "Try again", onPress: reloadPlans }}
        />
      )}
      {result && <PurchaseResultBanner result={result} currentPlan={plan} />}
      {!isSubscribedToSelection && (
        <Button
          label={`${isRenewing ? "Switch" : "Subscribe"} to ${selectedName}`}
          size="large"
          isBusy={storePlans === null || runningAction === "purchase"}
          isDisabled={!selectedPrice || runningAction === "restore"}
          onPress={() => startPurchase(selectedPlan)}
        />
      )}
      <AppText variant="caption" tone="secondary" align="center">
        Your {storeLabel} account is charged when you subscribe, even during the
        trial. The plan renews every year unless you cancel there at least 24
        hours before it ends.
      </AppText>
      <Columns minColumnWidth={184}>
        {planExpiresAt !== null && (
          <Button
            label="Manage subscription"
            variant="secondary"
            onPress={openManagement}
          />
        )}
        <Button
          label="Restore purchase"
          variant="secondary"
          isBusy={runningAction === "restore"}
          isDisabled={runningAction === "purchase"}
          onPress={startRestore}
        />
      </Columns>
    </>
  );
}
