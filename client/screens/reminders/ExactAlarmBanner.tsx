import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useLeasePreference } from "@/hooks/use-lease-preference";

import {
  isExactAlarmDeniedByDefault,
  openExactAlarmSetting,
} from "./exact-alarms";

/** expo-notifications does not expose the permission's state, so this stays until it is dismissed. */
export function ExactAlarmBanner(): ReactElement | null {
  const [isDismissed, setIsDismissed] = useLeasePreference(
    "isExactAlarmBannerDismissed",
  );
  if (isDismissed || !isExactAlarmDeniedByDefault()) return null;
  return (
    <Banner
      tone="warning"
      icon="alarm"
      title="Your reminder can be an hour late"
      message="Allow Standboard under Alarms & reminders, then dismiss this."
      action={{ label: "Open setting", onPress: openExactAlarmSetting }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
