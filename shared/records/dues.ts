import type { Instant, LeaseScopedRecord, LocalDate } from "./base";

/** One per member and season; `buildDues` derives its id. */
export interface Dues extends LeaseScopedRecord {
  userId: string;
  season: string;
  amountCents: number;
  /** True when a manager set this member's amount separately. A bulk update then leaves it. */
  isAdjusted: boolean;
}

export interface Payment extends LeaseScopedRecord {
  userId: string;
  season: string;
  amountCents: number;
  date: LocalDate;
  method: string;
  /** Null unless the payment was voided. */
  voidReason: string | null;
  createdAt: Instant;
}
