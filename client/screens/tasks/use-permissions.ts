import {
  useIsManager,
  useIsReadOnly,
  useOwnMembership,
} from "@/hooks/use-lease";

/** True for a manager of a lease that is not read-only. */
export function useCanManage(): boolean {
  const isReadOnly = useIsReadOnly();
  return useIsManager() && !isReadOnly;
}

/** True for a member or manager of a lease that is not read-only. */
export function useCanCompleteTasks(): boolean {
  const isReadOnly = useIsReadOnly();
  return useOwnMembership().role !== "guest" && !isReadOnly;
}
