import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/form/field-props";
import { PickerButton } from "@/components/form/PickerButton";
import { SelectSheet, type SelectOption } from "@/components/SelectSheet";

type SelectValue = string | number | null;

interface SelectFieldProps<
  TValues extends FieldValues,
  TOutput,
> extends FieldProps<TValues, TOutput> {
  options: readonly SelectOption<SelectValue>[];
  placeholder?: string;
  /** Adds a first option with this label and the value null. */
  noneLabel?: string;
}

export function SelectField<TValues extends FieldValues, TOutput>({
  control,
  name,
  options,
  placeholder = "Choose",
  noneLabel,
  ...buttonProps
}: SelectFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const allOptions: typeof options = noneLabel
    ? [{ value: null, label: noneLabel }, ...options]
    : options;
  const selectedOption = allOptions.find(
    (option) => option.value === (value ?? null),
  );

  function handleSelect(selectedValue: SelectValue): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        error={error?.message}
        valueText={selectedOption?.label}
        leading={selectedOption?.leading}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={buttonProps.label}
          options={allOptions}
          value={selectedOption?.value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
