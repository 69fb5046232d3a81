import { findOpenCheckIn } from "@/stores/own-check-in";
import type { ReadonlyStore } from "@/stores/persisted-store";
import { listLeaseIds } from "@/stores/user-stores";

import { dropConfirmedMutations } from "./confirmed-mutations";
import { createLeasePurger } from "./lease-purge";
import { createLeaseReplica, type LeaseReplica } from "./lease-replica";
import { createLiveConnection } from "./live-connection";
import { createQueueFlushJob } from "./queue-flush";
import type { UserContext } from "./user-context";

export interface SyncEngine {
  isLiveStore: ReadonlyStore<boolean>;
  /** Sends the queue. Resolves after one attempt; a failure is retried in the background. */
  flushQueue(): Promise<void>;
  /** Reconnects, sends the queue and catches up on every lease. Resolves after one attempt at each. */
  syncNow(): Promise<void>;
  /** Discards any response in flight or unfinished purge that dates from an earlier removal. */
  handleLeaseJoined(leaseId: string): Promise<void>;
}

export function createSyncEngine(
  context: UserContext,
  getActiveLeaseId: () => string | null,
): SyncEngine {
  const { adapters, leaseViewStore, queueStore, signal } = context;
  const replicas = new Map<string, LeaseReplica>();
  const storedVersions = new Map<string, number>();
  const purger = createLeasePurger(context);
  let confirmations: Promise<void>[] = [];
  const flushJob = createQueueFlushJob(context, {
    onBatchAnswered: confirmAcceptedMutations,
    // A rejection can predate a rejoin, so only the 403 of a new request starts the purge.
    onMembershipRemoved: (leaseId) => getReplica(leaseId).catchUp(),
  });
  const liveConnection = createLiveConnection(
    context,
    () => void flushJob.runNow(),
  );

  function getReplica(leaseId: string): LeaseReplica {
    const replica =
      replicas.get(leaseId) ??
      createLeaseReplica(context, leaseId, {
        onVersionStored: (version) => handleVersionStored(leaseId, version),
        onMembershipRemoved: () => handleMembershipRemoved(leaseId),
      });
    replicas.set(leaseId, replica);
    return replica;
  }

  function handleVersionStored(
    leaseId: string,
    version: number,
  ): Promise<void> {
    storedVersions.set(leaseId, version);
    return queueStore.updateState((queue) =>
      dropConfirmedMutations(queue, storedVersions),
    );
  }

  function discardReplica(leaseId: string): void {
    replicas.get(leaseId)?.stopReplica();
    replicas.delete(leaseId);
  }

  function handleMembershipRemoved(leaseId: string): Promise<void> {
    if (leaseId === getActiveLeaseId()) liveConnection.setTarget(null);
    discardReplica(leaseId);
    return purger.startPurge(leaseId);
  }

  function handleLeaseJoined(leaseId: string): Promise<void> {
    discardReplica(leaseId);
    updateLiveConnection();
    return purger.cancelPurge(leaseId);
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
    confirmations = [...leaseIds].map((leaseId) =>
      getReplica(leaseId).catchUp(),
    );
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
    // The system suspends a background task when this resolves, and only these show what became of a sent check-in.
    await Promise.all(confirmations);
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
    handleLeaseJoined,
  };
}
