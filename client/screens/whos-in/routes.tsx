import { Stack } from "@/navigation/stack";

import { WhosInScreen } from "./WhosInScreen";

export type WhosInRoutes = {
  WhosIn: undefined;
  Hunter: { checkInId: string };
  CheckInLog: undefined;
  BackBy: { checkInId: string };
};

export const whosInScreens = (
  <Stack.Screen name="WhosIn" component={WhosInScreen} />
);

export const whosInFullScreens = <></>;
