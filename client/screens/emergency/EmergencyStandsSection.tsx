import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { GroupLabel } from "@/components/GroupLabel";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowCard } from "@/components/RowCard";
import { RowGroup } from "@/components/RowGroup";
import { StandTile } from "@/components/StandTile";
import { useRecords } from "@/hooks/use-lease";
import { listGateDocuments, parseGateText } from "@/lib/gate-codes";
import { formatCoordinates, formatDistanceAndDirection } from "@/lib/geo";
import type { Coordinate } from "@shared/records/base";
import type { Stand } from "@shared/records/stand";

import type { EmergencyStands } from "./emergency";

interface StandCardProps {
  stand: Stand;
  origin: Coordinate | undefined;
}

function formatNameAndDistance({ stand, origin }: StandCardProps): string {
  return origin
    ? `${stand.name} · ${formatDistanceAndDirection(origin, stand)}`
    : stand.name;
}

function CampCard({ stand, origin }: StandCardProps): ReactElement {
  const { streetAddress, firstAidLocation } = stand.attributes;
  return (
    <RowGroup>
      <ListRow
        title={streetAddress || formatCoordinates(stand)}
        subtitle={formatNameAndDistance({ stand, origin })}
        leading={<StandTile type="camp" />}
      />
      {firstAidLocation ? (
        <ListRow
          title={firstAidLocation}
          subtitle={`First aid at ${stand.name}`}
          leading={<IconTile icon="medkit" tone="danger" />}
        />
      ) : null}
    </RowGroup>
  );
}

function EntranceCard({ stand, origin }: StandCardProps): ReactElement {
  const gateDocuments = listGateDocuments(useRecords("documents"), stand.id);
  return (
    <RowCard
      title="Emergency entrance"
      subtitle={formatNameAndDistance({ stand, origin })}
      leading={<StandTile type="gate" />}
    >
      <AppText selectable variant="small" tone="secondary">
        {formatCoordinates(stand)}
      </AppText>
      {gateDocuments.map(({ id, body }) => (
        <AppText key={id} variant="bodyStrong">
          Gate code: {parseGateText(body).code ?? body}
        </AppText>
      ))}
    </RowCard>
  );
}

interface EmergencyStandsSectionProps {
  stands: EmergencyStands;
  /** Distances are measured from here. */
  origin: Coordinate | undefined;
}

export function EmergencyStandsSection({
  stands: { camps, entrances, signalGates },
  origin,
}: EmergencyStandsSectionProps): ReactElement {
  const [signalGate] = signalGates;
  return (
    <>
      <GroupLabel title="Getting help to you" />
      {camps.map((stand) => (
        <CampCard key={stand.id} stand={stand} origin={origin} />
      ))}
      {entrances.map((stand) => (
        <EntranceCard key={stand.id} stand={stand} origin={origin} />
      ))}
      {signalGate && (
        <RowCard
          title="Cell signal"
          subtitle={formatNameAndDistance({ stand: signalGate, origin })}
          leading={<IconTile icon="cellular" tone="info" />}
        />
      )}
      {!camps.some(({ attributes }) => attributes.streetAddress) && (
        <Banner
          title="No street address yet"
          message="A manager can add one to the camp on the map."
        />
      )}
      {entrances.length === 0 && (
        <Banner
          title="No emergency entrance yet"
          message="A manager can mark a gate as one on the map."
        />
      )}
    </>
  );
}
