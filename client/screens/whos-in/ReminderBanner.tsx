import type { ReactElement } from "react";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import { useServices, useUserServices } from "@/hooks/use-services";
import { useStackNavigation } from "@/navigation/stack";
import { ExactAlarmBanner } from "@/screens/reminders/ExactAlarmBanner";

const MAX_CLOCK_LAG_MINUTES = 5;

/** True while the phone's clock reads earlier than the server's did at its last response. */
function useIsClockSlow(): boolean {
  const serverTime = useStore(useUserServices().serverTimeStore);
  return useStore(
    useServices().nowStore,
    (now) =>
      serverTime !== null &&
      differenceInMinutes(serverTime, now) > MAX_CLOCK_LAG_MINUTES,
  );
}

export function ReminderBanner(): ReactElement | null {
  const navigation = useStackNavigation();
  const { reminderStatusStore, rescheduleReminders } = useUserServices();
  const { permission, hasSchedulingFailed } = useStore(reminderStatusStore);
  const ownCheckIn = useOwnCheckIn();
  const isClockSlow = useIsClockSlow();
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
  if (hasSchedulingFailed)
    return (
      <Banner
        tone="danger"
        icon="notifications-off"
        title="Your reminders couldn't be set"
        action={{ label: "Try again", onPress: rescheduleReminders }}
      />
    );
  if (isClockSlow)
    return (
      <Banner
        tone="warning"
        icon="time"
        title="This phone's clock is slow"
        message="Reminders will ring at the wrong time. Correct the date and time in your phone's settings."
      />
    );
  return isReminderNeeded ? <ExactAlarmBanner /> : null;
}
