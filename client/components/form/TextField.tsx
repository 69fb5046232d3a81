import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/form/field-props";
import {
  LabeledInput,
  type InputOptions,
} from "@/components/form/LabeledInput";

export function TextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...inputProps
}: FieldProps<TValues, TOutput> & InputOptions): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <LabeledInput
      {...inputProps}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
