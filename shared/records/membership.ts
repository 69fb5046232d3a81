import type { Instant, LeaseScopedRecord } from "./base";

export const ROLES = ["manager", "member", "guest"] as const;
export type Role = (typeof ROLES)[number];

export interface Profile {
  displayName: string;
  phone: string | null;
  emergencyContactName: string | null;
  emergencyContactPhone: string | null;
}

export interface User extends Profile {
  id: string;
  email: string;
  createdAt: Instant;
}

/** Carries a copy of the user's profile, so that a phone has it with no signal. */
export interface Membership extends LeaseScopedRecord, Profile {
  userId: string;
  role: Role;
  status: "active" | "removed";
  joinedAt: Instant;
  removedAt: Instant | null;
  /** Only managers and the member receive it. */
  email: string | null;
  /** Authors whose Camp messages this member hides. Only the member receives it. */
  blockedUserIds: string[];
}

export interface Invite extends LeaseScopedRecord {
  code: string;
  role: Role;
  createdAt: Instant;
  expiresAt: Instant;
  /** Revoking a code sets this to 0. */
  usesLeft: number;
}
