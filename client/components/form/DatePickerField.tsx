import { use, useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { DatePickerProps } from "@/adapters/date-picker";
import { DatePickerContext } from "@/components/form/date-picker-context";
import type { FieldProps } from "@/components/form/field-props";
import { PickerButton } from "@/components/form/PickerButton";
import { Icon } from "@/components/Icon";

interface DatePickerFieldProps<TValues extends FieldValues, TOutput>
  extends
    FieldProps<TValues, TOutput>,
    Pick<DatePickerProps, "mode" | "minDate" | "maxDate"> {
  placeholder: string;
  isClearable?: boolean;
  /** Returns the picker's initial selection when the field is empty. */
  getDefaultSelection: () => string;
  formatValue: (value: string) => string;
}

function clampSelection(selection: string, min?: string, max?: string): string {
  if (min && selection < min) return min;
  return max && selection > max ? max : selection;
}

/** The shared implementation of `DateField` and `TimeField`. */
export function DatePickerField<TValues extends FieldValues, TOutput>({
  control,
  name,
  mode,
  minDate,
  maxDate,
  isClearable = false,
  getDefaultSelection,
  formatValue,
  ...buttonProps
}: DatePickerFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [initialSelection, setInitialSelection] = useState<string | null>(null);
  const adapters = use(DatePickerContext);
  if (!adapters)
    throw new Error("DatePickerField requires a DesignSystemProvider ancestor");

  function handleConfirm(selection: string): void {
    setInitialSelection(null);
    onChange(selection);
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        error={error?.message}
        valueText={value ? formatValue(value) : undefined}
        leading={
          <Icon
            name={mode === "date" ? "calendar-outline" : "time-outline"}
            tone="secondary"
          />
        }
        onPress={() =>
          setInitialSelection(
            clampSelection(value || getDefaultSelection(), minDate, maxDate),
          )
        }
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {initialSelection !== null && (
        <adapters.DatePicker
          mode={mode}
          label={buttonProps.label}
          value={initialSelection}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={handleConfirm}
          onCancel={() => setInitialSelection(null)}
        />
      )}
    </>
  );
}
