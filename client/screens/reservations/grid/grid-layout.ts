import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { clampNumber } from "@/lib/clamp";
import { formatRelativeDay } from "@/lib/time-format";
import { addDaysToDate } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";

/** Includes the screen's left padding. */
export const STAND_COLUMN_WIDTH = 104;
/** The largest text scale at which one day fits beside the stand names at 320 points. */
export const MAX_GRID_FONT_SCALE = 1.6;
export const SLOT_GAP = SPACE.xs;
export const DAY_GAP = SPACE.md;
export const ROW_PADDING = SPACE.sm;
export const ROW_GAP = SPACE.sm;

const SLOT_WIDTH = 58;
/** Days shown past the booking window, so that members see when each one opens. */
const LOCKED_DAY_COUNT = 7;

interface GridMetrics {
  dayWidth: number;
  rowHeight: number;
  visibleDayCount: number;
}

export interface GridDay {
  /** Days from today. */
  index: number;
  date: LocalDate;
  label: string;
  /** The date on which the day enters the booking window, or null if it is inside it. */
  opensOn: LocalDate | null;
}

export function computeGridMetrics(
  windowWidth: number,
  fontScale: number,
): GridMetrics {
  const scale = clampNumber(fontScale, 1, MAX_GRID_FONT_SCALE);
  const dayWidth = 2 * Math.round(SLOT_WIDTH * scale) + SLOT_GAP + DAY_GAP;
  const slotHeight = Math.round(MIN_TOUCH_SIZE * scale);
  return {
    dayWidth,
    rowHeight: 2 * (slotHeight + ROW_PADDING) + SLOT_GAP + ROW_GAP,
    visibleDayCount: Math.ceil((windowWidth - STAND_COLUMN_WIDTH) / dayWidth),
  };
}

export function getLastDayIndex(bookingWindowDays: number): number {
  return bookingWindowDays + LOCKED_DAY_COUNT;
}

interface DayRange {
  today: LocalDate;
  bookingWindowDays: number;
  firstDayIndex: number;
  visibleDayCount: number;
  /** Days to mount out of view on each side. */
  overscanDayCount: number;
}

/** Returns the days in view and their neighbors. Only these are mounted, however long the window is. */
export function listMountedDays({
  today,
  bookingWindowDays,
  firstDayIndex,
  visibleDayCount,
  overscanDayCount,
}: DayRange): GridDay[] {
  const startIndex = Math.max(firstDayIndex - overscanDayCount, 0);
  const endIndex = Math.min(
    firstDayIndex + visibleDayCount - 1 + overscanDayCount,
    getLastDayIndex(bookingWindowDays),
  );
  const days: GridDay[] = [];
  for (let index = startIndex; index <= endIndex; index++) {
    const date = addDaysToDate(today, index);
    days.push({
      index,
      date,
      label: formatRelativeDay(date, today),
      opensOn:
        index > bookingWindowDays
          ? addDaysToDate(date, -bookingWindowDays)
          : null,
    });
  }
  return days;
}
