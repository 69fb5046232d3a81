import { Mutex } from "async-mutex";

import { omitKey } from "@/lib/omit-key";

import { removePhotos } from "./local-photos";
import { createRetryingJob } from "./retrying-job";
import type { UserContext } from "./user-context";

const MAX_RETRY_DELAY_MS = 30_000;

interface LeasePurger {
  /** Resolves after one attempt; a failure is retried in the background. */
  startPurge(leaseId: string): Promise<void>;
  /** Stops the retries, and resolves once no attempt is in progress. */
  cancelPurge(leaseId: string): Promise<void>;
}

/** Removes everything that the phone holds of a lease. */
async function purgeLease(
  context: UserContext,
  leaseId: string,
): Promise<void> {
  const { leaseCache, queueStore, preferencesStore, leaseListStore } = context;
  await leaseCache.removeLease(leaseId);
  await queueStore.updateState(({ items, rejections }) => ({
    items: items.filter(({ mutation }) => mutation.leaseId !== leaseId),
    rejections: rejections.filter(
      ({ mutation }) => mutation.leaseId !== leaseId,
    ),
  }));
  await removePhotos(context, (photo) => photo.leaseId === leaseId);
  await context.adapters.photos.clearImageCache();
  await preferencesStore.updateState((preferences) =>
    omitKey(preferences, leaseId),
  );
  // The list entry is removed last: while it exists, the next launch gets the 403 again and finishes the purge.
  await leaseListStore.updateState(
    (leases) => leases && leases.filter((lease) => lease.id !== leaseId),
  );
}

export function createLeasePurger(context: UserContext): LeasePurger {
  const removedLeaseIds = new Set<string>();
  const mutex = new Mutex();
  const job = createRetryingJob(() => mutex.runExclusive(purgeRemovedLeases), {
    clock: context.adapters.clock,
    signal: context.signal,
    getMaxDelayMs: () => MAX_RETRY_DELAY_MS,
  });

  async function purgeRemovedLeases(): Promise<void> {
    for (const leaseId of removedLeaseIds) {
      await purgeLease(context, leaseId);
      removedLeaseIds.delete(leaseId);
    }
  }

  return {
    startPurge(leaseId) {
      removedLeaseIds.add(leaseId);
      return job.runNow();
    },
    cancelPurge(leaseId) {
      removedLeaseIds.delete(leaseId);
      return mutex.waitForUnlock();
    },
  };
}
