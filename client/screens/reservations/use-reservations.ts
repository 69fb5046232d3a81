import { useShallow } from "zustand/react/shallow";

import { useIsReadOnly, useLeaseView } from "@/hooks/use-lease";
import type { Reservation } from "@shared/records/reservation";
import { canMemberReserve } from "@shared/rules/reservations";

/** Includes cancelled reservations. */
export function useOwnReservations(): Reservation[] {
  return useLeaseView(
    useShallow(({ records, membership }) =>
      records.reservations.filter(({ userId }) => userId === membership.userId),
    ),
  );
}

/** Returns the stand's active reservations. A change on another stand causes no render. */
export function useStandReservations(standId: string): Reservation[] {
  return useLeaseView(
    useShallow(({ records }) =>
      records.reservations.filter(
        (reservation) =>
          reservation.standId === standId && reservation.status === "active",
      ),
    ),
  );
}

export function useCanReserve(): boolean {
  const isReadOnly = useIsReadOnly();
  const isPermitted = useLeaseView(({ membership, lease }) =>
    canMemberReserve(membership, lease),
  );
  return isPermitted && !isReadOnly;
}
