import { splitByJsonLength } from "@/lib/json-chunks";
import {
  hasUnsentCheckIn,
  listUnsentMutations,
  type QueueState,
} from "@/stores/queue-store";
import {
  MAX_SYNC_MUTATION_COUNT,
  MEMBERSHIP_REMOVED_CODE,
  type SyncResponse,
  type SyncResult,
} from "@shared/api/sync";
import type { LeaseMutation } from "@shared/mutations/apply-mutation";

import { REQUEST_TIMEOUT_MS } from "./api-client";
import { createRetryingJob, type RetryingJob } from "./retrying-job";
import type { UserContext } from "./user-context";

// Far below the server's 1 MB limit, so that one batch can finish on a weak link.
const MAX_BATCH_LENGTH = 100_000;
const TIMEOUT_MS_PER_CHARACTER = 0.5;
const MAX_CHECK_IN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 30_000;

interface QueueFlushListeners {
  onBatchAnswered(): void;
  onMembershipRemoved(leaseId: string): Promise<void>;
}

function getNextBatch(queue: QueueState): LeaseMutation[] | undefined {
  const mutations = listUnsentMutations(queue).slice(
    0,
    MAX_SYNC_MUTATION_COUNT,
  );
  return splitByJsonLength(mutations, MAX_BATCH_LENGTH)[0];
}

function applySyncResults(
  queue: QueueState,
  results: Map<string, SyncResult>,
): QueueState {
  const nextQueue: QueueState = {
    items: [],
    rejections: [...queue.rejections],
  };
  for (const item of queue.items) {
    const result = results.get(item.mutation.clientId);
    if (result?.status === "rejected") {
      nextQueue.rejections.push({
        mutation: item.mutation,
        code: result.code,
        reason: result.reason,
      });
    } else {
      nextQueue.items.push(
        result ? { ...item, acceptedVersion: result.version } : item,
      );
    }
  }
  return nextQueue;
}

function listRemovedLeaseIds(
  mutations: LeaseMutation[],
  results: Map<string, SyncResult>,
): Set<string> {
  const refusedMutations = mutations.filter(({ clientId }) => {
    const result = results.get(clientId);
    return (
      result?.status === "rejected" && result.code === MEMBERSHIP_REMOVED_CODE
    );
  });
  return new Set(refusedMutations.map((mutation) => mutation.leaseId));
}

/** Returns the job that sends the queue in order, one request at a time. Only a `SyncResult` takes an item out. */
export function createQueueFlushJob(
  { adapters, api, identity, queueStore, getToken, signal }: UserContext,
  listeners: QueueFlushListeners,
): RetryingJob {
  async function sendBatch(
    mutations: LeaseMutation[],
  ): Promise<Map<string, SyncResult>> {
    const { data } = await api.post<SyncResponse>(
      "/sync",
      {
        sentAt: adapters.clock.getNow().toISOString(),
        deviceId: identity.deviceId,
        mutations,
      },
      {
        timeout:
          REQUEST_TIMEOUT_MS +
          Math.ceil(
            JSON.stringify(mutations).length * TIMEOUT_MS_PER_CHARACTER,
          ),
      },
    );
    if (data.results.length !== mutations.length) {
      throw new Error(
        `POST /sync returned ${data.results.length} results for ${mutations.length} mutations`,
      );
    }
    return new Map(data.results.map((result) => [result.clientId, result]));
  }

  async function flushMutationQueue(): Promise<void> {
    let batch = getNextBatch(queueStore.getState());
    while (batch && getToken() !== null) {
      const results = await sendBatch(batch);
      for (const leaseId of listRemovedLeaseIds(batch, results))
        await listeners.onMembershipRemoved(leaseId);
      await queueStore.updateState((queue) => applySyncResults(queue, results));
      listeners.onBatchAnswered();
      batch = getNextBatch(queueStore.getState());
    }
  }

  function getMaxDelayMs(): number {
    return hasUnsentCheckIn(queueStore.getState())
      ? MAX_CHECK_IN_RETRY_DELAY_MS
      : MAX_RETRY_DELAY_MS;
  }

  return createRetryingJob(flushMutationQueue, {
    clock: adapters.clock,
    signal,
    getMaxDelayMs,
  });
}
