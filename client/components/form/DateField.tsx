import { use, useState, type ReactElement } from "react";
import { formatISO } from "date-fns/formatISO";
import { useController, type FieldValues } from "react-hook-form";

import { Icon } from "@/components/Icon";
import { formatDayWithYear } from "@/lib/time-format";
import type { LocalDate } from "@shared/records/base";

import { DatePickerContext } from "./date-picker-context";
import type { FieldProps } from "./field-props";
import { PickerButton } from "./PickerButton";

interface DateFieldProps<
  TValues extends FieldValues,
  TOutput,
> extends FieldProps<TValues, TOutput> {
  maxDate?: LocalDate;
  isClearable?: boolean;
}

/** Returns `value`, or the device's date for an empty field, limited to `maxDate`. */
function getInitialSelection(
  value: LocalDate | null | undefined,
  maxDate: LocalDate | undefined,
): LocalDate {
  const date = value || formatISO(new Date(), { representation: "date" });
  return maxDate && date > maxDate ? maxDate : date;
}

/** The form value is `YYYY-MM-DD`, or null once cleared. */
export function DateField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  maxDate,
  isClearable = false,
}: DateFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [initialSelection, setInitialSelection] = useState<LocalDate | null>(
    null,
  );
  const adapters = use(DatePickerContext);
  if (!adapters)
    throw new Error("DateField requires a DesignSystemProvider ancestor");

  function handleConfirm(selection: LocalDate): void {
    setInitialSelection(null);
    onChange(selection);
  }

  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error?.message}
        valueText={value ? formatDayWithYear(value) : undefined}
        placeholder="Choose a date"
        leading={<Icon name="calendar-outline" tone="secondary" />}
        onPress={() => setInitialSelection(getInitialSelection(value, maxDate))}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {initialSelection !== null && (
        <adapters.DatePicker
          mode="date"
          label={label}
          value={initialSelection}
          maxDate={maxDate}
          onConfirm={handleConfirm}
          onCancel={() => setInitialSelection(null)}
        />
      )}
    </>
  );
}
