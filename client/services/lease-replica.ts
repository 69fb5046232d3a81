import {
  MEMBERSHIP_REMOVED_CODE,
  type Changes,
  type ChangesResponse,
  type LeaseEvent,
} from "@shared/api/sync";
import { mergeRecords, removeRecords } from "@shared/lib/record-merge";
import {
  EMPTY_LEASE_RECORDS,
  type LeaseRecords,
} from "@shared/records/collections";

import { getErrorCode } from "./api-client";
import { createRetryingJob } from "./retrying-job";
import type { UserContext } from "./user-context";

// A snapshot of a large lease is up to 400 KB.
const CHANGES_TIMEOUT_MS = 45_000;
const MAX_RETRY_DELAY_MS = 15_000;
const NO_CHANGES: Changes = { records: {}, removedIds: {} };

/** Keeps the cached state of one lease equal to the server's. */
export interface LeaseReplica {
  /** Fetches and stores the changes since the cached version. A failure is retried in the background. */
  catchUp(): Promise<void>;
  applyEvent(event: LeaseEvent): void;
  /** Stops retries and discards responses in flight. */
  stopReplica(): void;
}

interface LeaseReplicaListeners {
  onVersionStored(version: number): Promise<void>;
  onMembershipRemoved(): Promise<void>;
}

/** A frame carries whole records, so it may overlap the cached version. It may not leave a gap. */
function canApplyEvent(event: LeaseEvent, cachedVersion: number): boolean {
  return event.type === "heartbeat"
    ? event.version === cachedVersion
    : event.sinceVersion <= cachedVersion;
}

export function createLeaseReplica(
  context: UserContext,
  leaseId: string,
  listeners: LeaseReplicaListeners,
): LeaseReplica {
  const { adapters, api, leaseCache } = context;
  const abortController = new AbortController();
  const retryOptions = {
    clock: adapters.clock,
    signal: abortController.signal,
    getMaxDelayMs: () => MAX_RETRY_DELAY_MS,
  };

  const persistJob = createRetryingJob(async () => {
    const storedVersion = await leaseCache.persistLease(leaseId);
    if (storedVersion !== null) await listeners.onVersionStored(storedVersion);
  }, retryOptions);

  const catchUpJob = createRetryingJob(async () => {
    if (context.getToken() === null) return;
    try {
      await fetchChanges(leaseCache.getState()[leaseId]?.version);
    } catch (error) {
      if (getErrorCode(error) !== MEMBERSHIP_REMOVED_CODE) throw error;
      await listeners.onMembershipRemoved();
    }
  }, retryOptions);

  function storeChanges(
    baseRecords: LeaseRecords,
    changes: Changes,
    version: number,
  ): Promise<void> {
    const records = removeRecords(
      mergeRecords(baseRecords, changes.records),
      changes.removedIds,
    );
    leaseCache.setLease(leaseId, {
      version,
      records,
      syncedAt: adapters.clock.getNow().toISOString(),
    });
    return persistJob.runNow();
  }

  async function fetchChanges(sinceVersion: number | undefined): Promise<void> {
    const { data } = await api.get<ChangesResponse>(
      `/leases/${leaseId}/changes`,
      {
        params: { sinceVersion },
        timeout: CHANGES_TIMEOUT_MS,
        signal: abortController.signal,
      },
    );
    const cached = leaseCache.getState()[leaseId];
    // Ignores a response older than a socket event. A `version` below an unchanged `sinceVersion` means a restored database.
    if (
      cached &&
      data.version < cached.version &&
      cached.version !== sinceVersion
    )
      return persistJob.runNow();
    if (data.isSnapshot)
      return storeChanges(EMPTY_LEASE_RECORDS, data, data.version);
    if (!cached)
      throw new Error(
        `GET changes of lease ${leaseId} returned no snapshot for an empty cache`,
      );
    return storeChanges(cached.records, data, data.version);
  }

  function applyEvent(event: LeaseEvent): void {
    const cached = leaseCache.getState()[leaseId];
    if (!cached || !canApplyEvent(event, cached.version))
      void catchUpJob.runNow();
    else if (event.type === "heartbeat")
      void storeChanges(cached.records, NO_CHANGES, event.version);
    else if (event.version > cached.version)
      void storeChanges(cached.records, event, event.version);
  }

  return {
    catchUp: catchUpJob.runNow,
    applyEvent,
    stopReplica: () => abortController.abort(),
  };
}
