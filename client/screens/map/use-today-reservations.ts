import { useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import type { Reservation } from "@shared/records/reservation";
import { findOverlappingReservations } from "@shared/rules/reservations";

/** Returns today's active reservations, on every stand. */
export function useTodayReservations(): Reservation[] {
  const reservations = useRecords("reservations");
  const today = useToday();
  return findOverlappingReservations(reservations, {
    date: today,
    slot: "all",
  });
}
