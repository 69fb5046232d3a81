import type { StatusLabel } from "@/components/Badge";
import { ROLE_BADGES } from "@/constants/roles";
import { sortMembershipsByName } from "@/lib/name-order";
import { matchesSearchQuery } from "@/lib/text-search";
import { listActiveMemberships } from "@shared/lib/record-lookup";
import { ROLES, type Membership, type Role } from "@shared/records/membership";
import type { Stand } from "@shared/records/stand";

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  manager: "Runs the lease: stands, rules, dues and who is on it.",
  member: "Hunts, reserves stands, takes tasks and pays dues.",
  guest: "Checks in and chats. No dues and no members-only documents.",
};

export function getRoleBadge(
  { userId, role }: Membership,
  ownerId: string,
): StatusLabel {
  return userId === ownerId
    ? { label: "Owner", tone: "blaze" }
    : ROLE_BADGES[role];
}

export function getPresenceLabel(stand: Stand, isOverdue: boolean): string {
  if (isOverdue) return "Overdue";
  return stand.type === "camp" ? "At camp" : "Out now";
}

/** Returns the active memberships whose name or role matches `query`: the owner, then by role, then by name. */
export function listRoster(
  memberships: Membership[],
  ownerId: string,
  query = "",
): Membership[] {
  function getRank({ userId, role }: Membership): number {
    return userId === ownerId ? -1 : ROLES.indexOf(role);
  }

  return listActiveMemberships(sortMembershipsByName(memberships))
    .filter((membership) =>
      matchesSearchQuery(
        [
          membership.displayName,
          ROLE_BADGES[membership.role].label,
          getRoleBadge(membership, ownerId).label,
        ].join(" "),
        query,
      ),
    )
    .sort((first, second) => getRank(first) - getRank(second));
}
