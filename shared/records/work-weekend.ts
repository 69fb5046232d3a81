import type { DeletableRecord, LocalDate } from "./base";

export const RSVP_ANSWERS = ["yes", "no", "maybe"] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];

export interface WorkWeekend extends DeletableRecord {
  date: LocalDate;
  title: string;
  notes: string;
  /** Keyed by user id. */
  rsvps: Record<string, RsvpAnswer>;
  /** User ids. */
  attended: string[];
}
