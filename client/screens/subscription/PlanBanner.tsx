import type { ReactElement } from "react";
import { useRoute } from "@react-navigation/native";

import { useIsManager, useIsReadOnly, useLease } from "@/hooks/use-lease";
import { useNow } from "@/hooks/use-now";
import { useStackNavigation, type Routes } from "@/navigation/stack";
import { HeaderBanner } from "@/screens/common/HeaderBanner";
import { isLeaseExpiring } from "@shared/rules/plans";

import { formatExpiryWarning } from "./plan-labels";

const WARNING_ROUTE_NAMES: string[] = [
  "WhosIn",
  "LeaseHome",
] satisfies (keyof Routes)[];

function ExpiryWarning(): ReactElement | null {
  const navigation = useStackNavigation();
  const lease = useLease();
  const now = useNow();
  if (!isLeaseExpiring(lease, now.toISOString())) return null;
  return (
    <HeaderBanner
      tone="warning"
      icon="time"
      title={formatExpiryWarning(lease, now)}
      message="After that the lease is read-only."
      onPress={() => navigation.navigate("Subscription")}
    />
  );
}

/** Tells everyone that the lease is read-only, and warns managers beforehand. */
export function PlanBanner(): ReactElement | null {
  const navigation = useStackNavigation();
  const routeName = useRoute().name;
  const isReadOnly = useIsReadOnly();
  const isManager = useIsManager();

  if (isReadOnly && routeName !== "Subscription")
    return (
      <HeaderBanner
        tone="warning"
        icon="lock-closed"
        title="Plan ended · read-only"
        message="Check-in and check-out still work."
        onPress={() => navigation.navigate("Subscription")}
      />
    );
  return isManager && WARNING_ROUTE_NAMES.includes(routeName) ? (
    <ExpiryWarning />
  ) : null;
}
