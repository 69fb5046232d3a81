import { Stack } from "@/navigation/stack";

import { BoundaryEditorScreen } from "./boundary/BoundaryEditorScreen";
import { MapScreen } from "./MapScreen";
import { MoveStandScreen } from "./MoveStandScreen";
import { PropertiesScreen } from "./properties/PropertiesScreen";

export type MapRoutes = {
  Map: { standId?: string } | undefined;
  MoveStand: { standId: string };
  BoundaryEditor: undefined;
  Properties: undefined;
};

export const mapBrowseScreens = (
  <>
    <Stack.Screen name="Map" component={MapScreen} />
    <Stack.Screen name="Properties" component={PropertiesScreen} />
  </>
);

export const mapFullScreens = (
  <>
    <Stack.Screen name="MoveStand" component={MoveStandScreen} />
    <Stack.Screen name="BoundaryEditor" component={BoundaryEditorScreen} />
  </>
);
