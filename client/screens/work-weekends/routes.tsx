import { Stack } from "@/navigation/stack";

import { AttendanceScreen } from "./AttendanceScreen";
import { SeasonAttendanceScreen } from "./SeasonAttendanceScreen";
import { WorkWeekendFormScreen } from "./WorkWeekendFormScreen";
import { WorkWeekendScreen } from "./WorkWeekendScreen";
import { WorkWeekendsScreen } from "./WorkWeekendsScreen";

export type WorkWeekendRoutes = {
  WorkWeekends: undefined;
  WorkWeekend: { workWeekendId: string };
  WorkWeekendForm: { workWeekendId?: string };
  Attendance: { workWeekendId: string };
  SeasonAttendance: undefined;
};

export const workWeekendBrowseScreens = (
  <>
    <Stack.Screen name="WorkWeekends" component={WorkWeekendsScreen} />
    <Stack.Screen name="WorkWeekend" component={WorkWeekendScreen} />
    <Stack.Screen name="SeasonAttendance" component={SeasonAttendanceScreen} />
  </>
);

export const workWeekendFullScreens = (
  <>
    <Stack.Screen name="WorkWeekendForm" component={WorkWeekendFormScreen} />
    <Stack.Screen name="Attendance" component={AttendanceScreen} />
  </>
);
