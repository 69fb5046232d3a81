import type { LocalDate } from "@shared/records/base";

/** A picker is open while it is mounted, and ends with one call to `onConfirm` or `onCancel`. */
export interface DatePickerProps {
  mode: "date" | "time";
  /** The label of the field that opened the picker. */
  label: string;
  /** The initial selection: `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Receives the selection in the format of `value`. */
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
