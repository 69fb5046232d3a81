import { useLeaseView } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";

import { isTaskDone } from "./task-lists";

/** Counts the user's own tasks that are due today or overdue. */
export function useDueTaskCount(): number {
  const today = useToday();
  return useLeaseView(
    ({ records, membership }) =>
      records.tasks.filter(
        (task) =>
          task.assigneeId === membership.userId &&
          !isTaskDone(task) &&
          task.dueDate <= today,
      ).length,
  );
}
