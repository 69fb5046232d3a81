import { useIsReadOnly, useOwnMembership } from "@/hooks/use-lease";
import { canPerformTasks } from "@shared/rules/tasks";

/** True for a member or manager of a lease that is not read-only. */
export function useCanCompleteTasks(): boolean {
  const isReadOnly = useIsReadOnly();
  return canPerformTasks(useOwnMembership()) && !isReadOnly;
}
