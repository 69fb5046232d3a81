import { formatRelativeDay, formatTimeOfDay } from "@/lib/time-format";
import { getLocalDateTime } from "@shared/lib/local-time";
import type { Instant, LocalDate } from "@shared/records/base";

/** Returns "3:22 PM" on `today`, and otherwise also the day: "Yesterday, 3:22 PM". */
export function formatRelativeTime(
  instant: Instant | Date,
  today: LocalDate,
  timeZone: string,
): string {
  const dateTime = getLocalDateTime(instant, timeZone);
  const date = dateTime.slice(0, 10);
  const time = formatTimeOfDay(dateTime.slice(11));
  return date === today ? time : `${formatRelativeDay(date, today)}, ${time}`;
}
