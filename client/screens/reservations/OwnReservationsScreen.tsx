import { memo, useState, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { GroupedList } from "@/components/GroupedList";
import { PendingBadge } from "@/components/PendingBadge";
import { RowCard } from "@/components/RowCard";
import { StandTile } from "@/components/StandTile";
import {
  useIsPending,
  useLease,
  useOwnMembership,
  useRecord,
} from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import type { LocalDate } from "@shared/records/base";
import type { Reservation } from "@shared/records/reservation";
import { countWeeklyHunts } from "@shared/rules/reservations";

import {
  formatHuntCount,
  formatHuntTime,
  formatWeek,
} from "./reservation-labels";
import { ReservationSheet } from "./ReservationSheet";
import {
  groupReservationsByWeek,
  listUpcomingReservations,
  type WeekSection,
} from "./upcoming-reservations";
import { useOwnReservations } from "./use-reservations";

interface ReservationRowProps {
  reservation: Reservation;
  today: LocalDate;
  onOpen: (reservationId: string) => void;
}

const ReservationRow = memo(function ReservationRow({
  reservation,
  today,
  onOpen,
}: ReservationRowProps): ReactElement | null {
  const stand = useRecord("stands", reservation.standId);
  const isPending = useIsPending(reservation.id);
  if (!stand) return null;
  return (
    <RowCard
      title={stand.name}
      subtitle={formatHuntTime(reservation, today)}
      leading={<StandTile type={stand.type} />}
      trailing={isPending && <PendingBadge />}
      hasChevron
      onPress={() => onOpen(reservation.id)}
    />
  );
});

export function OwnReservationsScreen({
  navigation,
}: ScreenProps<"OwnReservations">): ReactElement {
  const { weeklyHuntLimit } = useLease();
  const { userId } = useOwnMembership();
  const today = useToday();
  const reservations = useOwnReservations();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function formatSectionTitle(monday: LocalDate): string {
    const huntCount = countWeeklyHunts(reservations, userId, monday);
    return `${formatWeek(monday, today)} · ${formatHuntCount(huntCount, weeklyHuntLimit)}`;
  }

  return (
    <LeaseScreenLayout title="My reservations">
      <GroupedList<Reservation, WeekSection>
        sections={groupReservationsByWeek(
          listUpcomingReservations(reservations, { date: today, slot: "am" }),
        )}
        renderItem={({ item }) => (
          <ReservationRow
            reservation={item}
            today={today}
            onOpen={setSelectedId}
          />
        )}
        getSectionTitle={(section) => formatSectionTitle(section.key)}
        ListEmptyComponent={
          <EmptyState
            illustration="calendar"
            title="No hunts coming up"
            message="The stands that you reserve show up here."
            action={{ label: "See open stands", onPress: navigation.goBack }}
          />
        }
      />
      {selectedId && (
        <ReservationSheet
          reservationId={selectedId}
          onClose={() => setSelectedId(null)}
        />
      )}
    </LeaseScreenLayout>
  );
}
