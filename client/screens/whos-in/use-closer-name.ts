import { useMembership } from "@/hooks/use-lease";
import type { CheckIn } from "@shared/records/check-in";

/** Returns who closed the check-in on the hunter's behalf, or null if it is open or the hunter closed it. */
export function useCloserName({ closedBy, userId }: CheckIn): string | null {
  const closer = useMembership(closedBy);
  if (closedBy === null || closedBy === userId) return null;
  return closer?.displayName ?? "a manager";
}
