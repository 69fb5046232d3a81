import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/ChipGroup";
import { useLease } from "@/hooks/use-lease";
import { useNow } from "@/hooks/use-now";
import { useAdapters } from "@/hooks/use-services";
import { useTimeFormatter } from "@/hooks/use-time-labels";
import { preventBreaksInTimes } from "@/lib/text-wrapping";
import { formatClockTime } from "@/lib/time-format";
import { getLocalTime } from "@shared/lib/local-time";
import type { Instant } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { Stand } from "@shared/records/stand";
import {
  buildDueTimeInput,
  computeDefaultDueAt,
  computeOverdueAt,
  isNightCheckIn,
} from "@shared/rules/due-time";

import { getNextOccurrence, listPresetTimes } from "./back-by-choices";

interface BackByPickerProps {
  checkIn: CheckIn;
  stand: Stand;
  /** Null selects the default due time. */
  value: Instant | null;
  onChange: (value: Instant | null) => void;
}

export function BackByPicker({
  checkIn,
  stand,
  value,
  onChange,
}: BackByPickerProps): ReactElement {
  const lease = useLease();
  const now = useNow();
  const formatTime = useTimeFormatter();
  const { clock, DatePicker } = useAdapters();
  // Computed once, so that the selected chip stays selected as the clock advances.
  const [presetTimes] = useState(() => listPresetTimes(clock.getNow()));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const dueTimeInput = buildDueTimeInput(checkIn, stand, lease);
  const isNight = isNightCheckIn(dueTimeInput);
  const dueAt = value ? new Date(value) : computeDefaultDueAt(dueTimeInput);

  function handlePickTime(time: string): void {
    setIsPickerOpen(false);
    onChange(getNextOccurrence(time, clock.getNow(), lease.timeZone));
  }

  return (
    <>
      {isNight && checkIn.expectedOutAt === null && (
        <Banner
          tone="info"
          icon="moon"
          title="Out after dark?"
          message="You're due back an hour after checking in, unless you choose another time."
        />
      )}
      <Card>
        <AppText variant="small" tone="secondary">
          Back from {stand.name} by
        </AppText>
        <AppText
          variant="display"
          aria-live="polite"
          maxFontSizeMultiplier={1.5}
        >
          {preventBreaksInTimes(formatTime(dueAt))}
        </AppText>
        {dueAt > now ? (
          <AppText variant="small" tone="secondary">
            Still out at{" "}
            {formatClockTime(computeOverdueAt(dueAt), lease.timeZone)}? You'll
            show as overdue.
          </AppText>
        ) : (
          <AppText variant="smallStrong" tone="danger">
            That time has passed. Choose a later one.
          </AppText>
        )}
      </Card>
      <ChipGroup<Instant | null>
        label="Back by"
        options={[
          { label: isNight ? "Usual time" : "At dark", value: null },
          ...presetTimes,
        ]}
        value={value}
        onSelect={onChange}
      />
      <Button
        label="Pick a time"
        icon="time-outline"
        variant="outline"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          mode="time"
          label="Back by"
          value={getLocalTime(dueAt, lease.timeZone)}
          onConfirm={handlePickTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
