import { findMembership, findRecord } from "@shared/lib/record-lookup";
import type { Instant } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { LeaseRecords } from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";
import type { Stand } from "@shared/records/stand";
import { computeDueAt, computeOverdueAt } from "@shared/rules/due-time";

/** An open check-in joined with its stand and its hunter. */
export interface Presence {
  checkIn: CheckIn;
  stand: Stand;
  membership: Membership;
  /** Null at a camp. */
  dueAt: Instant | null;
  isOverdue: boolean;
}

/** Returns the part of each presence that does not depend on the current time, earliest check-in first. */
export function listOpenCheckIns(
  records: Pick<LeaseRecords, "checkIns" | "stands" | "memberships">,
  lease: Lease,
): Omit<Presence, "isOverdue">[] {
  return records.checkIns
    .filter((checkIn) => checkIn.outAt === null)
    .sort((first, second) => Date.parse(first.inAt) - Date.parse(second.inAt))
    .flatMap((checkIn) => {
      const stand = findRecord(records.stands, checkIn.standId);
      const membership = findMembership(records.memberships, checkIn.userId);
      if (!stand || !membership) return [];
      const dueAt = computeDueAt(checkIn, stand, lease)?.toISOString() ?? null;
      return [{ checkIn, stand, membership, dueAt }];
    });
}

export function isOverdueAt(dueAt: Instant | null, now: Date): boolean {
  return dueAt !== null && computeOverdueAt(new Date(dueAt)) <= now;
}
