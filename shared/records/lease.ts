import type { Coordinate, Instant, LeaseScopedRecord, LocalDate } from "./base";

export const PAID_PLANS = ["camp", "club", "ranch"] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];
export type Plan = "trial" | PaidPlan | "expired";

export interface Lease {
  id: string;
  name: string;
  /** Two-letter state code. */
  state: string;
  /** IANA time zone of every date and displayed time. */
  timeZone: string;
  ownerId: string;
  /** "expired" is never stored: `getEffectivePlan` derives it when the lease is read. */
  plan: Plan;
  trialEndsAt: Instant;
  /** End of paid access, or null if the lease has never subscribed. */
  planExpiresAt: Instant | null;
  /** When the store next charges, or null if the subscription will not renew by itself. */
  planRenewsAt: Instant | null;
  bookingWindowDays: number;
  weeklyHuntLimit: number | null;
  canGuestsReserve: boolean;
  checkoutReminderMinutesAfterSunset: number;
  /** Name of the current season, such as "2027-28". */
  season: string;
  seasonStart: LocalDate;
  seasonEnd: LocalDate;
  /** Amount billed to anyone who joins during the current season. Only managers receive it. */
  seasonDuesCents: number | null;
}

export interface Property extends LeaseScopedRecord {
  name: string;
  /** Polygon vertices without a repeated closing vertex; empty until drawn. */
  boundary: Coordinate[];
}
