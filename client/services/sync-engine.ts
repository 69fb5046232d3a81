import { findOpenCheckIn } from "@/stores/own-check-in";
import type { ReadonlyStore } from "@/stores/persisted-store";
import { listLeaseIds } from "@/stores/user-stores";

import { purgeLease } from "./lease-purge";
import { createLeaseReplica, type LeaseReplica } from "./lease-replica";
import { createLiveConnection } from "./live-connection";
import { createQueueFlushJob } from "./queue-flush";
import { createRetryingJob } from "./retrying-job";
import type { UserContext } from "./user-context";

const MAX_PURGE_RETRY_DELAY_MS = 30_000;

export interface SyncEngine {
  isLiveStore: ReadonlyStore<boolean>;
  /** Sends the queue. Resolves after one attempt; a failure is retried in the background. */
  flushQueue(): Promise<void>;
  /** Reconnects, sends the queue and catches up on every lease. Resolves after one attempt at each. */
  syncNow(): Promise<void>;
}

export function createSyncEngine(
  context: UserContext,
  getActiveLeaseId: () => string | null,
): SyncEngine {
  const { adapters, leaseViewStore, queueStore, signal } = context;
  const replicas = new Map<string, LeaseReplica>();
  const flushJob = createQueueFlushJob(context, {
    onBatchAnswered: confirmAcceptedMutations,
    onMembershipRemoved: handleMembershipRemoved,
  });
  const liveConnection = createLiveConnection(
    context,
    () => void flushJob.runNow(),
  );

  function getReplica(leaseId: string): LeaseReplica {
    const replica =
      replicas.get(leaseId) ??
      createLeaseReplica(context, leaseId, () =>
        handleMembershipRemoved(leaseId),
      );
    replicas.set(leaseId, replica);
    return replica;
  }

  function handleMembershipRemoved(leaseId: string): Promise<void> {
    if (leaseId === getActiveLeaseId()) liveConnection.setTarget(null);
    replicas.get(leaseId)?.stopReplica();
    replicas.delete(leaseId);
    const retryOptions = {
      clock: adapters.clock,
      signal,
      getMaxDelayMs: () => MAX_PURGE_RETRY_DELAY_MS,
    };
    return createRetryingJob(
      () => purgeLease(context, leaseId),
      retryOptions,
    ).runNow();
  }

  /** Includes any lease with the user's open check-in, which a check-in elsewhere has just closed. */
  function confirmAcceptedMutations(): void {
    if (signal.aborted) return;
    const leaseIds = new Set([
      ...queueStore.getState().items.map(({ mutation }) => mutation.leaseId),
      ...Object.values(leaseViewStore.getState())
        .filter(findOpenCheckIn)
        .map(({ lease }) => lease.id),
    ]);
    for (const leaseId of leaseIds) void getReplica(leaseId).catchUp();
  }

  function updateLiveConnection(): void {
    const leaseId = listLeaseIds(context).find(
      (id) => id === getActiveLeaseId(),
    );
    const token = context.getToken();
    const canConnect = leaseId && token && adapters.lifecycle.isForeground();
    liveConnection.setTarget(
      canConnect ? { leaseId, token, replica: getReplica(leaseId) } : null,
    );
  }

  async function syncNow(): Promise<void> {
    if (signal.aborted) return;
    updateLiveConnection();
    await Promise.all([
      flushJob.runNow(),
      ...listLeaseIds(context).map((leaseId) => getReplica(leaseId).catchUp()),
    ]);
  }

  const unsubscribeFromForeground = adapters.lifecycle.subscribeToForeground(
    () => void syncNow(),
  );
  const unsubscribeFromNetwork = adapters.lifecycle.subscribeToNetworkChange(
    () => void syncNow(),
  );
  signal.addEventListener("abort", () => {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
    liveConnection.setTarget(null);
    for (const replica of replicas.values()) replica.stopReplica();
  });

  return {
    isLiveStore: liveConnection.isLiveStore,
    flushQueue: flushJob.runNow,
    syncNow,
  };
}
