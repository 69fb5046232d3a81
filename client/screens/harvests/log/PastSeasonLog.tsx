import { useEffect, useEffectEvent, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { useHistoryPages } from "@/hooks/use-history-pages";
import {
  listPeriodHarvests,
  type LogPeriod,
} from "@/screens/harvests/harvest-lists";
import { mergeRecords } from "@shared/lib/record-merge";
import type { Harvest } from "@shared/records/harvest";

import { HarvestList } from "./HarvestList";
import { SeasonSummaryCard } from "./SeasonSummaryCard";

interface PastSeasonLogProps {
  period: LogPeriod;
  /** The period's pending and unreviewed harvests. They replace the server's copies. */
  cachedHarvests: Harvest[];
  seasonStepper: ReactElement;
}

/** Loads every page of the period, because its totals and its CSV file need all of them. */
export function PastSeasonLog({
  period,
  cachedHarvests,
  seasonStepper,
}: PastSeasonLogProps): ReactElement {
  const { items, hasNextPage, errorMessage, loadNextPage } =
    useHistoryPages<Harvest>("harvests", { from: period.from, to: period.to });
  const harvests = listPeriodHarvests(
    mergeRecords({ harvests: items }, { harvests: cachedHarvests }).harvests,
    period,
  );

  const requestNextPage = useEffectEvent(loadNextPage);
  useEffect(() => {
    void requestNextPage();
  }, [items.length]);

  function renderSummary(): ReactElement {
    if (errorMessage)
      return (
        <EmptyState
          illustration="no-signal"
          title={`The ${period.seasonName} season didn't load`}
          message={errorMessage}
          action={{ label: "Try again", onPress: loadNextPage }}
        />
      );
    if (hasNextPage) return <LoadingState label="Loading the season…" />;
    return <SeasonSummaryCard period={period} harvests={harvests} />;
  }

  return (
    <HarvestList
      harvests={harvests}
      header={
        <>
          {seasonStepper}
          {renderSummary()}
        </>
      }
      emptyState={
        hasNextPage ? null : (
          <EmptyState
            illustration="harvest"
            title="Nothing was logged"
            message={`The ${period.seasonName} season has no harvests.`}
          />
        )
      }
    />
  );
}
