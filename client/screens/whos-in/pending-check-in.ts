import { compareOldestFirst } from "@/lib/check-in-order";
import { formatCoordinates } from "@/lib/geo";
import { formatRelativeTime } from "@/lib/time-format";
import type { LeaseView } from "@/stores/lease-view-store";
import { findOpenCheckIn } from "@/stores/own-check-in";
import { getLocalDate } from "@shared/lib/local-time";
import { findRecord } from "@shared/lib/record-lookup";
import type { LeaseMutation } from "@shared/mutations/apply-mutation";
import type { CheckIn } from "@shared/records/check-in";
import type { Stand } from "@shared/records/stand";
import { computeDueAt } from "@shared/rules/due-time";
import { isManager } from "@shared/rules/roles";

export interface PendingCheckIn {
  checkIn: CheckIn;
  stand: Stand;
  /** The stand at which the server still has the user checked in. */
  confirmedStand: Stand | undefined;
}

/** Returns the user's latest check-in if the server has yet to receive it, its check-out or a change to it. */
export function findPendingCheckIn(
  view: LeaseView,
  unsentMutations: LeaseMutation[],
): PendingCheckIn | null {
  const { records, membership, pendingIds } = view;
  const pendingCheckIns = records.checkIns
    .filter(
      ({ id, userId }) => userId === membership.userId && pendingIds.has(id),
    )
    .sort(compareOldestFirst);
  const checkIn = findOpenCheckIn(view) ?? pendingCheckIns.at(-1);
  const stand = findRecord(records.stands, checkIn?.standId);
  if (!checkIn || !stand || !pendingIds.has(checkIn.id)) return null;

  const confirmedCheckIn = pendingCheckIns.find(({ clientId }) =>
    unsentMutations.every((mutation) => mutation.clientId !== clientId),
  );
  return {
    checkIn,
    stand,
    confirmedStand: findRecord(records.stands, confirmedCheckIn?.standId),
  };
}

export function describePendingCheckIn({
  checkIn,
  stand,
  confirmedStand,
}: PendingCheckIn): string {
  if (checkIn.outAt !== null)
    return confirmedStand
      ? "Camp still sees you as in."
      : "Camp can't see your check-out yet.";
  if (!confirmedStand) return "Camp can't see you yet.";
  return confirmedStand.id === stand.id
    ? "Camp can't see your change yet."
    : `Camp still sees you at ${confirmedStand.name}.`;
}

/** Returns an SMS body with the content of the unsent mutation. */
export function buildCheckInTextMessage(
  { lease, membership }: LeaseView,
  { checkIn, stand }: PendingCheckIn,
  now: Date,
): string {
  const today = getLocalDate(now, lease.timeZone);
  const location = `${stand.name} (${formatCoordinates(stand)})`;
  const time = formatRelativeTime(
    checkIn.outAt ?? checkIn.inAt,
    today,
    lease.timeZone,
  );
  if (checkIn.outAt !== null)
    return `${membership.displayName} checked out of ${location}, ${time}.`;

  const dueAt = computeDueAt(checkIn, stand, lease);
  const sentences = [
    `${membership.displayName} checked in at ${location}, ${time}.`,
  ];
  if (dueAt)
    sentences.push(
      `Back by ${formatRelativeTime(dueAt, today, lease.timeZone)}.`,
    );
  if (checkIn.note) sentences.push(`Note: ${checkIn.note}`);
  return sentences.join(" ");
}

export function listOtherManagerPhoneNumbers({
  records,
  membership,
}: LeaseView): string[] {
  return records.memberships
    .filter(
      (other) =>
        other.status === "active" &&
        isManager(other) &&
        other.userId !== membership.userId,
    )
    .flatMap(({ phone }) => phone || []);
}
