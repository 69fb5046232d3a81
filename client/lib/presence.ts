import { findMembership, findRecord } from "@shared/lib/record-lookup";
import type { Instant } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";
import type { Stand } from "@shared/records/stand";
import { computeDueAt, computeOverdueAt } from "@shared/rules/due-time";

import { compareOldestFirst } from "./check-in-order";
import { memoizeByIdentity } from "./memoize";

/** A check-in joined with its stand and its hunter. */
export interface CheckInDetails {
  checkIn: CheckIn;
  stand: Stand;
  membership: Membership;
}

/** An open check-in. */
export interface Presence extends CheckInDetails {
  /** Null at a camp. */
  dueAt: Instant | null;
  isOverdue: boolean;
}

type OpenCheckIn = Omit<Presence, "isOverdue">;

// A due time takes four sunset calculations, so one hunter's change must not recompute the others.
const buildOpenCheckIn = memoizeByIdentity(
  (
    checkIn: CheckIn,
    stands: Stand[],
    memberships: Membership[],
    lease: Lease,
  ): OpenCheckIn | null => {
    const stand = findRecord(stands, checkIn.standId);
    const membership = findMembership(memberships, checkIn.userId);
    if (!stand || !membership) return null;
    const dueAt = computeDueAt(checkIn, stand, lease)?.toISOString() ?? null;
    return { checkIn, stand, membership, dueAt };
  },
);

/** Returns the part of each presence that does not depend on the current time, earliest check-in first. */
export const listOpenCheckIns = memoizeByIdentity(
  (
    checkIns: CheckIn[],
    stands: Stand[],
    memberships: Membership[],
    lease: Lease,
  ): OpenCheckIn[] =>
    checkIns
      .filter((checkIn) => checkIn.outAt === null)
      .sort(compareOldestFirst)
      .flatMap(
        (checkIn) =>
          buildOpenCheckIn(checkIn, stands, memberships, lease) ?? [],
      ),
);

export function isOverdueAt(dueAt: Instant | Date | null, now: Date): boolean {
  return dueAt !== null && computeOverdueAt(new Date(dueAt)) <= now;
}

/** Splits `presences` by where they are listed: overdue hunters first, then the user, then the rest in their given order. */
export function groupPresences(
  presences: Presence[],
  ownUserId: string,
): { inWoods: Presence[]; atCamp: Presence[] } {
  function getRank({ isOverdue, checkIn }: Presence): number {
    if (isOverdue) return 0;
    return checkIn.userId === ownUserId ? 1 : 2;
  }

  const sortedPresences = [...presences].sort(
    (first, second) => getRank(first) - getRank(second),
  );
  return {
    inWoods: sortedPresences.filter(({ stand }) => stand.type !== "camp"),
    atCamp: sortedPresences.filter(({ stand }) => stand.type === "camp"),
  };
}

/** Returns "Creek Bottom", "Working at North Feeder" or "On the property · County Road Gate". */
export function describeCheckInLocation({
  type,
  name,
}: Pick<Stand, "type" | "name">): string {
  switch (type) {
    case "feeder":
    case "camera":
      return `Working at ${name}`;
    case "gate":
      return `On the property · ${name}`;
    default:
      return name;
  }
}
