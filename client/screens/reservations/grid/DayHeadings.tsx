import type { ReactElement } from "react";
import { StyleSheet, View, type Animated } from "react-native";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { DAY_GAP, STAND_COLUMN_WIDTH, type GridDay } from "./grid-layout";
import { StickyColumn } from "./StickyColumn";

// Two lines must fit the height of the buttons beside them.
const MAX_HEADING_FONT_SCALE = 1.2;

interface DayHeadingsProps {
  days: GridDay[];
  dayWidth: number;
  firstDayIndex: number;
  lastDayIndex: number;
  scrollX: Animated.Value;
  onScrollToDay: (dayIndex: number) => void;
}

function DayHeading({
  day: { index, date, opensOn },
  dayWidth,
}: {
  day: GridDay;
  dayWidth: number;
}): ReactElement {
  const palette = usePalette();
  const isToday = index === 0;

  return (
    <View
      style={[
        styles.heading,
        {
          left: STAND_COLUMN_WIDTH + index * dayWidth,
          width: dayWidth - DAY_GAP,
        },
        isToday && { backgroundColor: palette.primary },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={isToday ? palette.onPrimary : palette.text}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
      >
        {format(parseISO(date), isToday ? "'Today' d" : "EEE d")}
      </AppText>
      {opensOn && (
        <AppText
          variant="caption"
          tone="secondary"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          Opens {format(parseISO(opensOn), "MMM d")}
        </AppText>
      )}
    </View>
  );
}

export function DayHeadings({
  days,
  dayWidth,
  firstDayIndex,
  lastDayIndex,
  scrollX,
  onScrollToDay,
}: DayHeadingsProps): ReactElement {
  return (
    <View style={styles.row}>
      <StickyColumn scrollX={scrollX}>
        <IconButton
          icon="chevron-back"
          label="Previous day"
          variant="ghost"
          isDisabled={firstDayIndex === 0}
          onPress={() => onScrollToDay(firstDayIndex - 1)}
          style={styles.previousButton}
        />
        <IconButton
          icon="chevron-forward"
          label="Next day"
          variant="ghost"
          isDisabled={firstDayIndex === lastDayIndex}
          onPress={() => onScrollToDay(firstDayIndex + 1)}
        />
      </StickyColumn>
      {days.map((day) => (
        <DayHeading key={day.date} day={day} dayWidth={dayWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginBottom: SPACE.xs },
  previousButton: { marginLeft: SPACE.sm },
  heading: {
    position: "absolute",
    top: SPACE.xs,
    bottom: SPACE.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
