import type { ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { RowCard } from "@/components/RowCard";
import { useMembership } from "@/hooks/use-lease";

import { getBalanceStatus } from "./balance-status";
import type { Balance } from "./balances";

/** Names the member and season that a form changes. */
export function BalanceCard({
  balance,
}: {
  balance: Balance;
}): ReactElement | null {
  const membership = useMembership(balance.userId);
  if (!membership) return null;

  return (
    <RowCard
      title={membership.displayName}
      subtitle={`${balance.season} season`}
      leading={<Avatar name={membership.displayName} />}
      trailing={<Badge {...getBalanceStatus(balance)} />}
    />
  );
}
