import { FORMER_MEMBER_NAME } from "@shared/api/account";

import { useMembership } from "./use-lease";
import { useUserServices } from "./use-services";

/** Returns "You" for the signed-in user, and undefined if `userId` is null. */
export function useMemberName(userId: string | null): string | undefined {
  const { identity } = useUserServices();
  const membership = useMembership(userId);
  return userId === identity.userId ? "You" : membership?.displayName;
}

export function useDisplayName(userId: string): string {
  return useMembership(userId)?.displayName ?? FORMER_MEMBER_NAME;
}
