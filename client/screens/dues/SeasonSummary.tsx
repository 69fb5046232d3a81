import { useState, type ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { SelectSheet, type SelectOption } from "@/components/SelectSheet";
import { useCanManage, useLease } from "@/hooks/use-lease";
import { preventLineBreaks } from "@/lib/text-wrapping";
import { useStackNavigation } from "@/navigation/stack";
import { formatMoney } from "@shared/lib/number-format";

import { listSeasons, sumUnpaidCents, type Balance } from "./balances";
import { DuesHeroCard } from "./DuesHeroCard";

interface SeasonSummaryProps {
  /** Of every season. */
  balances: Balance[];
  season: string;
  onSeasonChange: (season: string) => void;
}

interface SeasonTotal {
  season: string;
  unpaidCents: number;
}

function formatUnpaid(unpaidCents: number): string {
  return unpaidCents > 0 ? `${formatMoney(unpaidCents)} unpaid` : "Nothing due";
}

function buildSeasonOption({ season, unpaidCents }: SeasonTotal): SelectOption {
  return {
    value: season,
    label: `${season} season`,
    description: formatUnpaid(unpaidCents),
  };
}

export function SeasonSummary({
  balances,
  season,
  onSeasonChange,
}: SeasonSummaryProps): ReactElement {
  const navigation = useStackNavigation();
  const lease = useLease();
  const canManage = useCanManage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCurrentSeason = season === lease.season;
  const duesCents = isCurrentSeason ? lease.seasonDuesCents : null;
  const seasonBalances = balances.filter(
    (balance) => balance.season === season,
  );
  const seasonTotals = listSeasons(balances, lease.season).map((name) => ({
    season: name,
    unpaidCents: sumUnpaidCents(
      balances.filter((balance) => balance.season === name),
    ),
  }));
  const earlierUnpaidTotal = seasonTotals.find(
    (total) => total.season < season && total.unpaidCents > 0,
  );
  // With no balances, the empty state has this button.
  const canSetDues = canManage && isCurrentSeason && seasonBalances.length > 0;
  const hasOtherSeasons = seasonTotals.length > 1;

  function handleSeasonSelect(selectedSeason: string): void {
    setIsSheetOpen(false);
    onSeasonChange(selectedSeason);
  }

  return (
    <>
      <DuesHeroCard
        label={`${season} season`}
        title={formatUnpaid(sumUnpaidCents(seasonBalances))}
        subtitle={
          duesCents === null ? undefined : `${formatMoney(duesCents)} a member`
        }
        balances={seasonBalances}
      >
        {(canSetDues || hasOtherSeasons) && (
          <Columns minColumnWidth={112}>
            {canSetDues && (
              <Button
                label="Set dues"
                variant="translucent"
                onPress={() => navigation.navigate("SetDues")}
              />
            )}
            {hasOtherSeasons && (
              <Button
                label="Seasons"
                variant="translucent"
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </Columns>
        )}
      </DuesHeroCard>
      {earlierUnpaidTotal && (
        <Banner
          tone="warning"
          icon="time"
          message={`${formatUnpaid(earlierUnpaidTotal.unpaidCents)} from ${preventLineBreaks(earlierUnpaidTotal.season)}`}
          action={{
            label: "See who",
            onPress: () => onSeasonChange(earlierUnpaidTotal.season),
          }}
        />
      )}
      {isSheetOpen && (
        <SelectSheet
          title="Seasons"
          options={seasonTotals.map(buildSeasonOption)}
          value={season}
          onSelect={handleSeasonSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
