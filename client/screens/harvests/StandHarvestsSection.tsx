import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";

import { getLogPeriod, listPeriodHarvests } from "./harvest-lists";
import { HarvestRow } from "./HarvestRow";

const COLLAPSED_ROW_COUNT = 3;

export function StandHarvestsSection({
  standId,
}: {
  standId: string;
}): ReactElement {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const harvests = listPeriodHarvests(
    useRecords("harvests").filter((harvest) => harvest.standId === standId),
    getLogPeriod(useLease(), 0),
  );
  const visibleHarvests = isExpanded
    ? harvests
    : harvests.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <SectionHeader
        title="Harvests"
        trailing={
          harvests.length > 0 && (
            <Badge label={`${harvests.length} this season`} />
          )
        }
      />
      {visibleHarvests.map((harvest) => (
        <HarvestRow key={harvest.id} harvest={harvest} today={today} />
      ))}
      {visibleHarvests.length < harvests.length && (
        <Button
          label={`Show all ${harvests.length} harvests`}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {harvests.length === 0 && (
        <Card>
          <AppText tone="secondary">Nothing taken here this season.</AppText>
        </Card>
      )}
    </>
  );
}
