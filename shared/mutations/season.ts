import { z } from "zod";

import { addDaysToDate, getInstant } from "@shared/lib/local-time";
import { findMembership } from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";
import { isManager } from "@shared/rules/roles";
import { shiftSeason } from "@shared/rules/seasons";

import { buildMissingDues, isBillable, seasonNameSchema } from "./dues";
import {
  acceptMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";

type SeasonRecords = Pick<LeaseRecords, "memberships" | "dues">;

/** Naming `currentSeason` keeps two managers' requests from moving two seasons. */
export const changeSeasonSchema = z.object({ currentSeason: seasonNameSchema });

/** A bulk update skips guests and removed members, so their amounts can be stale. */
function findSeasonDuesCents(
  { memberships, dues }: SeasonRecords,
  season: string,
): number | null {
  const billableMemberships = memberships.filter(isBillable);
  const standardDues = dues.find(
    (record) =>
      record.season === season &&
      !record.isAdjusted &&
      findMembership(billableMemberships, record.userId),
  );
  return standardDues?.amountCents ?? null;
}

/** A season that was current before regains its dues amount, and bills those who joined in between. */
function moveSeason(
  records: SeasonRecords,
  currentLease: Lease,
  yearCount: number,
): MutationOutcome {
  const targetSeason = shiftSeason(currentLease, yearCount);
  const lease = {
    ...currentLease,
    ...targetSeason,
    seasonDuesCents: findSeasonDuesCents(records, targetSeason.season),
  };
  const seasonEndsAt = getInstant(
    addDaysToDate(lease.seasonEnd, 1),
    "00:00",
    lease.timeZone,
  );
  return acceptMutation({
    leases: [lease],
    dues: records.memberships
      .filter(({ joinedAt }) => joinedAt < seasonEndsAt)
      .flatMap((membership) =>
        buildMissingDues(lease, membership, records.dues),
      ),
  });
}

export function startNextSeason(
  records: SeasonRecords,
  { currentSeason }: z.output<typeof changeSeasonSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("start the next season");
  if (currentSeason !== lease.season) return acceptMutation();
  return moveSeason(records, lease, 1);
}

export function restorePreviousSeason(
  records: SeasonRecords,
  { currentSeason }: z.output<typeof changeSeasonSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("go back a season");
  if (currentSeason !== lease.season) return acceptMutation();
  return moveSeason(records, lease, -1);
}
