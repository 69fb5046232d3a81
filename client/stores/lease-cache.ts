import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { omitKey } from "@/lib/omit-key";

import type { JsonStorage } from "./json-storage";
import {
  readStoredLease,
  removeStoredLease,
  removeUnreferencedChunks,
  writeStoredLease,
  type ConfirmedLease,
  type StoredLease,
} from "./lease-cache-storage";
import type { ReadonlyStore } from "./persisted-store";
import { trimToWorkingSet } from "./working-set";

/** The confirmed state of each lease, keyed by lease id. */
export interface LeaseCache extends ReadonlyStore<
  Record<string, ConfirmedLease>
> {
  /** Updates memory at once, so that screens never wait for the disk. */
  setLease(leaseId: string, lease: ConfirmedLease): void;
  /** Writes the lease's current state and resolves to the version on disk, or null if the lease is not cached. */
  persistLease(leaseId: string): Promise<number | null>;
  removeLease(leaseId: string): Promise<void>;
}

export async function openLeaseCache(
  storage: JsonStorage,
  leaseIds: string[],
  createId: () => string,
): Promise<LeaseCache> {
  const store = createStore<Record<string, ConfirmedLease>>(() => ({}));
  const storedLeases = new Map<string, StoredLease>();
  const mutex = new Mutex();

  for (const leaseId of leaseIds) {
    // An unreadable cache counts as absent, which makes the next catch-up a snapshot.
    const storedLease = await readStoredLease(storage, leaseId).catch(
      () => null,
    );
    if (!storedLease) continue;
    const { version, records, syncedAt } = storedLease;
    storedLeases.set(leaseId, storedLease);
    store.setState({
      [leaseId]: {
        version,
        syncedAt,
        records: trimToWorkingSet(records),
      },
    });
  }

  async function persistLease(leaseId: string): Promise<number | null> {
    const lease = store.getState()[leaseId];
    if (!lease) return null;
    try {
      const previous = storedLeases.get(leaseId);
      storedLeases.set(
        leaseId,
        await writeStoredLease(storage, leaseId, lease, previous, createId()),
      );
      return lease.version;
    } finally {
      // On a full disk, the chunks of a failed write would take the space that the queue needs.
      await removeUnreferencedChunks(
        storage,
        leaseId,
        storedLeases.get(leaseId),
      );
    }
  }

  return {
    ...store,
    setLease: (leaseId, lease) => store.setState({ [leaseId]: lease }),
    persistLease: (leaseId) => mutex.runExclusive(() => persistLease(leaseId)),
    removeLease(leaseId) {
      store.setState(omitKey(store.getState(), leaseId), true);
      return mutex.runExclusive(() => {
        storedLeases.delete(leaseId);
        return removeStoredLease(storage, leaseId);
      });
    },
  };
}
