import type { Coordinate } from "@shared/records/base";

export type StandRoutes = {
  StandDetail: { standId: string };
  StandForm: { standId?: string; position?: Coordinate };
};

export const standBrowseScreens = <></>;
export const standFullScreens = <></>;
