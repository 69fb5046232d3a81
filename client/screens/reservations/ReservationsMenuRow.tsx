import type { ReactElement } from "react";

import { useCurrentSlot } from "@/hooks/use-current-slot";
import { useRecords } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

import { formatReservation } from "./reservation-labels";
import { listUpcomingReservations } from "./upcoming-reservations";
import { useCanReserve, useOwnReservations } from "./use-reservations";

export function ReservationsMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const stands = useRecords("stands");
  const currentSlot = useCurrentSlot();
  const [nextReservation] = listUpcomingReservations(
    useOwnReservations(),
    currentSlot,
  );
  const emptySummary = useCanReserve()
    ? "Pick a stand for your next hunt"
    : "See who has which stand";

  return (
    <MenuRow
      icon="calendar"
      title="Reservations"
      summary={
        nextReservation
          ? `Next: ${formatReservation(nextReservation, stands, currentSlot.date)}`
          : emptySummary
      }
      onPress={() => navigation.navigate("Reservations")}
    />
  );
}
