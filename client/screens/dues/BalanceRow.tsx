import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableScale } from "@/components/PressableScale";
import { useLeaseView } from "@/hooks/use-lease";
import { usePalette } from "@/hooks/use-palette";
import { useStackNavigation } from "@/navigation/stack";
import { formatMoney } from "@shared/lib/number-format";

import { getBalanceStatus } from "./balance-status";
import { getBalanceCents, type MemberBalance } from "./balances";
import { TableRow } from "./TableRow";

/** Takes the balance's fields as props, so that it renders again only when one of them changes. */
export const BalanceRow = memo(function BalanceRow(
  balance: MemberBalance,
): ReactElement {
  const { userId, season, membership, isAdjusted } = balance;
  const navigation = useStackNavigation();
  const palette = usePalette();
  const isPending = useLeaseView(
    ({ records, pendingIds }) =>
      pendingIds.size > 0 &&
      [...records.dues, ...records.payments].some(
        (record) =>
          record.userId === userId &&
          record.season === season &&
          pendingIds.has(record.id),
      ),
  );
  const status = getBalanceStatus(balance);
  const balanceCents = getBalanceCents(balance);
  const owed = formatMoney(balance.owedCents);
  const paid = formatMoney(balance.paidCents);
  const notes = [
    membership.status === "removed" && "Former member",
    isAdjusted && "Adjusted",
    isPending && "Pending",
  ].filter(Boolean);

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: palette.card, borderColor: palette.border },
      ]}
    >
      <PressableScale
        aria-label={[
          membership.displayName,
          `owed ${owed}`,
          `paid ${paid}`,
          status.label,
          ...notes,
        ].join(", ")}
        onPress={() => navigation.navigate("MemberDues", { userId, season })}
      >
        <TableRow
          owed={owed}
          paid={paid}
          balance={formatMoney(Math.abs(balanceCents))}
          balanceTone={status.tone}
          balanceCaption={balanceCents < 0 ? "credit" : undefined}
        >
          <AppText variant="smallStrong" numberOfLines={3}>
            {membership.displayName}
          </AppText>
          {notes.length > 0 && (
            <AppText
              variant="caption"
              tone={isPending ? "warning" : "secondary"}
            >
              {notes.join(" · ")}
            </AppText>
          )}
        </TableRow>
      </PressableScale>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderTopWidth: 0 },
});
