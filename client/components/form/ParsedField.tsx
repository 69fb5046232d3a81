import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/form/field-props";
import {
  LabeledInput,
  type InputOptions,
} from "@/components/form/LabeledInput";

interface ParsedFieldProps<TValues extends FieldValues, TOutput>
  extends FieldProps<TValues, TOutput>, InputOptions {
  isDisabled?: boolean;
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
}

const PLAIN_NUMERAL_PATTERN = /^\s*[\d.]*\s*$/;

/** Stores the parsed number in the form while the input keeps the text as typed. */
export function ParsedField<TValues extends FieldValues, TOutput>({
  control,
  name,
  hint,
  parseText,
  formatValue,
  ...inputProps
}: ParsedFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typedText, setTypedText] = useState("");

  const formattedValue = Number.isFinite(value) ? formatValue(value) : "";
  // The two differ before the first edit, and after reset() or setValue().
  const text = Object.is(parseText(typedText), value)
    ? typedText
    : formattedValue;
  const isInterpreted =
    formattedValue !== "" &&
    text !== formattedValue &&
    !PLAIN_NUMERAL_PATTERN.test(text);
  const interpretation =
    `Read as ${inputProps.prefix ?? ""}${formattedValue} ${inputProps.suffix ?? ""}`.trim();

  function handleChangeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseText(nextText));
  }

  return (
    <LabeledInput
      autoCorrect={false}
      {...inputProps}
      ref={ref}
      value={text}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      hint={isInterpreted ? interpretation : hint}
      error={error?.message}
    />
  );
}
