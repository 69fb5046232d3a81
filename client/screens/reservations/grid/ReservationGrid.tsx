import { useDeferredValue, useState, type ReactElement } from "react";
import {
  Animated,
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { AppText } from "@/components/AppText";
import { SplitRow } from "@/components/SplitRow";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { SPACE } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-content-inset";
import { useLease } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { addDaysToDate, countDaysBetween } from "@shared/lib/local-time";
import type { Stand } from "@shared/records/stand";

import { ReservationSheet } from "../ReservationSheet";
import { useCanReserve } from "../use-reservations";
import { useReserveSlot } from "../use-reserve-slot";
import { DayHeadings } from "./DayHeadings";
import {
  computeGridMetrics,
  getLastDayIndex,
  listMountedDays,
} from "./grid-layout";
import { GridNotice } from "./GridNotice";
import { MonthButton } from "./MonthButton";
import { StandRow } from "./StandRow";
import { StickyColumn } from "./StickyColumn";
import { useDayScroll } from "./use-day-scroll";
import { WeeklyHuntsButton } from "./WeeklyHuntsButton";

const OVERSCAN_DAY_COUNT = 1;

interface ReservationGridProps {
  stands: Stand[];
  targetStandId?: string;
}

/** Stands against days. The list virtualizes the rows, and `listMountedDays` the columns. */
export function ReservationGrid({
  stands,
  targetStandId,
}: ReservationGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const { bookingWindowDays } = useLease();
  const today = useToday();
  const canReserve = useCanReserve();
  const reserveSlot = useReserveSlot();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const { dayWidth, rowHeight, visibleDayCount } = computeGridMetrics(
    width,
    fontScale,
  );
  const lastDayIndex = getLastDayIndex(bookingWindowDays);
  const {
    scrollViewRef,
    scrollX,
    firstDayIndex,
    handleScroll,
    scrollToDay,
    jumpToDay,
  } = useDayScroll(dayWidth, lastDayIndex);
  const firstDate = addDaysToDate(today, firstDayIndex);
  // The first render mounts only the days in view, so that the screen opens sooner.
  const overscanDayCount = useDeferredValue(OVERSCAN_DAY_COUNT, 0);
  const days = listMountedDays({
    today,
    bookingWindowDays,
    firstDayIndex,
    visibleDayCount,
    overscanDayCount,
  });

  return (
    <>
      <View style={styles.toolbar}>
        <SplitRow
          minContentWidth={116}
          trailing={<WeeklyHuntsButton date={firstDate} today={today} />}
        >
          <MonthButton
            date={firstDate}
            minDate={today}
            maxDate={addDaysToDate(today, lastDayIndex)}
            onChange={(date) => jumpToDay(countDaysBetween(today, date))}
          />
        </SplitRow>
        <GridNotice today={today} />
      </View>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        showsHorizontalScrollIndicator={false}
        snapToInterval={dayWidth}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        onScroll={handleScroll}
        style={styles.fill}
      >
        <View style={{ width: width + lastDayIndex * dayWidth }}>
          <DayHeadings
            days={days}
            dayWidth={dayWidth}
            firstDayIndex={firstDayIndex}
            lastDayIndex={lastDayIndex}
            scrollX={scrollX}
            onScrollToDay={scrollToDay}
          />
          <FlatList
            data={stands}
            renderItem={({ item }) => (
              <StandRow
                stand={item}
                days={days}
                dayWidth={dayWidth}
                rowHeight={rowHeight}
                scrollX={scrollX}
                canReserve={canReserve}
                isHighlighted={item.id === targetStandId}
                onReserve={reserveSlot}
                onOpenReservation={setSelectedId}
              />
            )}
            getItemLayout={(_stands, index) => ({
              index,
              length: rowHeight,
              offset: index * rowHeight,
            })}
            initialNumToRender={4}
            maxToRenderPerBatch={4}
            windowSize={LIST_WINDOW_SIZE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            style={styles.list}
            contentContainerStyle={{ paddingBottom: bottomInset + SPACE.sm }}
            ListEmptyComponent={
              <StickyColumn scrollX={scrollX} width={width}>
                <AppText
                  tone="secondary"
                  align="center"
                  style={styles.emptyText}
                >
                  No stand matches your search.
                </AppText>
              </StickyColumn>
            }
          />
        </View>
      </Animated.ScrollView>
      {selectedId && (
        <ReservationSheet
          reservationId={selectedId}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  fill: { flex: 1 },
  list: { flexGrow: 1, flexBasis: 0 },
  emptyText: { flex: 1, padding: SPACE.xxl },
});
