import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { DatePickerField } from "@/components/form/DatePickerField";
import type { FieldProps } from "@/components/form/field-props";
import { formatTimeOfDay } from "@/lib/time-format";

interface TimeFieldProps<
  TValues extends FieldValues,
  TOutput,
> extends FieldProps<TValues, TOutput> {
  /** The picker's initial selection (`HH:mm`) when the field is empty. */
  suggestedTime?: string;
  placeholder?: string;
  isClearable?: boolean;
}

/** The form value is `HH:mm`, or null once cleared. */
export function TimeField<TValues extends FieldValues, TOutput>({
  suggestedTime = "12:00",
  placeholder = "Choose a time",
  ...fieldProps
}: TimeFieldProps<TValues, TOutput>): ReactElement {
  return (
    <DatePickerField
      {...fieldProps}
      mode="time"
      placeholder={placeholder}
      getDefaultSelection={() => suggestedTime}
      formatValue={formatTimeOfDay}
    />
  );
}
