import { useStore } from "zustand";

import {
  listUnsentMutations,
  type RejectedMutation,
} from "@/stores/queue-store";
import { formatCount } from "@shared/lib/number-format";
import type { LeaseMutation } from "@shared/mutations/apply-mutation";

import { useUserServices } from "./use-services";
import { useToast } from "./use-toast";
import { useUnsentPhotos } from "./use-unsent-photos";

interface SyncQueue {
  unsentMutations: LeaseMutation[];
  rejections: RejectedMutation[];
  refusedPhotoCount: number;
  /** Such as "3 changes and 1 photo waiting". Null when nothing is unsent. */
  unsentSummary: string | null;
  /** Shows a storage failure as a toast. */
  dismissRejection(clientId: string): Promise<void>;
}

function buildUnsentSummary(
  mutationCount: number,
  photoCount: number,
): string | null {
  const counts: string[] = [];
  if (mutationCount > 0) counts.push(formatCount(mutationCount, "change"));
  if (photoCount > 0) counts.push(formatCount(photoCount, "photo"));
  return counts.length > 0 ? `${counts.join(" and ")} waiting` : null;
}

/** The user's unsent and rejected mutations, across all leases, oldest first. */
export function useSyncQueue(): SyncQueue {
  const { queueStore, dismissRejection } = useUserServices();
  const queue = useStore(queueStore);
  const photos = useUnsentPhotos();
  const showToast = useToast();
  const unsentMutations = listUnsentMutations(queue);
  const refusedPhotoCount = photos.filter(
    ({ status }) => status === "refused",
  ).length;

  return {
    unsentMutations,
    rejections: queue.rejections,
    refusedPhotoCount,
    unsentSummary: buildUnsentSummary(
      unsentMutations.length,
      photos.length - refusedPhotoCount,
    ),
    dismissRejection: (clientId) =>
      dismissRejection(clientId).catch(() =>
        showToast({
          message: "Couldn't dismiss that. Free up some space and try again.",
          tone: "danger",
        }),
      ),
  };
}
