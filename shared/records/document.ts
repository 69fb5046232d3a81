import type { DeletableRecord, Instant } from "./base";

export const DOCUMENT_KINDS = ["rules", "gate", "emergency", "other"] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export interface LeaseDocument extends DeletableRecord {
  kind: DocumentKind;
  title: string;
  body: string;
  membersOnly: boolean;
  /** The gate whose code this document holds. */
  standId: string | null;
  /** True if `membersOnly` has ever been false, so a guest's phone may hold a copy. */
  wasVisibleToGuests: boolean;
  updatedAt: Instant;
}
