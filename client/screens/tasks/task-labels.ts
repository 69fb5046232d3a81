import type { StatusLabel } from "@/components/Badge";
import { formatRelativeDay } from "@/lib/time-format";
import { countDaysBetween } from "@shared/lib/local-time";
import { formatCount } from "@shared/lib/number-format";
import type { LocalDate } from "@shared/records/base";

const LOW_CORN_DAY_COUNT = 7;

export function getDueStatus(
  dueDate: LocalDate,
  today: LocalDate,
): StatusLabel {
  const dayOffset = countDaysBetween(today, dueDate);
  if (dayOffset < 0)
    return {
      label: `Overdue ${formatCount(-dayOffset, "day")}`,
      tone: "danger",
    };
  if (dayOffset === 0) return { label: "Due today", tone: "warning" };
  if (dayOffset === 1) return { label: "Due tomorrow", tone: "neutral" };
  return { label: `Due ${formatRelativeDay(dueDate, today)}`, tone: "neutral" };
}

export function getCornStatus(remainingDayCount: number): StatusLabel {
  if (remainingDayCount === 0) return { label: "Likely empty", tone: "danger" };
  return {
    label: `${formatCount(remainingDayCount, "day")} of corn left`,
    tone: remainingDayCount <= LOW_CORN_DAY_COUNT ? "warning" : "success",
  };
}

export function formatRepeat(repeatDays: number | null): string {
  if (repeatDays === null) return "One time";
  return repeatDays === 1 ? "Every day" : `Every ${repeatDays} days`;
}
