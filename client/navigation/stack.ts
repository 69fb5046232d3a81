import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { AccountRoutes } from "@/screens/account/routes";
import type { AuthRoutes } from "@/screens/auth/routes";
import type { ChatRoutes } from "@/screens/chat/routes";
import type { DocumentRoutes } from "@/screens/documents/routes";
import type { DuesRoutes } from "@/screens/dues/routes";
import type { EmergencyRoutes } from "@/screens/emergency/routes";
import type { HarvestRoutes } from "@/screens/harvests/routes";
import type { LeaseHomeRoutes } from "@/screens/lease-home/routes";
import type { LeasePickerRoutes } from "@/screens/lease-picker/routes";
import type { MapRoutes } from "@/screens/map/routes";
import type { MemberRoutes } from "@/screens/members/routes";
import type { ReminderRoutes } from "@/screens/reminders/routes";
import type { ReservationRoutes } from "@/screens/reservations/routes";
import type { SettingsRoutes } from "@/screens/settings/routes";
import type { StandRoutes } from "@/screens/stands/routes";
import type { SubscriptionRoutes } from "@/screens/subscription/routes";
import type { SyncRoutes } from "@/screens/sync/routes";
import type { TaskRoutes } from "@/screens/tasks/routes";
import type { WhosInRoutes } from "@/screens/whos-in/routes";
import type { WorkWeekendRoutes } from "@/screens/work-weekends/routes";

export type TabRoutes = Record<
  "WhosInTab" | "MapTab" | "TasksTab" | "ChatTab" | "LeaseTab",
  undefined
>;

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AuthRoutes &
  LeaseHomeRoutes &
  LeasePickerRoutes &
  MapRoutes &
  MemberRoutes &
  EmergencyRoutes &
  ReminderRoutes &
  SyncRoutes &
  StandRoutes &
  TaskRoutes &
  DocumentRoutes &
  ReservationRoutes &
  SettingsRoutes &
  ChatRoutes &
  WorkWeekendRoutes &
  HarvestRoutes &
  DuesRoutes &
  SubscriptionRoutes &
  WhosInRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const Stack = createNativeStackNavigator<Routes>();

/** Each screen renders its own header. */
export const STACK_OPTIONS = { headerShown: false };

export function useStackNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
