import { omitKey } from "@/lib/omit-key";

import type { UserContext } from "./user-context";

/** Removes everything that the phone holds of a lease. */
export async function purgeLease(
  { leaseCache, queueStore, preferencesStore, leaseListStore }: UserContext,
  leaseId: string,
): Promise<void> {
  await leaseCache.removeLease(leaseId);
  await queueStore.updateState(({ items, rejections }) => ({
    items: items.filter(({ mutation }) => mutation.leaseId !== leaseId),
    rejections: rejections.filter(
      ({ mutation }) => mutation.leaseId !== leaseId,
    ),
  }));
  await preferencesStore.updateState((preferences) =>
    omitKey(preferences, leaseId),
  );
  // The list entry goes last: while it exists, the next launch gets the 403 again and finishes the purge.
  await leaseListStore.updateState(
    (leases) => leases && leases.filter((lease) => lease.id !== leaseId),
  );
}
