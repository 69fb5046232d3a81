import type { Instant, LeaseScopedRecord, LocalDate } from "./base";

export const SLOTS = ["am", "pm", "all"] as const;
export type Slot = (typeof SLOTS)[number];

export type CancellationReason =
  "holder" | "manager" | "displaced" | "stand_unavailable" | "membership_ended";

export interface Reservation extends LeaseScopedRecord {
  standId: string;
  userId: string;
  date: LocalDate;
  slot: Slot;
  status: "active" | "cancelled";
  createdAt: Instant;
  isCreatedOffline: boolean;
  cancellationReason: CancellationReason | null;
  /** True once the holder has dismissed the notice of a cancellation by someone else. */
  isCancellationDismissed: boolean;
}
