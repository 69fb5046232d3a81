import type { ReactElement } from "react";

import { MetadataRow } from "@/components/MetadataRow";
import { SLOT_LABELS } from "@/constants/slots";
import { useOwnMembership, useRecords } from "@/hooks/use-lease";
import { getFirstName } from "@/lib/hunter-names";
import { findMembership } from "@shared/lib/record-lookup";
import { SLOTS, type Reservation } from "@shared/records/reservation";
import type { Stand } from "@shared/records/stand";
import { isStandReservable } from "@shared/rules/reservations";

import { useTodayReservations } from "../use-today-reservations";

export function TodayReservationsRow({
  stand,
}: {
  stand: Stand;
}): ReactElement | null {
  const ownUserId = useOwnMembership().userId;
  const memberships = useRecords("memberships");
  const reservations = useTodayReservations()
    .filter(({ standId }) => standId === stand.id)
    .sort(
      (first, second) => SLOTS.indexOf(first.slot) - SLOTS.indexOf(second.slot),
    );

  function describeReservation({ slot, userId }: Reservation): string {
    const displayName =
      findMembership(memberships, userId)?.displayName ?? "Reserved";
    return `${SLOT_LABELS[slot]}: ${userId === ownUserId ? "You" : getFirstName(displayName)}`;
  }

  if (!isStandReservable(stand)) return null;
  return (
    <MetadataRow icon="calendar-outline">
      {reservations.map(describeReservation).join(" · ") ||
        "Not reserved today"}
    </MetadataRow>
  );
}
