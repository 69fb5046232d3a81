import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Card } from "@/components/Card";
import { SwitchRow } from "@/components/SwitchRow";
import { TextLink } from "@/components/TextLink";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useLeasePreference } from "@/hooks/use-lease-preference";
import { useNow } from "@/hooks/use-now";
import { useUserServices } from "@/hooks/use-services";
import { useTimeFormatter } from "@/hooks/use-time-labels";
import { useToast } from "@/hooks/use-toast";
import { getFirstName } from "@/lib/hunter-names";
import type { CheckInDetails } from "@/lib/presence";
import { useStackNavigation } from "@/navigation/stack";
import { findWatchedCheckIn } from "@/services/reminder-plan";
import { computeDueAt, computeOverdueAt } from "@shared/rules/due-time";

/** Offers a reminder for the time at which another hunter becomes overdue, while that time is ahead. */
export function WatchCard({
  checkIn,
  stand,
  membership,
}: CheckInDetails): ReactElement | null {
  const navigation = useStackNavigation();
  const lease = useLease();
  const checkIns = useRecords("checkIns");
  const stands = useRecords("stands");
  const now = useNow();
  const formatTime = useTimeFormatter();
  const showToast = useToast();
  const { permission } = useStore(useUserServices().reminderStatusStore);
  const [storedIds, setStoredIds] = useLeasePreference("watchedCheckInIds");
  const watchedIds = (storedIds ?? []).flatMap(
    (id) => findWatchedCheckIn(lease, { checkIns, stands }, id)?.id ?? [],
  );
  const isWatched = watchedIds.includes(checkIn.id);
  const isBlocked = isWatched && permission === "denied";

  function handleChange(isOn: boolean): void {
    const otherIds = watchedIds.filter((id) => id !== checkIn.id);
    setStoredIds(isOn ? [...otherIds, checkIn.id] : otherIds).catch(() =>
      showToast({
        message:
          "Couldn't save that reminder. Free up some space and try again.",
        tone: "danger",
      }),
    );
  }

  const dueAt = computeDueAt(checkIn, stand, lease);
  const overdueAt = dueAt && computeOverdueAt(dueAt);
  if (!overdueAt || overdueAt <= now) return null;
  return (
    <Card>
      <SwitchRow
        label={`Remind me to check on ${getFirstName(membership.displayName)}`}
        hint={`Rings if no check-out has reached this phone by ${formatTime(overdueAt)}.`}
        error={
          isBlocked ? "Notifications are off, so this won't ring." : undefined
        }
        isOn={isWatched}
        onChange={handleChange}
      />
      {isBlocked && (
        <TextLink
          label="Turn on notifications"
          onPress={() => navigation.navigate("Reminders")}
        />
      )}
    </Card>
  );
}
