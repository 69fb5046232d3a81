import { and, eq, gte, inArray, notInArray } from "drizzle-orm";

import { harvests } from "@server/db/schema/harvests";
import { selectRecords, selectRecordsByIds } from "@server/db/select-records";
import { addYearsToDate } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";
import type { Harvest, HarvestRule } from "@shared/records/harvest";

import {
  hasMutation,
  listMutations,
  listTargetIds,
  type BatchScope,
} from "./batch-scope";

function canChangeFlags(scope: BatchScope): boolean {
  return hasMutation(
    scope,
    "harvest.create",
    "harvest.update",
    "harvest.delete",
  );
}

/** Returns a date on or before the start of every season in which the batch recounts does. */
function getEarliestSeasonStart(
  scope: BatchScope,
  targetHarvests: Harvest[],
): LocalDate {
  const harvestDates = [
    ...targetHarvests.map(({ date }) => date),
    ...listMutations(scope, "harvest.create").map(
      ({ payload }) => payload.date,
    ),
    ...listMutations(scope, "harvest.update").flatMap(
      ({ payload }) => payload.date ?? [],
    ),
  ];
  // Only the current season can be longer than a year.
  return [
    ...harvestDates.map((date) => addYearsToDate(date, -1)),
    ...listMutations(scope, "lease.update").flatMap(
      ({ payload }) => payload.seasonStart ?? [],
    ),
  ].reduce(
    (earliestDate, date) => (date < earliestDate ? date : earliestDate),
    scope.lease.seasonStart,
  );
}

export async function loadHarvestRules(
  scope: BatchScope,
): Promise<HarvestRule[]> {
  return canChangeFlags(scope) ? selectRecords(scope, "harvestRules") : [];
}

export async function loadHarvests(scope: BatchScope): Promise<Harvest[]> {
  const targetIds = listTargetIds(scope, "harvest");
  const targetHarvests = await selectRecordsByIds(scope, "harvests", targetIds);
  if (!canChangeFlags(scope)) return targetHarvests;

  const hunterIds = [
    scope.userId,
    ...targetHarvests.map(({ userId }) => userId),
  ];
  const quotaHarvests = await selectRecords(
    scope,
    "harvests",
    and(
      inArray(harvests.userId, hunterIds),
      gte(harvests.date, getEarliestSeasonStart(scope, targetHarvests)),
      eq(harvests.sex, "f"),
      notInArray(harvests.id, targetIds),
    ),
  );
  return [...targetHarvests, ...quotaHarvests];
}
