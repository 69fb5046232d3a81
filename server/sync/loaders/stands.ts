import { and, eq, sql } from "drizzle-orm";

import { defineStatement, matchAnyId } from "@server/db/prepared-statements";
import { getRecordColumns } from "@server/db/record-tables";
import { stands } from "@server/db/schema/stands";
import { selectRecords, selectRecordsByIds } from "@server/db/select-records";
import { MAX_STAND_COUNT } from "@shared/mutations/stand";
import type { Property } from "@shared/records/lease";
import type { Stand } from "@shared/records/stand";

import { listMutations, listTargetIds, type BatchScope } from "./batch-scope";

const getStandsStatement = defineStatement((executor) =>
  executor
    .select(getRecordColumns(stands))
    .from(stands)
    .where(
      and(
        eq(stands.leaseId, sql.placeholder("leaseId")),
        matchAnyId(stands.id, "ids"),
      ),
    )
    .prepare("select_stands"),
);

export function loadProperties(scope: BatchScope): Promise<Property[]> {
  const referencedIds = scope.mutations.flatMap(({ payload }) =>
    "propertyId" in payload && payload.propertyId ? [payload.propertyId] : [],
  );
  return selectRecordsByIds(scope, "properties", [
    ...listTargetIds(scope, "property"),
    ...referencedIds,
  ]);
}

async function canReachStandLimit(scope: BatchScope): Promise<boolean> {
  const newStandCount = listMutations(scope, "stand.create").length;
  if (newStandCount === 0) return false;
  const standCount = await scope.transaction.$count(
    stands,
    eq(stands.leaseId, scope.lease.id),
  );
  return standCount + newStandCount > MAX_STAND_COUNT;
}

export async function loadStands(scope: BatchScope): Promise<Stand[]> {
  // The stand limit counts them all.
  if (await canReachStandLimit(scope)) return selectRecords(scope, "stands");

  const referencedIds = scope.mutations.flatMap(({ payload }) =>
    "standId" in payload && payload.standId ? [payload.standId] : [],
  );
  const ids = [...listTargetIds(scope, "stand"), ...referencedIds];
  if (ids.length === 0) return [];
  return getStandsStatement(scope.transaction).execute({
    leaseId: scope.lease.id,
    ids,
  });
}
