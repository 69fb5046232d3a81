import { useStore } from "zustand";

import { useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import {
  listUnsentMutations,
  type RejectedMutation,
} from "@/stores/queue-store";
import { formatCount } from "@shared/lib/number-format";
import type { LeaseMutation } from "@shared/mutations/apply-mutation";

interface SyncQueue {
  unsentMutations: LeaseMutation[];
  rejections: RejectedMutation[];
  /** Shows a storage failure as a toast. */
  dismissRejection(clientId: string): Promise<void>;
}

/** The user's unsent and rejected mutations, across all leases, oldest first. */
export function useSyncQueue(): SyncQueue {
  const { queueStore, dismissRejection } = useUserServices();
  const queue = useStore(queueStore);
  const showToast = useToast();

  return {
    unsentMutations: listUnsentMutations(queue),
    rejections: queue.rejections,
    dismissRejection: (clientId) =>
      dismissRejection(clientId).catch(() =>
        showToast({
          message: "Couldn't dismiss that. Free up some space and try again.",
          tone: "danger",
        }),
      ),
  };
}

/** Returns "3 changes waiting", or null when nothing is unsent. */
export function useWaitingSummary(): string | null {
  const unsentCount = useSyncQueue().unsentMutations.length;
  return unsentCount > 0
    ? `${formatCount(unsentCount, "change")} waiting`
    : null;
}
