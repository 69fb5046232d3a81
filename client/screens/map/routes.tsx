import { Stack } from "@/navigation/stack";

import { MapScreen } from "./MapScreen";

export type MapRoutes = {
  Map: { standId?: string } | undefined;
  MoveStand: { standId: string };
  BoundaryEditor: undefined;
  Properties: undefined;
};

export const mapBrowseScreens = (
  <Stack.Screen name="Map" component={MapScreen} />
);
export const mapFullScreens = <></>;
