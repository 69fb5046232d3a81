import type { LeaseMutation } from "@shared/mutations/apply-mutation";

export interface QueueItem {
  mutation: LeaseMutation;
  /** Null until the server accepts the mutation. The item stays until the cache reaches this version. */
  acceptedVersion: number | null;
}

export interface RejectedMutation {
  mutation: LeaseMutation;
  code: string;
  reason: string;
}

/** One storage value, so that moving an item to `rejections` is atomic. */
export interface QueueState {
  items: QueueItem[];
  rejections: RejectedMutation[];
}

export function isCheckInMutation({ type }: LeaseMutation): boolean {
  return type.startsWith("checkIn.");
}

export function listUnsentMutations({ items }: QueueState): LeaseMutation[] {
  return items
    .filter((item) => item.acceptedVersion === null)
    .map((item) => item.mutation);
}

export function hasUnsentCheckIn(queue: QueueState): boolean {
  return listUnsentMutations(queue).some(isCheckInMutation);
}
