import { and, eq, or } from "drizzle-orm";

import { dues } from "@server/db/schema/dues";
import { selectRecords } from "@server/db/select-records";
import type { Dues } from "@shared/records/dues";
import { shiftSeason } from "@shared/rules/seasons";

import { listMutations, type BatchScope } from "./batch-scope";

/** Returns the names of the seasons that the batch can make current. */
function listTargetSeasons({ lease, mutations }: BatchScope): string[] {
  return mutations.flatMap(({ type, payload }) => {
    if (!("currentSeason" in payload)) return [];
    const yearCount = type === "lease.startNextSeason" ? 1 : -1;
    return shiftSeason({ ...lease, season: payload.currentSeason }, yearCount)
      .season;
  });
}

/** Setting dues leaves the adjusted ones, and a promotion bills a member who has none. */
export async function loadDues(scope: BatchScope): Promise<Dues[]> {
  const conditions = [
    ...listTargetSeasons(scope).map((season) => eq(dues.season, season)),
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
