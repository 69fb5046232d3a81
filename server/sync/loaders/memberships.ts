import { and, eq, sql } from "drizzle-orm";

import { defineStatement, matchAnyId } from "@server/db/prepared-statements";
import { getRecordColumns } from "@server/db/record-tables";
import { memberships } from "@server/db/schema/memberships";
import { selectRecords } from "@server/db/select-records";
import type { Mutation } from "@shared/mutations/mutation";
import type { Membership } from "@shared/records/membership";
import type { Task } from "@shared/records/task";

import { hasMutation, type BatchScope } from "./batch-scope";

const getMembershipsStatement = defineStatement((executor) =>
  executor
    .select(getRecordColumns(memberships))
    .from(memberships)
    .where(
      and(
        eq(memberships.leaseId, sql.placeholder("leaseId")),
        matchAnyId(memberships.userId, "userIds"),
      ),
    )
    .prepare("select_memberships"),
);

function listReferencedUserIds({ payload }: Mutation): string[] {
  if ("userId" in payload) return [payload.userId];
  return "assigneeId" in payload && payload.assigneeId
    ? [payload.assigneeId]
    : [];
}

export function loadMemberships(
  scope: BatchScope,
  tasks: Task[],
): Promise<Membership[]> {
  // Setting dues or changing the season can bill everyone.
  if (
    hasMutation(
      scope,
      "dues.bulkUpdate",
      "lease.startNextSeason",
      "lease.restorePreviousSeason",
    )
  )
    return selectRecords(scope, "memberships");
  // A refused claim names whoever holds the task.
  const assigneeIds = tasks.flatMap(({ assigneeId }) => assigneeId ?? []);
  return getMembershipsStatement(scope.transaction).execute({
    leaseId: scope.lease.id,
    userIds: [
      scope.userId,
      ...assigneeIds,
      ...scope.mutations.flatMap(listReferencedUserIds),
    ],
  });
}
