import { and, eq, sql } from "drizzle-orm";

import { getRecordColumns } from "@server/db/record-tables";
import { memberships } from "@server/db/schema/memberships";
import { selectRecords } from "@server/db/select-records";
import { defineStatement } from "@server/db/transaction";
import type { Mutation } from "@shared/mutations/mutation";
import type { Membership } from "@shared/records/membership";

import { hasMutation, type BatchScope } from "./batch-scope";

const getMembershipsStatement = defineStatement((executor) =>
  executor
    .select(getRecordColumns(memberships))
    .from(memberships)
    .where(
      and(
        eq(memberships.leaseId, sql.placeholder("leaseId")),
        sql`${memberships.userId} = any(${sql.placeholder("userIds")})`,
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

export function loadMemberships(scope: BatchScope): Promise<Membership[]> {
  // Setting dues bills everyone, and a refused claim names whoever holds the task.
  if (hasMutation(scope, "dues.bulkUpdate", "task.claim"))
    return selectRecords(scope, "memberships");
  return getMembershipsStatement(scope.transaction).execute({
    leaseId: scope.lease.id,
    userIds: [scope.userId, ...scope.mutations.flatMap(listReferencedUserIds)],
  });
}
