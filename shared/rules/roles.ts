import type { Membership } from "@shared/records/membership";

export type Viewer = Pick<Membership, "userId" | "role">;

export function isManager({ role }: Pick<Membership, "role">): boolean {
  return role === "manager";
}

export function isSelfOrManager(
  viewer: Viewer,
  userId: string | null,
): boolean {
  return viewer.userId === userId || isManager(viewer);
}
