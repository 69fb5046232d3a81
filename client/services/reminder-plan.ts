import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInHours } from "date-fns/differenceInHours";
import { isAfter } from "date-fns/isAfter";
import { max } from "date-fns/max";

import type { LocalNotification } from "@/adapters/notifications";
import { compareOldestFirst } from "@/lib/check-in-order";
import type { LeaseView, LeaseViews } from "@/stores/lease-view-store";
import { findOwnCheckIn, type OwnCheckIn } from "@/stores/own-check-in";
import type { PreferencesState } from "@/stores/preferences-store";
import { findMembership, findRecord } from "@shared/lib/record-lookup";
import type { Instant } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { LeaseRecords } from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";
import type { Stand } from "@shared/records/stand";
import {
  buildDueTimeInput,
  computeDefaultDueAt,
  computeDueAt,
  computeOverdueAt,
} from "@shared/rules/due-time";

export const REMINDER_ID_PREFIX = "reminder/";

// iOS holds 64 pending notifications. Each launch extends the hourly series.
const HOURLY_REMINDER_COUNT = 24;
const MAX_REMINDER_COUNT = 56;
const UNDO_WINDOW_MINUTES = 5;

export interface Reminder extends LocalNotification {
  at: Date;
}

function buildReminderId(
  { leaseId, id }: CheckIn,
  suffix: string | number,
): string {
  return `${REMINDER_ID_PREFIX}${leaseId}/${id}/${suffix}`;
}

function buildCheckOutReminders(
  { checkIn, stand, lease }: OwnCheckIn,
  now: Date,
): Reminder[] {
  if (stand.type === "camp") return [];
  const content = {
    title: "Time to check out",
    body: `You're still checked in at ${stand.name}. Check out so camp knows you're safe.`,
    checkOutTarget: { leaseId: lease.id, checkInId: checkIn.id },
  };

  const dueAt = computeDefaultDueAt(buildDueTimeInput(checkIn, stand, lease));
  const firstHour = Math.max(0, differenceInHours(now, dueAt));
  const reminders = Array.from(
    { length: HOURLY_REMINDER_COUNT },
    (_, index) => ({
      ...content,
      id: buildReminderId(checkIn, firstHour + index),
      at: addHours(dueAt, firstHour + index),
    }),
  );
  if (!checkIn.expectedOutAt) return reminders;
  return [
    {
      ...content,
      id: buildReminderId(checkIn, `back-by/${checkIn.expectedOutAt}`),
      at: new Date(checkIn.expectedOutAt),
    },
    ...reminders,
  ];
}

/**
 * Returns the latest `inAt` at which a new check-in continues a watch on `checkIn`. It allows for an
 * undone check-out, and for a hunter with no signal who learns late of a manager's check-out.
 */
function computeResumeDeadline(
  checkIn: CheckIn,
  outAt: Instant,
  stands: Stand[],
  lease: Lease,
): Date {
  const undoDeadline = addMinutes(outAt, UNDO_WINDOW_MINUTES);
  if (checkIn.closedBy === checkIn.userId) return undoDeadline;
  const stand = findRecord(stands, checkIn.standId);
  const dueAt = stand && computeDueAt(checkIn, stand, lease);
  return dueAt ? max([undoDeadline, computeOverdueAt(dueAt)]) : undoDeadline;
}

/**
 * Returns the open check-in that a watch on `checkInId` now covers. A watch follows the hunter from
 * stand to stand, and ends at a camp or at a check-out that no new check-in follows in time.
 */
export function findWatchedCheckIn(
  lease: Lease,
  { checkIns, stands }: Pick<LeaseRecords, "checkIns" | "stands">,
  checkInId: string,
): CheckIn | undefined {
  const firstCheckIn = findRecord(checkIns, checkInId);
  if (!firstCheckIn) return undefined;
  const hunterCheckIns = checkIns
    .filter(({ userId }) => userId === firstCheckIn.userId)
    .sort(compareOldestFirst);

  let currentCheckIn = firstCheckIn;
  for (const checkIn of hunterCheckIns) {
    const { outAt } = currentCheckIn;
    if (outAt === null) break;
    if (checkIn.outAt !== null && checkIn.outAt <= outAt) continue;
    const isNewHunt = isAfter(
      checkIn.inAt,
      computeResumeDeadline(currentCheckIn, outAt, stands, lease),
    );
    if (isNewHunt || findRecord(stands, checkIn.standId)?.type === "camp")
      return undefined;
    currentCheckIn = checkIn;
  }
  return currentCheckIn.outAt === null ? currentCheckIn : undefined;
}

function buildWatchReminder(
  { lease, records }: LeaseView,
  checkInId: string,
): Reminder[] {
  const checkIn = findWatchedCheckIn(lease, records, checkInId);
  if (!checkIn) return [];
  const stand = findRecord(records.stands, checkIn.standId);
  const hunter = findMembership(records.memberships, checkIn.userId);
  const dueAt = stand && computeDueAt(checkIn, stand, lease);
  if (!hunter || !dueAt) return [];
  return [
    {
      id: buildReminderId(checkIn, `watch/${dueAt.toISOString()}`),
      title: `Check on ${hunter.displayName}`,
      body: `This phone hasn't seen a check-out from ${stand.name}.`,
      at: computeOverdueAt(dueAt),
    },
  ];
}

/** Returns the reminders that this phone should hold. The hourly series starts at the latest one already due. */
export function buildReminderPlan(
  views: LeaseViews,
  preferences: PreferencesState,
  now: Date,
): Reminder[] {
  const ownCheckIn = findOwnCheckIn(views);
  const watchReminders = Object.values(views).flatMap((view) =>
    (preferences[view.lease.id]?.watchedCheckInIds ?? []).flatMap((checkInId) =>
      buildWatchReminder(view, checkInId),
    ),
  );
  return [
    ...(ownCheckIn ? buildCheckOutReminders(ownCheckIn, now) : []),
    ...watchReminders,
  ].slice(0, MAX_REMINDER_COUNT);
}
