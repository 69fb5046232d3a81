import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { ChipGroup, type ChipOption } from "@/components/ChipGroup";
import type { FieldProps } from "@/components/form/field-props";
import { FieldLayout } from "@/components/form/FieldLayout";

type ChoiceValue = string | number | boolean | null;

interface ChoiceFieldProps<
  TValues extends FieldValues,
  TOutput,
> extends FieldProps<TValues, TOutput> {
  options: readonly ChipOption<ChoiceValue>[];
  /** Pressing the selected chip sets the value to null. */
  isClearable?: boolean;
  /** The form value is an array, in the order of `options`. */
  isMultiple?: boolean;
}

export function ChoiceField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  options,
  isClearable = false,
  isMultiple = false,
}: ChoiceFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const selectedValues: ChoiceValue[] = Array.isArray(value) ? value : [];

  function handleSelect(pressedValue: ChoiceValue): void {
    onChange(isClearable && pressedValue === value ? null : pressedValue);
  }

  function handleToggle(pressedValue: ChoiceValue): void {
    const nextValues = new Set(selectedValues);
    if (nextValues.has(pressedValue)) nextValues.delete(pressedValue);
    else nextValues.add(pressedValue);
    onChange(
      options
        .map((option) => option.value)
        .filter((optionValue) => nextValues.has(optionValue)),
    );
  }

  return (
    <FieldLayout label={label} hint={hint} error={error?.message}>
      <ChipGroup<ChoiceValue>
        label={label}
        options={options}
        value={isMultiple ? selectedValues : value}
        onSelect={isMultiple ? handleToggle : handleSelect}
      />
    </FieldLayout>
  );
}
