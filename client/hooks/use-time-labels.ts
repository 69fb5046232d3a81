import { useStore } from "zustand";

import { formatDuration, formatRelativeTime } from "@/lib/time-format";
import type { Instant } from "@shared/records/base";

import { useLease } from "./use-lease";
import { useToday } from "./use-now";
import { useServices } from "./use-services";

/** Returns the time since `instant`, such as "2h 14m". A clock tick re-renders the caller only when the text changes. */
export function useElapsedLabel(instant: Instant): string {
  return useStore(useServices().nowStore, (now) =>
    formatDuration(now.getTime() - Date.parse(instant)),
  );
}

/** Returns `formatRelativeTime`, bound to the lease's time zone and date. */
export function useTimeFormatter(): (instant: Instant | Date) => string {
  const { timeZone } = useLease();
  const today = useToday();
  return (instant) => formatRelativeTime(instant, today, timeZone);
}
