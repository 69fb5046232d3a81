import { useStore } from "zustand";

import { useLease } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { formatDuration } from "@/lib/time-format";
import type { Instant } from "@shared/records/base";

import { formatRelativeTime } from "./time-labels";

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
