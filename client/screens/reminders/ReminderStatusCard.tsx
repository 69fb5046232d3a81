import type { ReactElement } from "react";
import { Linking } from "react-native";
import { addSeconds } from "date-fns/addSeconds";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { Button, type Action } from "@/components/Button";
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

interface ReminderErrorCardProps {
  title: string;
  message: string;
  action: Action;
}

function ReminderErrorCard({
  title,
  message,
  action,
}: ReminderErrorCardProps): ReactElement {
  return (
    <HeroCard
      label="Check-out reminders"
      title={title}
      leading={<IconTile icon="notifications-off" size="large" isInverse />}
    >
      <Banner isOnBrand tone="danger" message={message} />
      <Button {...action} variant="blaze" size="large" />
    </HeroCard>
  );
}

export function ReminderStatusCard(): ReactElement {
  const {
    reminderStatusStore,
    requestReminderPermission,
    rescheduleReminders,
  } = useUserServices();
  const { permission, hasSchedulingFailed } = useStore(reminderStatusStore);

  if (permission === "denied")
    return (
      <ReminderErrorCard
        title="Turned off"
        message="Nothing will ring if you forget to check out. Allow notifications for Standboard."
        action={{
          label: "Open Settings",
          onPress: () => Linking.openSettings(),
        }}
      />
    );
  if (hasSchedulingFailed)
    return (
      <ReminderErrorCard
        title="Not working"
        message="This phone couldn't set them. Set an alarm of your own for now."
        action={{ label: "Try again", onPress: rescheduleReminders }}
      />
    );
  if (permission !== "granted")
    return (
      <ReminderErrorCard
        title="Not set up"
        message="Nothing will ring until you allow notifications."
        action={{
          label: "Allow notifications",
          onPress: requestReminderPermission,
        }}
      />
    );
  return (
    <HeroCard
      label="Check-out reminders"
      title="Turned on"
      subtitle="They work with no signal, even when the app is closed."
      leading={<IconTile icon="notifications" size="large" isInverse />}
    >
      <TestReminderButton />
    </HeroCard>
  );
}
