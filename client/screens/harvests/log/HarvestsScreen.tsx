import { useState, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { useIsReadOnly, useLease, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import {
  getLogPeriod,
  listPeriodHarvests,
} from "@/screens/harvests/harvest-lists";
import { getSeasonOffset } from "@shared/rules/seasons";

import { HarvestList } from "./HarvestList";
import { PastSeasonLog } from "./PastSeasonLog";
import { SeasonStepper } from "./SeasonStepper";
import { SeasonSummaryCard } from "./SeasonSummaryCard";

export function HarvestsScreen({
  navigation,
}: ScreenProps<"Harvests">): ReactElement {
  const lease = useLease();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  // Until the lease's season starts, today's harvests belong to the log before it.
  const todaySeasonOffset = Math.min(getSeasonOffset(lease, today), 0);
  const [seasonOffset, setSeasonOffset] = useState(todaySeasonOffset);
  const period = getLogPeriod(lease, seasonOffset);
  const cachedHarvests = listPeriodHarvests(useRecords("harvests"), period);
  const seasonStepper = (
    <SeasonStepper
      seasonName={period.seasonName}
      seasonOffset={seasonOffset}
      onChange={setSeasonOffset}
    />
  );

  return (
    <LeaseScreenLayout title="Harvests">
      {seasonOffset === 0 ? (
        <HarvestList
          harvests={cachedHarvests}
          header={
            <>
              {seasonStepper}
              <SeasonSummaryCard period={period} harvests={cachedHarvests} />
            </>
          }
          emptyState={
            <EmptyState
              illustration="harvest"
              title="No harvests yet"
              message="Log one from the stand or the skinning shed. No signal needed."
            />
          }
        />
      ) : (
        <PastSeasonLog
          // The key reloads the pages when the season changes or one of its harvests leaves the cache.
          key={`${period.from} ${cachedHarvests.length}`}
          period={period}
          cachedHarvests={cachedHarvests}
          seasonStepper={seasonStepper}
        />
      )}
      {!isReadOnly && seasonOffset >= todaySeasonOffset && (
        <FloatingActionButton
          icon="add"
          label="Log harvest"
          onPress={() => navigation.navigate("HarvestForm", {})}
        />
      )}
    </LeaseScreenLayout>
  );
}
