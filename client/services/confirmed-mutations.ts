import {
  isCheckInMutation,
  type QueueItem,
  type QueueState,
} from "@/stores/queue-store";

/**
 * Returns `queue` without the accepted mutations that the stored caches hold. `storedVersions` is
 * keyed by lease id. Check-ins are dropped only in queue order, because the last queued one decides
 * which lease has the user's open check-in.
 */
export function dropConfirmedMutations(
  queue: QueueState,
  storedVersions: Map<string, number>,
): QueueState {
  const items: QueueItem[] = [];
  let hasEarlierCheckIn = false;
  for (const item of queue.items) {
    const { mutation, acceptedVersion } = item;
    const storedVersion = storedVersions.get(mutation.leaseId) ?? -1;
    const isConfirmed =
      acceptedVersion !== null && acceptedVersion <= storedVersion;
    const isCheckIn = isCheckInMutation(mutation);
    if (isConfirmed && !(isCheckIn && hasEarlierCheckIn)) continue;
    items.push(item);
    hasEarlierCheckIn ||= isCheckIn;
  }
  return items.length === queue.items.length ? queue : { ...queue, items };
}
