import { addHours } from "date-fns/addHours";
import { differenceInHours } from "date-fns/differenceInHours";

import type { LocalNotification } from "@/adapters/notifications";
import { compareOldestFirst } from "@/lib/check-in-order";
import type { LeaseView, LeaseViews } from "@/stores/lease-view-store";
import { findOwnCheckIn, type OwnCheckIn } from "@/stores/own-check-in";
import type { PreferencesState } from "@/stores/preferences-store";
import { findMembership, findRecord } from "@shared/lib/record-lookup";
import type { CheckIn } from "@shared/records/check-in";
import type { LeaseRecords } from "@shared/records/collections";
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
 * Returns the open check-in that a watch on `checkInId` now covers. A watch follows the hunter from
 * stand to stand, and ends at a check-out or at a camp.
 */
export function findWatchedCheckIn(
  { checkIns, stands }: Pick<LeaseRecords, "checkIns" | "stands">,
  checkInId: string,
): CheckIn | undefined {
  const firstCheckIn = findRecord(checkIns, checkInId);
  if (!firstCheckIn) return undefined;
  const hunterCheckIns = checkIns
    .filter(
      ({ id, userId }) => userId === firstCheckIn.userId && id !== checkInId,
    )
    .sort(compareOldestFirst);

  let currentCheckIn = firstCheckIn;
  for (const checkIn of hunterCheckIns) {
    // A move closes the previous check-in at the new one's inAt.
    if (checkIn.inAt !== currentCheckIn.outAt) continue;
    if (findRecord(stands, checkIn.standId)?.type === "camp") return undefined;
    currentCheckIn = checkIn;
  }
  return currentCheckIn.outAt === null ? currentCheckIn : undefined;
}

function buildWatchReminder(
  { lease, records }: LeaseView,
  checkInId: string,
): Reminder[] {
  const checkIn = findWatchedCheckIn(records, checkInId);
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
