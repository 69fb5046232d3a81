import type { Control, FieldPath, FieldValues } from "react-hook-form";

/** `TValues` is the input type of the form's schema and `TOutput` its output type. */
export interface FieldProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
  label: string;
  hint?: string;
}
