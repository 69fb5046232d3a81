import type { ReactElement } from "react";

import { Columns } from "@/components/Columns";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { StatisticTile } from "@/components/StatisticTile";
import { useRecord } from "@/hooks/use-lease";
import { StandLinkRow } from "@/screens/common/StandLinkRow";
import { formatNumber } from "@shared/lib/number-format";
import type { Harvest } from "@shared/records/harvest";

export function HarvestFacts({ harvest }: { harvest: Harvest }): ReactElement {
  const { points, spreadIn, weightLb, tagNumber } = harvest;
  const stand = useRecord("stands", harvest.standId);
  const hasMeasurement = (points ?? spreadIn ?? weightLb) !== null;

  return (
    <>
      {hasMeasurement && (
        <Columns minColumnWidth={104}>
          {points !== null && (
            <StatisticTile
              icon="trophy"
              label="Points"
              value={String(points)}
            />
          )}
          {spreadIn !== null && (
            <StatisticTile
              icon={{ material: "ruler" }}
              tone="info"
              label="Spread (in)"
              value={formatNumber(spreadIn)}
            />
          )}
          {weightLb !== null && (
            <StatisticTile
              icon={{ material: "weight" }}
              tone="warning"
              label="Weight (lb)"
              value={formatNumber(weightLb)}
            />
          )}
        </Columns>
      )}
      <RowGroup>
        <ListRow
          title={tagNumber || "None entered"}
          subtitle="Tag or MLD number"
          leading={<IconTile icon="pricetag" tone="neutral" size="small" />}
        />
        {stand && <StandLinkRow stand={stand} />}
      </RowGroup>
    </>
  );
}
