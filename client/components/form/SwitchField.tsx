import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/form/field-props";
import { SwitchRow } from "@/components/SwitchRow";

export function SwitchField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...rowProps
}: FieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <SwitchRow
      {...rowProps}
      isOn={Boolean(value)}
      onChange={onChange}
      error={error?.message}
    />
  );
}
