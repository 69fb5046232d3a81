export type ReservationRoutes = {
  Reservations: { standId?: string } | undefined;
};

export const reservationBrowseScreens = <></>;
export const reservationFullScreens = <></>;
