import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/form/field-props";
import { ParsedField } from "@/components/form/ParsedField";
import { parseNumber } from "@/lib/number-parsing";

// Android has no numbers-and-punctuation keyboard and shows the default one, which has "/" and a space.
const KEYBOARD_TYPES = {
  integer: "number-pad",
  decimal: "decimal-pad",
  fraction: "numbers-and-punctuation",
} as const;

interface NumberFieldProps<
  TValues extends FieldValues,
  TOutput,
> extends FieldProps<TValues, TOutput> {
  unit?: string;
  keypad?: keyof typeof KEYBOARD_TYPES;
  placeholder?: string;
  isDisabled?: boolean;
}

/** The form value is a number, null when blank, or NaN when unreadable. */
export function NumberField<TValues extends FieldValues, TOutput>({
  unit,
  keypad = "decimal",
  ...fieldProps
}: NumberFieldProps<TValues, TOutput>): ReactElement {
  return (
    <ParsedField
      {...fieldProps}
      suffix={unit}
      keyboardType={KEYBOARD_TYPES[keypad]}
      parseText={(text) => parseNumber(text, unit)}
      formatValue={String}
    />
  );
}
