import { and, between, eq, gte, or, type SQL } from "drizzle-orm";

import { reservations } from "@server/db/schema/reservations";
import { selectRecords } from "@server/db/select-records";
import {
  addDaysToDate,
  getLocalDate,
  getWeekStart,
} from "@shared/lib/local-time";
import type { Reservation } from "@shared/records/reservation";

import {
  listMutations,
  listRemovedUserIds,
  listTargetIds,
  type BatchScope,
} from "./batch-scope";

/** Matches the stand's reservations on `date`, and the actor's in that week. */
function buildConflictCondition(
  { userId }: BatchScope,
  { standId, date }: Pick<Reservation, "standId" | "date">,
): SQL | undefined {
  const monday = getWeekStart(date);
  return or(
    and(eq(reservations.standId, standId), eq(reservations.date, date)),
    and(
      eq(reservations.userId, userId),
      between(reservations.date, monday, addDaysToDate(monday, 6)),
    ),
  );
}

/** Starts from yesterday in UTC, which covers today in every time zone. */
function buildUpcomingCondition({ receivedAt }: BatchScope): SQL {
  return gte(
    reservations.date,
    addDaysToDate(getLocalDate(receivedAt, "UTC"), -1),
  );
}

export async function loadReservations(
  scope: BatchScope,
): Promise<Reservation[]> {
  const conditions = [
    ...listTargetIds(scope, "reservation").map((id) => eq(reservations.id, id)),
    ...listMutations(scope, "reservation.create").map(({ payload }) =>
      buildConflictCondition(scope, payload),
    ),
    ...listMutations(scope, "stand.update").map(({ payload }) =>
      and(eq(reservations.standId, payload.id), buildUpcomingCondition(scope)),
    ),
    ...listRemovedUserIds(scope).map((userId) =>
      and(eq(reservations.userId, userId), buildUpcomingCondition(scope)),
    ),
  ];
  if (conditions.length === 0) return [];
  return selectRecords(scope, "reservations", or(...conditions));
}
