import type { ReactElement, ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { RADII, SPACE } from "@/constants/theme";
import { useContentInsetStyle } from "@/hooks/use-content-inset";
import { usePalette } from "@/hooks/use-palette";
import { formatMoney } from "@shared/lib/number-format";

import { BalanceRow } from "./BalanceRow";
import { getBalanceCents, sumAmounts, type MemberBalance } from "./balances";
import { TableRow } from "./TableRow";

interface BalanceTableProps {
  balances: MemberBalance[];
  /** Scrolls with the table, above its column headings. */
  header: ReactNode;
  emptyState: ReactElement;
}

export function BalanceTable({
  balances,
  header,
  emptyState,
}: BalanceTableProps): ReactElement {
  const palette = usePalette();
  const contentInsetStyle = useContentInsetStyle();
  const colors = {
    backgroundColor: palette.muted,
    borderColor: palette.border,
  };
  const totals = sumAmounts(balances);
  const totalBalanceCents = getBalanceCents(totals);

  return (
    <SectionList
      sections={balances.length > 0 ? [{ data: balances }] : []}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => <BalanceRow {...item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      initialNumToRender={6}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={contentInsetStyle}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled
      renderSectionHeader={() => (
        <View style={[styles.headings, colors]}>
          <TableRow owed="Owed" paid="Paid" balance="Balance">
            <AppText variant="smallStrong">Member</AppText>
          </TableRow>
        </View>
      )}
      renderSectionFooter={() => (
        <View style={[styles.totals, colors]}>
          <TableRow
            owed={formatMoney(totals.owedCents)}
            paid={formatMoney(totals.paidCents)}
            balance={formatMoney(Math.abs(totalBalanceCents))}
            balanceCaption={totalBalanceCents < 0 ? "credit" : undefined}
          >
            <AppText variant="smallStrong">Total</AppText>
          </TableRow>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  headings: {
    borderWidth: 1,
    borderTopLeftRadius: RADII.md,
    borderTopRightRadius: RADII.md,
  },
  totals: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADII.md,
    borderBottomRightRadius: RADII.md,
  },
});
