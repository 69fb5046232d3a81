import type { LeaseListItem } from "@shared/api/leases";
import type { Instant } from "@shared/records/base";

import type { JsonStorage } from "./json-storage";
import { openPersistedStore, type PersistedStore } from "./persisted-store";
import type { LocalPhoto } from "./photo-store";
import type { PreferencesState } from "./preferences-store";
import type { QueueState } from "./queue-store";

/** A safety message that stays on screen until dismissed. It outlives a purge, so it names no lease data. */
export interface Notice {
  title: string;
  message: string;
}

export interface UserStores {
  queueStore: PersistedStore<QueueState>;
  photoStore: PersistedStore<LocalPhoto[]>;
  /** Null until `GET /leases` first answers. */
  leaseListStore: PersistedStore<LeaseListItem[] | null>;
  preferencesStore: PersistedStore<PreferencesState>;
  noticeStore: PersistedStore<Notice | null>;
  /** The `Date` header of the latest response. */
  serverTimeStore: PersistedStore<Instant | null>;
}

export async function openUserStores(
  storage: JsonStorage,
): Promise<UserStores> {
  return {
    queueStore: await openPersistedStore<QueueState>(storage, "queue", {
      items: [],
      rejections: [],
    }),
    photoStore: await openPersistedStore<LocalPhoto[]>(storage, "photos", []),
    leaseListStore: await openPersistedStore<LeaseListItem[] | null>(
      storage,
      "leases",
      null,
    ),
    preferencesStore: await openPersistedStore<PreferencesState>(
      storage,
      "preferences",
      {},
    ),
    noticeStore: await openPersistedStore<Notice | null>(
      storage,
      "notice",
      null,
    ),
    serverTimeStore: await openPersistedStore<Instant | null>(
      storage,
      "server-time",
      null,
    ),
  };
}

export function listLeaseIds({
  leaseListStore,
}: Pick<UserStores, "leaseListStore">): string[] {
  return (leaseListStore.getState() ?? []).map((lease) => lease.id);
}
