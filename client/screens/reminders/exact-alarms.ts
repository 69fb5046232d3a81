import { Linking, Platform } from "react-native";

const ANDROID_12_API_LEVEL = 31;
const ANDROID_14_API_LEVEL = 34;

export function hasExactAlarmSetting(): boolean {
  return Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL;
}

export function isExactAlarmDeniedByDefault(): boolean {
  return Platform.OS === "android" && Platform.Version >= ANDROID_14_API_LEVEL;
}

export function openExactAlarmSetting(): Promise<void> {
  // Some manufacturers ship no activity for this intent.
  return Linking.sendIntent(
    "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
  ).catch(() => Linking.openSettings());
}
