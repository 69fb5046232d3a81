import { omitKey } from "@/lib/omit-key";

import { removePhotos } from "./local-photos";
import type { UserContext } from "./user-context";

/** Removes everything that the phone holds of a lease. */
export async function purgeLease(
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
