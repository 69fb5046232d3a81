import { useIsReadOnly, useOwnMembership } from "@/hooks/use-lease";

/** True for a member or manager of a lease that is not read-only. */
export function useCanCompleteTasks(): boolean {
  const isReadOnly = useIsReadOnly();
  return useOwnMembership().role !== "guest" && !isReadOnly;
}
