import { inArray } from "drizzle-orm";

import { dues } from "@server/db/schema/dues";
import { selectRecords } from "@server/db/select-records";
import type { Dues } from "@shared/records/dues";

import { hasMutation, listMutations, type BatchScope } from "./batch-scope";

export async function loadDues(scope: BatchScope): Promise<Dues[]> {
  if (!hasMutation(scope, "dues.bulkUpdate", "membership.changeRole"))
    return [];
  const billedSeasons = listMutations(scope, "dues.bulkUpdate").map(
    ({ payload }) => payload.season,
  );
  return selectRecords(
    scope,
    "dues",
    inArray(dues.season, [scope.lease.season, ...billedSeasons]),
  );
}
