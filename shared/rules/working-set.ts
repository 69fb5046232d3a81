import type { Message } from "@shared/records/message";
import type { Reservation } from "@shared/records/reservation";

export const CHECK_IN_HISTORY_DAY_COUNT = 14;
export const MESSAGE_COUNT_PER_CHANNEL = 200;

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
