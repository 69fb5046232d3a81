import { and, eq, isNull, or } from "drizzle-orm";

import { tasks } from "@server/db/schema/tasks";
import { selectRecords } from "@server/db/select-records";
import type { Task } from "@shared/records/task";

import {
  listRemovedUserIds,
  listTargetIds,
  type BatchScope,
} from "./batch-scope";

export async function loadTasks(scope: BatchScope): Promise<Task[]> {
  const conditions = [
    ...listTargetIds(scope, "task").map((id) => eq(tasks.id, id)),
    ...listRemovedUserIds(scope).map((userId) =>
      and(eq(tasks.assigneeId, userId), isNull(tasks.completedAt)),
    ),
  ];
  if (conditions.length === 0) return [];
  return selectRecords(scope, "tasks", or(...conditions));
}
