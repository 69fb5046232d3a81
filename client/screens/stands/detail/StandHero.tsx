import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { HeroCard } from "@/components/HeroCard";
import { StandTile } from "@/components/StandTile";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useStaleSinceLabel } from "@/hooks/use-time-labels";
import { describeOccupants, getFirstName } from "@/lib/hunter-names";
import {
  formatInspectionWarning,
  formatShotWarning,
} from "@/screens/stands/stand-summary";
import { CheckInButton } from "@/screens/whos-in/CheckInButton";
import { PendingCheckInBanner } from "@/screens/whos-in/PendingCheckInBanner";
import { findRecord } from "@shared/lib/record-lookup";
import type { Stand } from "@shared/records/stand";

interface StandHeroProps {
  stand: Stand;
  occupantNames: string[];
}

export function StandHero({
  stand,
  occupantNames,
}: StandHeroProps): ReactElement {
  const properties = useRecords("properties");
  const staleSinceLabel = useStaleSinceLabel();
  const vacancyLabel = staleSinceLabel
    ? `Nobody here as of ${staleSinceLabel}`
    : "Nobody's checked in here";
  const propertyName =
    properties.length > 1 && findRecord(properties, stand.propertyId)?.name;
  const shotWarning = formatShotWarning(stand);
  const inspectionWarning = formatInspectionWarning(stand, useToday());

  return (
    <HeroCard
      label={[STAND_TYPE_STYLES[stand.type].label, propertyName]
        .filter(Boolean)
        .join(" · ")}
      title={stand.name}
      subtitle={
        occupantNames.length > 0
          ? describeOccupants(occupantNames.map(getFirstName))
          : vacancyLabel
      }
      leading={<StandTile type={stand.type} size="large" isInverse />}
    >
      {shotWarning && <Banner isOnBrand tone="danger" title={shotWarning} />}
      {inspectionWarning && (
        <Banner isOnBrand tone="warning" title={inspectionWarning} />
      )}
      <PendingCheckInBanner />
      <CheckInButton stand={stand} hasIcon />
    </HeroCard>
  );
}
