import type { Instant } from "@shared/records/base";
import type { RecordSet } from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";

export interface MutationContext {
  lease: Lease;
  actor: Membership;
  clientId: string;
  deviceId: string;
  /** When the user made the change. */
  createdAt: Instant;
  /** When the server received it. On a phone it equals `createdAt`. */
  receivedAt: Instant;
  /** The instant at which time-dependent rules are judged: `createdAt`, at most 14 days before `receivedAt`. */
  effectiveAt: Instant;
}

export interface Acceptance {
  status: "accepted";
  /** A record that releases a unique constraint precedes the record that takes it. */
  records: RecordSet;
}

export interface Rejection {
  status: "rejected";
  code: string;
  /** Shown to the user. */
  reason: string;
}

export type MutationOutcome = Acceptance | Rejection;

export function acceptMutation(records: RecordSet = {}): Acceptance {
  return { status: "accepted", records };
}

export function rejectMutation(code: string, reason: string): Rejection {
  return { status: "rejected", code, reason };
}

/** `action` completes the sentence "Only a manager can …". */
export function rejectNonManager(action: string): Rejection {
  return rejectMutation("forbidden", `Only a manager can ${action}.`);
}

export function rejectMissingRecord(recordLabel: string): Rejection {
  return rejectMutation(
    "not_found",
    `That ${recordLabel} isn't on this lease.`,
  );
}

export function rejectDuplicateId(): Rejection {
  return rejectMutation("duplicate_id", "This was already saved.");
}
