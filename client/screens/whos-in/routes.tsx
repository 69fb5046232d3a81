import { Stack } from "@/navigation/stack";

import { BackByScreen } from "./BackByScreen";
import { CheckInLogScreen } from "./CheckInLogScreen";
import { HunterScreen } from "./HunterScreen";
import { WhosInScreen } from "./WhosInScreen";

export type WhosInRoutes = {
  WhosIn: undefined;
  Hunter: { checkInId: string };
  CheckInLog: undefined;
  BackBy: { checkInId: string };
};

export const whosInBrowseScreens = (
  <>
    <Stack.Screen name="WhosIn" component={WhosInScreen} />
    <Stack.Screen name="Hunter" component={HunterScreen} />
    <Stack.Screen name="CheckInLog" component={CheckInLogScreen} />
  </>
);

export const whosInFullScreens = (
  <Stack.Screen name="BackBy" component={BackByScreen} />
);
