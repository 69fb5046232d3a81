import { and, between, eq, gte, isNull, or, sql, type SQL } from "drizzle-orm";

import { defineStatement, matchAnyId } from "@server/db/prepared-statements";
import { getRecordColumns } from "@server/db/record-tables";
import { checkIns } from "@server/db/schema/check-ins";
import { selectRecords } from "@server/db/select-records";
import { addDaysToDate } from "@shared/lib/local-time";
import { findRecord } from "@shared/lib/record-lookup";
import { mergeRecords } from "@shared/lib/record-merge";
import type { CheckIn } from "@shared/records/check-in";
import type { Reservation } from "@shared/records/reservation";

import {
  listMutations,
  listRemovedUserIds,
  listTargetIds,
  type BatchScope,
} from "./batch-scope";

// Each branch of the UNION has its own index; with OR, the planner may scan the user's history.
const getCheckInsStatement = defineStatement((executor) => {
  const columns = getRecordColumns(checkIns);
  const isOwn = eq(checkIns.userId, sql.placeholder("userId"));
  const isTarget = and(
    eq(checkIns.leaseId, sql.placeholder("leaseId")),
    matchAnyId(checkIns.id, "ids"),
  );
  const isOwnOpen = and(isOwn, isNull(checkIns.outAt));
  // A subquery, for the same reason as in matchAnyId.
  const earliestInAt = sql`(select ${sql.placeholder("earliestInAt")}::timestamptz)`;
  const isOwnLater = and(isOwn, gte(checkIns.inAt, earliestInAt));
  return executor
    .select(columns)
    .from(checkIns)
    .where(isTarget)
    .union(executor.select(columns).from(checkIns).where(isOwnOpen))
    .union(executor.select(columns).from(checkIns).where(isOwnLater))
    .prepare("select_check_ins");
});

/** Loads the check-ins that mutations name, and those of the actor, in any lease, that order a new one. */
async function loadForCheckInMutations(scope: BatchScope): Promise<CheckIn[]> {
  const ids = listTargetIds(scope, "checkIn");
  if (ids.length === 0) return [];
  const [earliestInAt = scope.receivedAt] = listMutations(
    scope,
    "checkIn.create",
  )
    .map(({ createdAt }) => createdAt)
    .sort();
  return getCheckInsStatement(scope.transaction).execute({
    leaseId: scope.lease.id,
    userId: scope.userId,
    ids,
    earliestInAt,
  });
}

/** The range covers `date` in every time zone. */
function buildStandDayCondition({
  standId,
  date,
}: Pick<Reservation, "standId" | "date">): SQL | undefined {
  return and(
    eq(checkIns.standId, standId),
    between(
      checkIns.inAt,
      `${addDaysToDate(date, -1)}T00:00Z`,
      `${addDaysToDate(date, 2)}T00:00Z`,
    ),
  );
}

/** A check-in protects a reservation from displacement and cancellation, and a removal closes one. */
async function loadForOtherMutations(
  scope: BatchScope,
  reservations: Reservation[],
): Promise<CheckIn[]> {
  const standDays = [
    ...listMutations(scope, "reservation.create").map(({ payload }) => payload),
    ...listMutations(scope, "reservation.cancel").flatMap(
      ({ payload }) => findRecord(reservations, payload.id) ?? [],
    ),
  ];
  const conditions = [
    ...standDays.map(buildStandDayCondition),
    ...listRemovedUserIds(scope).map((userId) =>
      and(eq(checkIns.userId, userId), isNull(checkIns.outAt)),
    ),
  ];
  if (conditions.length === 0) return [];
  return selectRecords(scope, "checkIns", or(...conditions));
}

export async function loadCheckIns(
  scope: BatchScope,
  reservations: Reservation[],
): Promise<CheckIn[]> {
  return mergeRecords(
    { checkIns: await loadForCheckInMutations(scope) },
    { checkIns: await loadForOtherMutations(scope, reservations) },
  ).checkIns;
}
