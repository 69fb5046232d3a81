import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SplitRow } from "@/components/SplitRow";
import { SPACE, type TextTone } from "@/constants/theme";

const MIN_MEMBER_WIDTH = 80;
const MIN_CELLS_WIDTH = 212;

interface TableRowProps {
  /** The member column. */
  children: ReactNode;
  owed: string;
  paid: string;
  balance: string;
  balanceTone?: TextTone;
  balanceCaption?: string;
}

/** On a narrow screen or at a large text size, the three amounts move below the member column. */
export function TableRow({
  children,
  owed,
  paid,
  balance,
  balanceTone,
  balanceCaption,
}: TableRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellProps = {
    align: "right",
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.4,
  } as const;

  return (
    <SplitRow
      minContentWidth={MIN_MEMBER_WIDTH}
      style={styles.row}
      trailing={
        <View
          style={[styles.cells, { flexBasis: MIN_CELLS_WIDTH * fontScale }]}
        >
          <AppText
            {...cellProps}
            variant="small"
            tone="secondary"
            style={styles.cell}
          >
            {owed}
          </AppText>
          <AppText
            {...cellProps}
            variant="small"
            tone="secondary"
            style={styles.cell}
          >
            {paid}
          </AppText>
          <View style={styles.cell}>
            <AppText {...cellProps} variant="smallStrong" tone={balanceTone}>
              {balance}
            </AppText>
            {balanceCaption ? (
              <AppText {...cellProps} variant="caption" tone={balanceTone}>
                {balanceCaption}
              </AppText>
            ) : null}
          </View>
        </View>
      }
    >
      {children}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: {
    alignContent: "center",
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  cells: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexShrink: 1,
  },
  cell: { flex: 1, paddingLeft: SPACE.xs },
});
