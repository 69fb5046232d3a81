import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import { useUserServices } from "@/hooks/use-services";
import { useStackNavigation } from "@/navigation/stack";

export function ReminderBanner(): ReactElement | null {
  const navigation = useStackNavigation();
  const { reminderStatusStore, rescheduleReminders } = useUserServices();
  const { permission, hasSchedulingFailed } = useStore(reminderStatusStore);
  const ownCheckIn = useOwnCheckIn();
  // The first check-in prompts for the permission, so until then "undetermined" needs no warning.
  const isReminderNeeded =
    ownCheckIn !== null && ownCheckIn.stand.type !== "camp";

  if (
    permission === "denied" ||
    (permission === "undetermined" && isReminderNeeded)
  )
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Check-out reminders are off"
        message="Nothing will ring after dark."
        action={{
          label: "Turn on",
          onPress: () => navigation.navigate("Reminders"),
        }}
      />
    );
  if (!hasSchedulingFailed) return null;
  return (
    <Banner
      tone="danger"
      icon="notifications-off"
      title="Your reminders couldn't be set"
      action={{ label: "Try again", onPress: rescheduleReminders }}
    />
  );
}
