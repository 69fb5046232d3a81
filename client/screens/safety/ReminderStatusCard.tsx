import type { ReactElement } from "react";
import { Linking } from "react-native";
import { addSeconds } from "date-fns/addSeconds";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { useAdapters, useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";

// Long enough to lock the phone, which is how a real reminder arrives.
const TEST_DELAY_SECONDS = 10;

function TestReminderButton(): ReactElement {
  const { clock, notifications } = useAdapters();
  const showToast = useToast();

  async function handlePress(): Promise<void> {
    try {
      await notifications.scheduleNotification({
        id: "test-reminder",
        title: "Test reminder",
        body: "This is how your check-out reminder looks and sounds.",
        at: addSeconds(clock.getNow(), TEST_DELAY_SECONDS),
      });
      showToast({
        message: `Lock your phone. It rings in about ${TEST_DELAY_SECONDS} seconds.`,
      });
    } catch {
      showToast({
        message:
          "This phone couldn't set the reminder. Restart it and try again.",
        tone: "danger",
      });
    }
  }

  return (
    <Button
      label="Test my reminder"
      icon="alarm"
      variant="blaze"
      size="large"
      onPress={handlePress}
    />
  );
}

export function ReminderStatusCard(): ReactElement {
  const {
    reminderStatusStore,
    requestReminderPermission,
    rescheduleReminders,
  } = useUserServices();
  const { permission, hasSchedulingFailed } = useStore(reminderStatusStore);
  const disabledTile = (
    <IconTile icon="notifications-off" size="large" isInverse />
  );

  if (permission === "denied")
    return (
      <HeroCard
        label="Check-out reminders"
        title="Turned off"
        subtitle="Nothing will ring if you forget to check out. Allow notifications for Standboard."
        leading={disabledTile}
      >
        <Button
          label="Open Settings"
          icon="settings"
          variant="blaze"
          size="large"
          onPress={() => Linking.openSettings()}
        />
      </HeroCard>
    );
  if (hasSchedulingFailed)
    return (
      <HeroCard
        label="Check-out reminders"
        title="Not working"
        subtitle="This phone couldn't set them. Set an alarm of your own for now."
        leading={disabledTile}
      >
        <Button
          label="Try again"
          icon="refresh"
          variant="blaze"
          size="large"
          onPress={rescheduleReminders}
        />
      </HeroCard>
    );
  if (permission !== "granted")
    return (
      <HeroCard
        label="Check-out reminders"
        title="Not set up"
        subtitle="Your phone needs your OK before it can ring."
        leading={disabledTile}
      >
        <Button
          label="Allow notifications"
          icon="notifications"
          variant="blaze"
          size="large"
          onPress={requestReminderPermission}
        />
      </HeroCard>
    );
  return (
    <HeroCard
      label="Check-out reminders"
      title="Turned on"
      subtitle="They ring with no signal and with the app closed."
      leading={<IconTile icon="notifications" size="large" isInverse />}
    >
      <TestReminderButton />
    </HeroCard>
  );
}
