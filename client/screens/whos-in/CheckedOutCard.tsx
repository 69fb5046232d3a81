import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { MetadataRow } from "@/components/MetadataRow";
import { SplitRow } from "@/components/SplitRow";
import { StandTile } from "@/components/StandTile";
import { useCurrentSlot } from "@/hooks/use-current-slot";
import { useLease, useOwnMembership, useRecords } from "@/hooks/use-lease";
import { formatClockTime } from "@/lib/time-format";
import { ReserveLink } from "@/screens/reservations/ReserveLink";
import { findRecord } from "@shared/lib/record-lookup";
import type { Slot } from "@shared/records/reservation";
import { computeSunset } from "@shared/rules/due-time";

import { PendingCheckInBanner } from "./PendingCheckInBanner";
import { listRemainingReservations } from "./remaining-reservations";

const RESERVATION_LABELS: Record<Slot, string> = {
  am: "Your stand this morning",
  pm: "Your stand this evening",
  all: "Your stand today",
};

interface CheckedOutCardProps {
  onCheckIn: () => void;
}

/** Renders nothing on a lease with no stand to check in at. */
export function CheckedOutCard({
  onCheckIn,
}: CheckedOutCardProps): ReactElement | null {
  const { timeZone } = useLease();
  const { userId } = useOwnMembership();
  const stands = useRecords("stands");
  const reservations = useRecords("reservations");
  const currentSlot = useCurrentSlot();

  const [reservation] = listRemainingReservations(
    reservations,
    userId,
    currentSlot,
  );
  const reservedStand = findRecord(stands, reservation?.standId);
  const sunsetStand =
    reservedStand ?? stands.find((stand) => !stand.isArchived);
  if (!sunsetStand) return null;
  const sunset = computeSunset(currentSlot.date, timeZone, sunsetStand);

  return (
    <HeroCard
      label={
        reservation
          ? RESERVATION_LABELS[reservation.slot]
          : "You're not checked in"
      }
      title={reservedStand?.name ?? "Heading out?"}
      maxTitleLineCount={2}
      leading={
        reservedStand ? (
          <StandTile type={reservedStand.type} size="large" isInverse />
        ) : (
          <IconTile icon="footsteps" size="large" isInverse />
        )
      }
    >
      <PendingCheckInBanner />
      <Button
        label="Check in"
        icon="log-in"
        variant="blaze"
        size="hero"
        onPress={onCheckIn}
      />
      <SplitRow trailing={<ReserveLink />}>
        {sunset && (
          <MetadataRow
            icon={{ material: "weather-sunset" }}
            tone="onBrandSecondary"
          >
            Sunset {formatClockTime(sunset, timeZone)}
          </MetadataRow>
        )}
      </SplitRow>
    </HeroCard>
  );
}
