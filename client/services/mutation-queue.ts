import { applyMutationLocally } from "@/stores/lease-view-store";
import { isCheckInMutation, type QueueState } from "@/stores/queue-store";
import type { LeaseMutation } from "@shared/mutations/apply-mutation";
import {
  parseMutation,
  type MutationPayload,
  type MutationType,
} from "@shared/mutations/mutation";
import { rejectMutation, type Rejection } from "@shared/mutations/outcome";

import { getKnownServerTime } from "./server-time";
import type { UserContext } from "./user-context";

// The queue is one storage value, which must stay under 1 MB. The remainder is reserved for check-ins.
const MAX_QUEUE_BYTES = 800_000;

export type EnqueueResult = { status: "queued"; clientId: string } | Rejection;

export interface MutationQueue {
  /** Resolves once the mutation is on disk, or with the reason that it was refused. Never rejects. */
  enqueueMutation<Type extends MutationType>(
    leaseId: string,
    type: Type,
    payload: MutationPayload<Type>,
  ): Promise<EnqueueResult>;
  dismissRejection(clientId: string): Promise<void>;
}

function findSizeRejection(
  queue: QueueState,
  mutation: LeaseMutation,
): Rejection | null {
  if (isCheckInMutation(mutation)) return null;
  const { byteLength } = new TextEncoder().encode(
    JSON.stringify([queue, mutation]),
  );
  if (byteLength <= MAX_QUEUE_BYTES) return null;
  return rejectMutation(
    "queue_full",
    "This phone can't hold more unsent changes. Find signal to send them, or dismiss the refused ones. You can still check in and out.",
  );
}

export function createMutationQueue(
  context: UserContext,
  onEnqueued: () => void,
): MutationQueue {
  const { adapters, identity, queueStore, leaseViewStore } = context;

  /** With no cached state for the lease, the server alone decides. */
  function findLocalRejection(mutation: LeaseMutation): Rejection | null {
    const view = leaseViewStore.getState()[mutation.leaseId];
    const outcome =
      view && applyMutationLocally(view.records, mutation, identity);
    return outcome?.status === "rejected" ? outcome : null;
  }

  async function storeMutation(
    mutation: LeaseMutation,
  ): Promise<EnqueueResult> {
    let rejection: Rejection | null = null;
    // Validating inside the update lets each of two rapid taps see the one before it.
    await queueStore.updateState((queue) => {
      rejection =
        findLocalRejection(mutation) ?? findSizeRejection(queue, mutation);
      return rejection
        ? queue
        : {
            ...queue,
            items: [...queue.items, { mutation, acceptedVersion: null }],
          };
    });
    if (rejection) return rejection;
    onEnqueued();
    return { status: "queued", clientId: mutation.clientId };
  }

  return {
    async enqueueMutation(leaseId, type, payload) {
      // The JSON round trip drops undefined fields, so this phone applies what the server will.
      const parsed = parseMutation(
        JSON.parse(JSON.stringify({ type, payload })),
      );
      if (parsed.status === "rejected") return parsed;
      const envelope = {
        clientId: adapters.createId(),
        leaseId,
        createdAt: adapters.clock.getNow().toISOString(),
        notBefore: getKnownServerTime(context),
      };
      try {
        return await storeMutation({ ...parsed.mutation, ...envelope });
      } catch {
        return rejectMutation(
          "storage_failed",
          "This phone couldn't save that. Free up some space and try again.",
        );
      }
    },
    dismissRejection: (clientId) =>
      queueStore.updateState((queue) => ({
        ...queue,
        rejections: queue.rejections.filter(
          ({ mutation }) => mutation.clientId !== clientId,
        ),
      })),
  };
}
