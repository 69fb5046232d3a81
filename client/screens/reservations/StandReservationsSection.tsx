import { useState, type ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { PendingBadge } from "@/components/PendingBadge";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useIsPending, useOwnMembership } from "@/hooks/use-lease";
import { useDisplayName } from "@/hooks/use-member-name";
import { useToday } from "@/hooks/use-now";
import { useStackNavigation } from "@/navigation/stack";
import type { LocalDate } from "@shared/records/base";
import type { Reservation } from "@shared/records/reservation";

import { formatHuntTime } from "./reservation-labels";
import { ReservationSheet } from "./ReservationSheet";
import { listUpcomingReservations } from "./upcoming-reservations";
import { useCanReserve, useStandReservations } from "./use-reservations";

const MAX_ROW_COUNT = 3;

interface HolderRowProps {
  reservation: Reservation;
  today: LocalDate;
  onPress: () => void;
}

function HolderRow({
  reservation,
  today,
  onPress,
}: HolderRowProps): ReactElement {
  const isPending = useIsPending(reservation.id);
  const isOwn = useOwnMembership().userId === reservation.userId;
  const name = useDisplayName(reservation.userId);

  return (
    <ListRow
      title={formatHuntTime(reservation, today)}
      subtitle={`Reserved by ${isOwn ? "you" : name}`}
      leading={<Avatar name={name} size="small" />}
      trailing={isPending && <PendingBadge />}
      hasChevron
      onPress={onPress}
    />
  );
}

export function StandReservationsSection({
  standId,
}: {
  standId: string;
}): ReactElement {
  const navigation = useStackNavigation();
  const today = useToday();
  const canReserve = useCanReserve();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const reservations = listUpcomingReservations(useStandReservations(standId), {
    date: today,
    slot: "am",
  });
  const hiddenCount = reservations.length - MAX_ROW_COUNT;

  function openGrid(): void {
    navigation.navigate("Reservations", { standId });
  }

  return (
    <>
      <SectionHeader
        title="Reservations"
        subtitle={
          reservations[0]?.date === today ? undefined : "Open all day today"
        }
        trailing={
          canReserve && (
            <Button
              label="Reserve"
              icon="calendar"
              size="small"
              onPress={openGrid}
            />
          )
        }
      />
      {reservations.length > 0 && (
        <RowGroup>
          {reservations.slice(0, MAX_ROW_COUNT).map((reservation) => (
            <HolderRow
              key={reservation.id}
              reservation={reservation}
              today={today}
              onPress={() => setSelectedId(reservation.id)}
            />
          ))}
          {hiddenCount > 0 && (
            <ListRow
              title={`See ${hiddenCount} more`}
              titleTone="primary"
              hasChevron
              onPress={openGrid}
            />
          )}
        </RowGroup>
      )}
      {selectedId && (
        <ReservationSheet
          reservationId={selectedId}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
