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
}

export function ChoiceField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  options,
  isClearable = false,
}: ChoiceFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function handleSelect(pressedValue: ChoiceValue): void {
    onChange(isClearable && pressedValue === value ? null : pressedValue);
  }

  return (
    <FieldLayout label={label} hint={hint} error={error?.message}>
      <ChipGroup<ChoiceValue>
        label={label}
        options={options}
        value={value}
        onSelect={handleSelect}
      />
    </FieldLayout>
  );
}
