import { useRef, useState, type RefObject } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from "react-native";

import { clampNumber } from "@/lib/clamp";

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface DayScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollX: Animated.Value;
  /** The day beside the stand names, in days from today. */
  firstDayIndex: number;
  handleScroll: (event: ScrollEvent) => void;
  scrollToDay: (dayIndex: number) => void;
  /** Scrolls with no animation, so that the days in between never mount. */
  jumpToDay: (dayIndex: number) => void;
}

export function useDayScroll(
  dayWidth: number,
  lastDayIndex: number,
): DayScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [scrolledDayIndex, setScrolledDayIndex] = useState(0);

  // As for React Native's sticky headers, the native driver moves the stand names in the frame that scrolls.
  const handleScroll = Animated.event(
    [{ nativeEvent: { contentOffset: { x: scrollX } } }],
    {
      useNativeDriver: true,
      listener: ({ nativeEvent }: ScrollEvent) =>
        setScrolledDayIndex(Math.round(nativeEvent.contentOffset.x / dayWidth)),
    },
  );

  function scrollToDay(dayIndex: number): void {
    scrollViewRef.current?.scrollTo({ x: dayIndex * dayWidth, animated: true });
  }

  function jumpToDay(dayIndex: number): void {
    setScrolledDayIndex(dayIndex);
    scrollViewRef.current?.scrollTo({
      x: dayIndex * dayWidth,
      animated: false,
    });
  }

  return {
    scrollViewRef,
    scrollX,
    firstDayIndex: clampNumber(scrolledDayIndex, 0, lastDayIndex),
    handleScroll,
    scrollToDay,
    jumpToDay,
  };
}
