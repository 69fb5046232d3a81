import { useRecords } from "@/hooks/use-lease";
import { usePresences } from "@/hooks/use-presences";

import { useTodayReservations } from "../use-today-reservations";
import { listPinStatuses, type PinStatus } from "./pin-status";

/** Includes archived stands. */
export function usePinStatuses(propertyId: string): PinStatus[] {
  const stands = useRecords("stands");
  const presences = usePresences();
  const reservations = useTodayReservations();
  return listPinStatuses(
    stands.filter((stand) => stand.propertyId === propertyId),
    presences,
    reservations,
  );
}
