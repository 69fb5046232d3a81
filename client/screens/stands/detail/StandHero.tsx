import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { HeroCard } from "@/components/HeroCard";
import { StandTile } from "@/components/StandTile";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import { useStaleSinceLabel } from "@/hooks/use-time-labels";
import {
  formatInspectionWarning,
  formatShotWarning,
} from "@/screens/stands/stand-summary";
import {
  describeOccupants,
  getFirstName,
} from "@/screens/whos-in/hunter-names";
import { PendingBanner } from "@/screens/whos-in/PendingBanner";
import { useCheckIn } from "@/screens/whos-in/use-check-in";
import { useCheckOut } from "@/screens/whos-in/use-check-out";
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
  const checkIn = useCheckIn();
  const checkOut = useCheckOut();
  const ownCheckIn = useOwnCheckIn();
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
      <PendingBanner />
      {ownCheckIn?.stand.id === stand.id ? (
        <Button
          label="Check out"
          icon="log-out-outline"
          variant="blaze"
          size="hero"
          onPress={() => checkOut(ownCheckIn)}
        />
      ) : (
        <Button
          label="Check in here"
          icon="log-in-outline"
          variant="blaze"
          size="hero"
          onPress={() => checkIn(stand)}
        />
      )}
    </HeroCard>
  );
}
