import { Stack } from "@/navigation/stack";

import { DarkTimeScreen } from "./DarkTimeScreen";
import { LeaseDetailsScreen } from "./LeaseDetailsScreen";
import { LeaseSettingsScreen } from "./LeaseSettingsScreen";
import { ReservationRulesScreen } from "./ReservationRulesScreen";
import { SeasonDatesScreen } from "./SeasonDatesScreen";

export type SettingsRoutes = {
  LeaseSettings: undefined;
  LeaseDetails: undefined;
  ReservationRules: undefined;
  DarkTime: undefined;
  SeasonDates: undefined;
};

export const settingsBrowseScreens = (
  <Stack.Screen name="LeaseSettings" component={LeaseSettingsScreen} />
);

export const settingsFullScreens = (
  <>
    <Stack.Screen name="LeaseDetails" component={LeaseDetailsScreen} />
    <Stack.Screen name="ReservationRules" component={ReservationRulesScreen} />
    <Stack.Screen name="DarkTime" component={DarkTimeScreen} />
    <Stack.Screen name="SeasonDates" component={SeasonDatesScreen} />
  </>
);
