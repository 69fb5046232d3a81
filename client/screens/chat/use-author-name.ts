import { useMembership } from "@/hooks/use-lease";

export function useAuthorName(authorId: string): string {
  return useMembership(authorId)?.displayName ?? "Former member";
}
