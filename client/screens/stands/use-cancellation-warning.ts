import { useLeaseView } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { formatCount } from "@shared/lib/number-format";

/** Says how many reservations closing the stand would cancel, or returns null if it has none. */
export function useCancellationWarning(
  standId: string | undefined,
): string | null {
  const today = useToday();
  const reservationCount = useLeaseView(
    ({ records }) =>
      records.reservations.filter(
        (reservation) =>
          reservation.standId === standId &&
          reservation.status === "active" &&
          reservation.date >= today,
      ).length,
  );
  return reservationCount > 0
    ? `This cancels ${formatCount(reservationCount, "upcoming reservation")}.`
    : null;
}
