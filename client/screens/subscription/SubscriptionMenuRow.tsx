import type { ReactElement } from "react";

import { useLease } from "@/hooks/use-lease";
import { useNow } from "@/hooks/use-now";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";
import { getEffectivePlan } from "@shared/rules/plans";

import { formatPlanDate, PLAN_NAMES } from "./plan-labels";

export function SubscriptionMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const lease = useLease();
  const now = useNow();
  const plan = getEffectivePlan(lease, now.toISOString());

  return (
    <MenuRow
      icon="card"
      tone={plan === "expired" ? "warning" : "info"}
      title="Subscription"
      summary={`${PLAN_NAMES[plan]} · ${formatPlanDate(lease, now)}`}
      onPress={() => navigation.navigate("Subscription")}
    />
  );
}
