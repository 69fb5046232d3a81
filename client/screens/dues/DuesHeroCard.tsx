import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { ProgressBar } from "@/components/ProgressBar";
import { SPACE } from "@/constants/theme";
import { formatMoney } from "@shared/lib/number-format";

import { sumAmounts, sumUnpaidCents, type Amounts } from "./balances";

interface DuesHeroCardProps {
  label: string;
  title: string;
  subtitle?: string;
  balances: Amounts[];
  children: ReactNode;
}

export function DuesHeroCard({
  balances,
  children,
  ...titles
}: DuesHeroCardProps): ReactElement {
  const { owedCents, paidCents } = sumAmounts(balances);
  const settledCents = owedCents - sumUnpaidCents(balances);
  const creditCents = paidCents - settledCents;

  return (
    <HeroCard
      {...titles}
      leading={<IconTile icon="wallet" size="large" isInverse />}
    >
      {owedCents > 0 && (
        <View style={styles.progress}>
          <ProgressBar fraction={settledCents / owedCents} />
          <AppText variant="small" tone="onBrandSecondary">
            {formatMoney(settledCents)} of {formatMoney(owedCents)} paid
            {creditCents > 0 && `, plus ${formatMoney(creditCents)} extra`}
          </AppText>
        </View>
      )}
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.sm },
});
