import { Stack } from "@/navigation/stack";

import { RemindersScreen } from "./RemindersScreen";

export type ReminderRoutes = { Reminders: undefined };

export const reminderFullScreens = (
  <Stack.Screen name="Reminders" component={RemindersScreen} />
);
