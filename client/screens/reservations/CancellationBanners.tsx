import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useRecords } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useToday } from "@/hooks/use-now";
import { STAND_TAKEN_MESSAGE } from "@shared/mutations/reservation";
import type { Reservation } from "@shared/records/reservation";
import { hasCancellationNotice } from "@shared/rules/working-set";

import { formatReservation } from "./reservation-labels";
import { compareReservations } from "./upcoming-reservations";
import { useOwnReservations } from "./use-reservations";

// Closing a stand can cancel many reservations. Each dismissal reveals the next.
const MAX_BANNER_COUNT = 2;

function describeCancellation({ cancellationReason }: Reservation): {
  title: string;
  cause: string;
} {
  switch (cancellationReason) {
    case "displaced":
      return {
        title: STAND_TAKEN_MESSAGE,
        cause: "Someone with no signal booked it first.",
      };
    case "stand_unavailable":
      return {
        title: "Reservation canceled.",
        cause: "A manager closed this stand.",
      };
    default:
      return {
        title: "Reservation canceled.",
        cause: "A manager canceled it.",
      };
  }
}

function CancellationBanner({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const stands = useRecords("stands");
  const today = useToday();
  const submitMutation = useSubmitMutation();
  const { title, cause } = describeCancellation(reservation);

  return (
    <Banner
      tone="danger"
      title={title}
      message={`${formatReservation(reservation, stands, today)}\n${cause}`}
      onDismiss={() =>
        submitMutation("reservation.dismissCancellation", {
          id: reservation.id,
        })
      }
    />
  );
}

/** The user's accepted reservations that someone else ended. `SyncBanners` shows the rejected ones. */
export function CancellationBanners(): ReactElement {
  const reservations = useOwnReservations()
    .filter(hasCancellationNotice)
    .sort(compareReservations)
    .slice(0, MAX_BANNER_COUNT);

  return (
    <>
      {reservations.map((reservation) => (
        <CancellationBanner key={reservation.id} reservation={reservation} />
      ))}
    </>
  );
}
