import { useMembership } from "./use-lease";
import { useUserServices } from "./use-services";

/** Returns "You" for the signed-in user, and undefined if `userId` is null. */
export function useMemberName(userId: string | null): string | undefined {
  const { identity } = useUserServices();
  const membership = useMembership(userId);
  return userId === identity.userId ? "You" : membership?.displayName;
}
