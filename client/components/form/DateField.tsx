import type { ReactElement } from "react";
import { formatISO } from "date-fns/formatISO";
import type { FieldValues } from "react-hook-form";

import { DatePickerField } from "@/components/form/DatePickerField";
import type { FieldProps } from "@/components/form/field-props";
import { formatDayWithYear } from "@/lib/time-format";
import type { LocalDate } from "@shared/records/base";

interface DateFieldProps<
  TValues extends FieldValues,
  TOutput,
> extends FieldProps<TValues, TOutput> {
  minDate?: LocalDate;
  maxDate?: LocalDate;
  placeholder?: string;
  isClearable?: boolean;
}

function getDeviceDate(): LocalDate {
  return formatISO(new Date(), { representation: "date" });
}

/** The form value is `YYYY-MM-DD`, or null once cleared. */
export function DateField<TValues extends FieldValues, TOutput>({
  placeholder = "Choose a date",
  ...fieldProps
}: DateFieldProps<TValues, TOutput>): ReactElement {
  return (
    <DatePickerField
      {...fieldProps}
      mode="date"
      placeholder={placeholder}
      getDefaultSelection={getDeviceDate}
      formatValue={formatDayWithYear}
    />
  );
}
