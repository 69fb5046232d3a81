import type { IconName } from "@/components/Icon";
import { formatDateWithYear } from "@/lib/time-format";
import type { StoreName } from "@shared/api/billing";
import { countDaysBetween, getLocalDate } from "@shared/lib/local-time";
import { formatCount } from "@shared/lib/number-format";
import type { Instant } from "@shared/records/base";
import type { Lease, Plan } from "@shared/records/lease";
import { getEffectivePlan, getLeaseExpiresAt } from "@shared/rules/plans";

export const PLAN_NAMES: Record<Plan, string> = {
  trial: "Free trial",
  camp: "Camp",
  club: "Club",
  ranch: "Ranch",
  expired: "Read-only",
};

export const PLAN_ICONS: Record<Plan, IconName> = {
  trial: "hourglass",
  camp: { material: "campfire" },
  club: "people",
  ranch: { material: "barn" },
  expired: "lock-closed",
};

export const STORE_LABELS: Record<StoreName, string> = {
  app_store: "App Store",
  play_store: "Google Play",
};

/** Counts calendar days in the lease's time zone, to the renewal or else to the expiry. */
export function countRemainingDays(lease: Lease, now: Date): number {
  const endsAt = lease.planRenewsAt ?? getLeaseExpiresAt(lease);
  return Math.max(
    0,
    countDaysBetween(
      getLocalDate(now, lease.timeZone),
      getLocalDate(endsAt, lease.timeZone),
    ),
  );
}

/** Returns "Renews Nov 13, 2028", "Ends Nov 13, 2027" or "Ended Nov 13, 2027". */
export function formatPlanDate(lease: Lease, now: Date): string {
  function formatDate(instant: Instant): string {
    return formatDateWithYear(getLocalDate(instant, lease.timeZone));
  }

  if (getEffectivePlan(lease, now.toISOString()) === "expired")
    return `Ended ${formatDate(getLeaseExpiresAt(lease))}`;
  return lease.planRenewsAt
    ? `Renews ${formatDate(lease.planRenewsAt)}`
    : `Ends ${formatDate(getLeaseExpiresAt(lease))}`;
}

export function formatExpiryWarning(lease: Lease, now: Date): string {
  const subject =
    getEffectivePlan(lease, now.toISOString()) === "trial"
      ? "Free trial"
      : "Plan";
  const dayCount = countRemainingDays(lease, now);
  return dayCount === 0
    ? `${subject} ends today`
    : `${subject} ends in ${formatCount(dayCount, "day")}`;
}
