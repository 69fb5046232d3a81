export type MapRoutes = {
  Map: { standId?: string } | undefined;
  MoveStand: { standId: string };
};

export const mapBrowseScreens = <></>;
export const mapFullScreens = <></>;
