import { and, eq, or } from "drizzle-orm";

import { dues } from "@server/db/schema/dues";
import { selectRecords } from "@server/db/select-records";
import type { Dues } from "@shared/records/dues";

import { hasMutation, listMutations, type BatchScope } from "./batch-scope";

/** Setting dues leaves the adjusted ones, and a promotion bills a member who has none. */
export async function loadDues(scope: BatchScope): Promise<Dues[]> {
  // One batch can move several seasons in either direction.
  if (
    hasMutation(scope, "lease.startNextSeason", "lease.restorePreviousSeason")
  )
    return selectRecords(scope, "dues");

  const conditions = [
    ...listMutations(scope, "dues.bulkUpdate").map(({ payload }) =>
      and(eq(dues.season, payload.season), eq(dues.isAdjusted, true)),
    ),
    ...listMutations(scope, "membership.changeRole").map(({ payload }) =>
      eq(dues.userId, payload.userId),
    ),
  ];
  if (conditions.length === 0) return [];
  return selectRecords(scope, "dues", or(...conditions));
}
