import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/form/field-props";
import { ParsedField } from "@/components/form/ParsedField";
import { parseCents } from "@/lib/number-parsing";

function formatEditableDollars(cents: number): string {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}

/** The form value is integer cents, null when blank, or NaN when unreadable. */
export function MoneyField<TValues extends FieldValues, TOutput>(
  props: FieldProps<TValues, TOutput>,
): ReactElement {
  return (
    <ParsedField
      {...props}
      prefix="$"
      keyboardType="decimal-pad"
      parseText={parseCents}
      formatValue={formatEditableDollars}
    />
  );
}
