import { subHours } from "date-fns/subHours";

import { getInstant } from "@shared/lib/local-time";
import type { Instant } from "@shared/records/base";
import type { Lease } from "@shared/records/lease";
import type { Message } from "@shared/records/message";
import type { Reservation } from "@shared/records/reservation";

export const CHECK_IN_HISTORY_DAY_COUNT = 14;
export const MESSAGE_COUNT_PER_CHANNEL = 200;
const TASK_HISTORY_DAY_COUNT = 180;

/**
 * Returns the earliest `completedAt` that a phone keeps. It precedes a young season's start, because
 * a feeder's corn and a camera's last card pull carry over.
 */
export function getDoneTaskCutoff(lease: Lease, now: Date): Instant {
  const seasonStartAt = getInstant(lease.seasonStart, "00:00", lease.timeZone);
  const historyStartAt = subHours(
    now,
    TASK_HISTORY_DAY_COUNT * 24,
  ).toISOString();
  return historyStartAt < seasonStartAt ? historyStartAt : seasonStartAt;
}

/** Orders a channel oldest first. */
export function compareMessages(first: Message, second: Message): number {
  return `${first.receivedAt} ${first.sentAt} ${first.id}` <
    `${second.receivedAt} ${second.sentAt} ${second.id}`
    ? -1
    : 1;
}

/** True while the holder has yet to dismiss a cancellation that someone else caused. */
export function hasCancellationNotice({
  cancellationReason,
  isCancellationDismissed,
}: Reservation): boolean {
  const isCancelledByOthers =
    cancellationReason === "manager" ||
    cancellationReason === "displaced" ||
    cancellationReason === "stand_unavailable";
  return isCancelledByOthers && !isCancellationDismissed;
}

export function isMessageReported({ reporterIds }: Message): boolean {
  return reporterIds.length > 0;
}
