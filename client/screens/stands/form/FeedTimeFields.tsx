import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { PickerButton } from "@/components/form/PickerButton";
import { useAdapters } from "@/hooks/use-services";
import { formatTimeOfDay } from "@/lib/time-format";
import { MAX_FEED_TIME_COUNT } from "@shared/records/stand-attributes";

import type { StandFormControl } from "./stand-form-values";

const SUGGESTED_TIMES = ["07:00", "17:00"];

export function FeedTimeFields({
  control,
}: {
  control: StandFormControl;
}): ReactElement {
  const { DatePicker } = useAdapters();
  const {
    field: { value, onChange },
  } = useController({ control, name: "attributes.feedTimes" });
  // An index of `times.length` adds a time.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const times = value ?? [];

  function handleConfirm(time: string): void {
    const otherTimes = times.filter((_time, index) => index !== editedIndex);
    setEditedIndex(null);
    onChange([...new Set([...otherTimes, time])].sort());
  }

  return (
    <>
      {times.length > 0 && (
        <Columns>
          {times.map((time, index) => (
            <PickerButton
              key={time}
              label={`Feed time ${index + 1}`}
              valueText={formatTimeOfDay(time)}
              placeholder="Choose a time"
              onPress={() => setEditedIndex(index)}
              onClear={() =>
                onChange(times.filter((otherTime) => otherTime !== time))
              }
            />
          ))}
        </Columns>
      )}
      {times.length < MAX_FEED_TIME_COUNT && (
        <Button
          label="Add a feed time"
          icon="alarm-outline"
          variant="secondary"
          onPress={() => setEditedIndex(times.length)}
        />
      )}
      {editedIndex !== null && (
        <DatePicker
          mode="time"
          label="Feed time"
          value={times[editedIndex] ?? SUGGESTED_TIMES[editedIndex] ?? "12:00"}
          onConfirm={handleConfirm}
          onCancel={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
