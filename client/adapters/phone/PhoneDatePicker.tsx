import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import type { DatePickerProps } from "@/adapters/date-picker";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { usePalette } from "@/hooks/use-palette";
import { parseTimeOfDay } from "@/lib/time-format";

const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

interface NativePickerOptions {
  mode: DatePickerProps["mode"];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function getNativeOptions({
  mode,
  value,
  minDate,
  maxDate,
}: DatePickerProps): NativePickerOptions {
  return {
    mode,
    value: mode === "date" ? parseISO(value) : parseTimeOfDay(value),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(maxDate) : undefined,
  };
}

// The imperative API is used because the component resets its selection when a callback prop changes.
function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeOptions(props),
      onValueChange: (_event, date) =>
        onConfirm(format(date, VALUE_PATTERNS[mode])),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, label, onConfirm, onCancel } = props;
  const palette = usePalette();
  const nativeOptions = getNativeOptions(props);
  const [selection, setSelection] = useState(nativeOptions.value);

  return (
    <BottomSheet
      title={label}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          size="large"
          onPress={() => onConfirm(format(selection, VALUE_PATTERNS[mode]))}
        />
      }
    >
      <DateTimePicker
        {...nativeOptions}
        value={selection}
        display={mode === "date" ? "inline" : "spinner"}
        accentColor={palette.primary}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

export const PhoneDatePicker =
  Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
