import { z } from "zod";

import { idSchema, instantSchema } from "@shared/lib/field-schemas";
import type { RecordSet, RemovedIds } from "@shared/records/collections";

export const MAX_SYNC_MUTATION_COUNT = 200;
export const MAX_SYNC_BODY_BYTES = 1_000_000;
export const HEARTBEAT_INTERVAL_MS = 20_000;

/** The only error code on which a phone purges a lease. */
export const MEMBERSHIP_REMOVED_CODE = "membership_removed";

/** Validates only `clientId` of each mutation, so that a malformed one is rejected alone. */
export const syncRequestSchema = z.object({
  sentAt: instantSchema,
  /** Identifies the phone across sign-ins. Defaults to the session id. */
  deviceId: idSchema.optional(),
  mutations: z
    .array(z.looseObject({ clientId: idSchema }))
    .max(
      MAX_SYNC_MUTATION_COUNT,
      `A sync request can hold at most ${MAX_SYNC_MUTATION_COUNT} mutations.`,
    ),
});

/** The fields that surround a mutation's `type` and `payload`. */
export const mutationEnvelopeSchema = z.object({
  clientId: idSchema,
  leaseId: idSchema,
  createdAt: instantSchema,
  /** A time that the server's clock had passed when the phone queued the mutation. */
  notBefore: instantSchema.optional(),
});

export type MutationEnvelope = z.output<typeof mutationEnvelopeSchema>;

export type SyncResult =
  | { clientId: string; status: "accepted"; version: number }
  | { clientId: string; status: "rejected"; code: string; reason: string };

export interface SyncResponse {
  results: SyncResult[];
}

export interface Changes {
  records: RecordSet;
  removedIds: RemovedIds;
}

export interface ChangesResponse extends Changes {
  version: number;
  isSnapshot: boolean;
}

export type LeaseEvent =
  | { type: "heartbeat"; version: number }
  | ({ type: "changes"; sinceVersion: number; version: number } & Changes);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ErrorResponse {
  code: string;
  message: string;
}
