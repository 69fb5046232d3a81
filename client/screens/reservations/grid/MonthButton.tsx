import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useLease } from "@/hooks/use-lease";
import { useAdapters } from "@/hooks/use-services";
import { useStaleSinceLabel } from "@/hooks/use-time-labels";
import type { LocalDate } from "@shared/records/base";

import { formatBookingWindow } from "../reservation-labels";
import { MAX_GRID_FONT_SCALE } from "./grid-layout";

interface MonthButtonProps {
  date: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Shows the month of `date` and the booking window, and opens the date picker. */
export function MonthButton({
  date,
  minDate,
  maxDate,
  onChange,
}: MonthButtonProps): ReactElement {
  const { DatePicker } = useAdapters();
  const { bookingWindowDays } = useLease();
  const staleSinceLabel = useStaleSinceLabel();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const month = format(parseISO(date), "MMMM");
  // A separate line would shift the grid during a tap whenever the connection drops.
  const subtitle = staleSinceLabel
    ? `No signal · as of ${staleSinceLabel}`
    : formatBookingWindow(bookingWindowDays);

  function handleConfirm(selectedDate: LocalDate): void {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <PressableScale
        aria-label={`Go to date, ${month}, ${subtitle}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <View style={styles.title}>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {month}
          </AppText>
          <Icon name="chevron-down" size={16} tone="primary" />
        </View>
        <AppText
          variant="small"
          tone={staleSinceLabel ? "warning" : "secondary"}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </PressableScale>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          label="Go to date"
          value={date}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
  title: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
