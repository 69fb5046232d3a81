import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { MetadataRow } from "@/components/MetadataRow";
import { RowGroup } from "@/components/RowGroup";
import { ScrollContent } from "@/components/ScrollContent";
import { SectionHeader } from "@/components/SectionHeader";
import {
  useCanManage,
  useIsManager,
  useLease,
  useMembership,
  useOwnMembership,
  useRecords,
} from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";

import { getBalanceStatus } from "./balance-status";
import {
  getBalance,
  listPayments,
  listSeasons,
  type BalanceKey,
} from "./balances";
import { DuesHeroCard } from "./DuesHeroCard";
import { OtherSeasonsSection } from "./OtherSeasonsSection";
import { PaymentRow } from "./PaymentRow";
import { useBalances } from "./use-balances";

/** One member's balance and payments in one season, with links to their other seasons. */
export function MemberDues({ userId, season }: BalanceKey): ReactElement {
  const navigation = useStackNavigation();
  const lease = useLease();
  const viewer = useOwnMembership();
  const membership = useMembership(userId);
  const isManager = useIsManager();
  const canManage = useCanManage();
  const balances = useBalances().filter((balance) => balance.userId === userId);
  const payments = listPayments(useRecords("payments"), userId, season);
  const balance = getBalance(balances, userId, season);

  if (!isManager && balances.length === 0)
    return (
      <ScrollContent>
        <EmptyState
          illustration="dues"
          title="Nothing due"
          message={
            viewer.role === "guest"
              ? "Guests don't pay season dues."
              : "Your balance shows here once a manager sets this season's dues."
          }
        />
      </ScrollContent>
    );

  return (
    <ScrollContent>
      <DuesHeroCard
        label={
          isManager && membership ? membership.displayName : "Your balance"
        }
        title={getBalanceStatus(balance).label}
        subtitle={`${season} season${balance.isAdjusted ? " · Adjusted" : ""}`}
        balances={[balance]}
      >
        {canManage && (
          <Button
            label="Adjust amount owed"
            variant="translucent"
            onPress={() =>
              navigation.navigate("AdjustDues", { userId, season })
            }
          />
        )}
      </DuesHeroCard>
      {canManage && (
        <Button
          label="Record payment"
          icon="add"
          size="large"
          onPress={() =>
            navigation.navigate("RecordPayment", { userId, season })
          }
        />
      )}

      <SectionHeader title="Payments" />
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} canVoid={canManage} />
        ))}
        {payments.length === 0 && (
          <ListRow
            title="No payments yet"
            leading={<IconTile icon="cash" tone="neutral" size="small" />}
          />
        )}
      </RowGroup>
      {!isManager && (
        <MetadataRow icon="lock-closed">
          Pay a manager, and they record it here. Only you and the managers see
          your balance.
        </MetadataRow>
      )}

      <OtherSeasonsSection
        balances={listSeasons(balances, lease.season)
          .filter((name) => name !== season)
          .map((name) => getBalance(balances, userId, name))}
      />
    </ScrollContent>
  );
}
