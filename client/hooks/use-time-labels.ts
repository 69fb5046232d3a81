import { useStore } from "zustand";

import { formatDuration, formatRelativeTime } from "@/lib/time-format";
import type { Instant } from "@shared/records/base";

import { useIsLive, useLease } from "./use-lease";
import { useToday } from "./use-now";
import { useLeaseId, useServices, useUserServices } from "./use-services";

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

/** Returns the time at which this phone was last caught up, such as "3:22 PM", or null while it is live. */
export function useStaleSinceLabel(): string | null {
  const leaseId = useLeaseId();
  const isLive = useIsLive();
  const formatTime = useTimeFormatter();
  const syncedAt = useStore(useUserServices().leaseCache, (leases) =>
    isLive ? undefined : leases[leaseId]?.syncedAt,
  );
  return syncedAt ? formatTime(syncedAt) : null;
}
