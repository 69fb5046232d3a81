import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useStackNavigation } from "@/navigation/stack";

import { getBalanceStatus } from "./balance-status";
import type { Balance } from "./balances";

export function OtherSeasonsSection({
  balances,
}: {
  balances: Balance[];
}): ReactElement | null {
  const navigation = useStackNavigation();
  if (balances.length === 0) return null;

  return (
    <>
      <SectionHeader title="Other seasons" />
      <RowGroup>
        {balances.map((balance) => (
          <ListRow
            key={balance.season}
            title={`${balance.season} season`}
            trailing={<Badge {...getBalanceStatus(balance)} />}
            hasChevron
            onPress={() =>
              navigation.push("MemberDues", {
                userId: balance.userId,
                season: balance.season,
              })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
