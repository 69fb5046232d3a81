import { useOwnMembership, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";

import { isTaskDone } from "./task-lists";

/** Counts the user's own tasks that are due today or overdue. */
export function useDueTaskCount(): number {
  const today = useToday();
  const { userId } = useOwnMembership();
  const tasks = useRecords("tasks");
  return tasks.filter(
    (task) =>
      task.assigneeId === userId && !isTaskDone(task) && task.dueDate <= today,
  ).length;
}
