import { Stack } from "@/navigation/stack";

import { OwnReservationsScreen } from "./OwnReservationsScreen";
import { ReservationsScreen } from "./ReservationsScreen";

export type ReservationRoutes = {
  /** `standId` selects that stand's property and puts the stand first. */
  Reservations: { standId?: string } | undefined;
  OwnReservations: undefined;
};

export const reservationBrowseScreens = (
  <>
    <Stack.Screen name="Reservations" component={ReservationsScreen} />
    <Stack.Screen name="OwnReservations" component={OwnReservationsScreen} />
  </>
);
