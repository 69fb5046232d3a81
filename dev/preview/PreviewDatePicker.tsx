import { useState, type CSSProperties, type ReactElement } from "react";

import type { DatePickerProps } from "@/adapters/date-picker";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export function PreviewDatePicker({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const palette = usePalette();
  const [selection, setSelection] = useState({ value, isValid: true });

  return (
    <Dialog title={label} onClose={onCancel}>
      <input
        required
        type={mode}
        aria-label={`Selected ${mode}`}
        value={selection.value}
        min={minDate}
        max={maxDate}
        onChange={({ target }) =>
          setSelection({ value: target.value, isValid: target.validity.valid })
        }
        style={{
          ...inputStyle,
          color: palette.text,
          backgroundColor: palette.muted,
          outlineColor: palette.primary,
        }}
      />
      <Button
        label="Done"
        isDisabled={!selection.isValid}
        onPress={() => onConfirm(selection.value)}
      />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

const inputStyle: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  padding: SPACE.lg,
  border: "none",
  borderRadius: RADII.md,
  font: "600 24px Roboto, system-ui, sans-serif",
  colorScheme: "light dark",
};
