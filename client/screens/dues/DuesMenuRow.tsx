import type { ReactElement } from "react";

import { useIsManager, useLease, useOwnMembership } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";
import { formatMoney } from "@shared/lib/number-format";

import { getBalanceStatus } from "./balance-status";
import { getBalance, sumUnpaidCents } from "./balances";
import { useBalances } from "./use-balances";

export function DuesMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const { season, seasonDuesCents } = useLease();
  const { userId } = useOwnMembership();
  const isManager = useIsManager();
  // A later season has balances only after the lease went back a season, and they are not due yet.
  const balances = useBalances().filter((balance) => balance.season <= season);
  const ownUnpaidCents = sumUnpaidCents(
    balances.filter((balance) => balance.userId === userId),
  );

  function getManagerSummary(): string {
    if (seasonDuesCents === null) return "Set this season's amount";
    const unpaidCents = sumUnpaidCents(balances);
    return unpaidCents > 0
      ? `${formatMoney(unpaidCents)} to collect`
      : "Everyone has paid";
  }

  function getMemberSummary(): string {
    return ownUnpaidCents > 0
      ? "Your balance"
      : getBalanceStatus(getBalance(balances, userId, season)).label;
  }

  return (
    <MenuRow
      icon="wallet"
      title="Dues"
      summary={isManager ? getManagerSummary() : getMemberSummary()}
      alert={
        ownUnpaidCents > 0 ? `${formatMoney(ownUnpaidCents)} due` : undefined
      }
      onPress={() => navigation.navigate("Dues")}
    />
  );
}
