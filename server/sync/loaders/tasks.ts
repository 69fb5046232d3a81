import { and, eq, isNull, or } from "drizzle-orm";

import { tasks } from "@server/db/schema/tasks";
import { selectRecords } from "@server/db/select-records";
import type { Task } from "@shared/records/task";

import {
  listMutations,
  listRemovedUserIds,
  listTargetIds,
  type BatchScope,
} from "./batch-scope";

export async function loadTasks(scope: BatchScope): Promise<Task[]> {
  // A removal, or a demotion to guest, unassigns the member's open tasks.
  const assigneeIds = [
    ...listRemovedUserIds(scope),
    ...listMutations(scope, "membership.changeRole").map(
      ({ payload }) => payload.userId,
    ),
  ];
  const conditions = [
    ...listTargetIds(scope, "task").map((id) => eq(tasks.id, id)),
    ...assigneeIds.map((userId) =>
      and(eq(tasks.assigneeId, userId), isNull(tasks.completedAt)),
    ),
  ];
  if (conditions.length === 0) return [];
  return selectRecords(scope, "tasks", or(...conditions));
}
