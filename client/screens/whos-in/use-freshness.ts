import { useStore } from "zustand";

import { useIsLive } from "@/hooks/use-lease";
import { useLeaseId, useUserServices } from "@/hooks/use-services";
import { useTimeFormatter } from "@/hooks/use-time-labels";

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
