import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { HeroCard } from "@/components/HeroCard";
import { SplitRow } from "@/components/SplitRow";
import { BRAND_COLORS, SPACE } from "@/constants/theme";
import { useIsManager } from "@/hooks/use-lease";
import { formatDateWithYear } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import { AnimalGlyph } from "@/screens/harvests/AnimalGlyph";
import { AnimalTile } from "@/screens/harvests/AnimalTile";
import { SPECIES_LABELS } from "@/screens/harvests/harvest-labels";
import type { LogPeriod } from "@/screens/harvests/harvest-lists";
import { useUnreviewedCount } from "@/screens/harvests/use-harvests";
import { formatCount } from "@shared/lib/number-format";
import type { Harvest } from "@shared/records/harvest";

import { listSpeciesTotals } from "./season-totals";
import { ShareLogButton } from "./ShareLogButton";

interface SeasonSummaryCardProps {
  period: LogPeriod;
  /** Every harvest of the period. */
  harvests: Harvest[];
}

function formatPeriodDates({ from, to }: LogPeriod): string {
  return to
    ? `${formatDateWithYear(from)} – ${formatDateWithYear(to)}`
    : `From ${formatDateWithYear(from)}`;
}

export function SeasonSummaryCard({
  period,
  harvests,
}: SeasonSummaryCardProps): ReactElement {
  const navigation = useStackNavigation();
  const isManager = useIsManager();
  const unreviewedCount = useUnreviewedCount();

  return (
    <HeroCard
      label={formatPeriodDates(period)}
      title={formatCount(harvests.length, "harvest")}
      leading={
        <AnimalTile animal={{ species: "whitetail", sex: "m" }} isInverse />
      }
    >
      {isManager && (
        <Columns minColumnWidth={112}>
          <Button
            label={
              unreviewedCount > 0 ? `Review · ${unreviewedCount}` : "Review"
            }
            size="small"
            variant={unreviewedCount > 0 ? "floating" : "translucent"}
            onPress={() => navigation.navigate("ReviewQueue")}
          />
          {harvests.length > 0 && (
            <ShareLogButton
              seasonName={period.seasonName}
              harvests={harvests}
            />
          )}
        </Columns>
      )}
      {listSpeciesTotals(harvests).map(({ species, summary }) => (
        <View key={species} accessible style={styles.total}>
          <AnimalGlyph
            animal={{ species, sex: "m" }}
            size={24}
            color={BRAND_COLORS.onBrandSecondary}
          />
          <SplitRow
            minContentWidth={72}
            style={styles.totalText}
            trailing={
              <AppText variant="bodyStrong" tone="onBrand">
                {summary}
              </AppText>
            }
          >
            <AppText tone="onBrand">{SPECIES_LABELS[species]}</AppText>
          </SplitRow>
        </View>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  totalText: { flex: 1 },
});
