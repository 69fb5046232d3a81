import { ROLE_BADGES } from "@/constants/roles";
import { formatDay } from "@/lib/time-format";
import { getLocalDate } from "@shared/lib/local-time";
import { formatCount } from "@shared/lib/number-format";
import type { Lease, Plan } from "@shared/records/lease";
import type { Invite } from "@shared/records/membership";
import { getMemberCap } from "@shared/rules/plans";

/** Returns the invites that can still be used at `now`, newest first. */
export function listActiveInvites(invites: Invite[], now: Date): Invite[] {
  return invites
    .filter(
      ({ usesLeft, expiresAt }) => usesLeft > 0 && new Date(expiresAt) > now,
    )
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
}

/** "K7QM2XWD" → "K7QM-2XWD" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function formatExpiryDay(
  { expiresAt }: Invite,
  timeZone: string,
): string {
  return formatDay(getLocalDate(expiresAt, timeZone));
}

export function buildInviteMessage(
  invite: Invite,
  lease: Pick<Lease, "name" | "timeZone">,
): string {
  const roleName = ROLE_BADGES[invite.role].label.toLowerCase();
  return `Join ${lease.name} on Standboard as a ${roleName}. In the app, tap "Join with code" and enter ${formatInviteCode(invite.code)}. It expires ${formatExpiryDay(invite, lease.timeZone)}.`;
}

export function describeSeats(
  plan: Plan,
  memberCount: number,
): { title: string; subtitle: string } {
  if (plan === "expired")
    return {
      title: "The plan has ended",
      subtitle: "Nobody can join until it is renewed.",
    };

  const memberCap = getMemberCap(plan);
  if (memberCap === Infinity)
    return {
      title: "No member limit",
      subtitle: `${memberCount} on the lease`,
    };
  if (memberCount >= memberCap)
    return {
      title: "No seats left",
      subtitle: `The plan holds ${memberCap}. Remove someone or move to a larger plan.`,
    };
  return {
    title: `${formatCount(memberCap - memberCount, "seat")} left`,
    subtitle: `${memberCount} of ${memberCap} taken, guests included`,
  };
}
