import type { CheckInReference } from "@/adapters/notifications";
import type { LeaseViews } from "@/stores/lease-view-store";
import { findOwnCheckIn } from "@/stores/own-check-in";

import type { MutationQueue } from "./mutation-queue";
import type { UserContext } from "./user-context";

const FAILURE_NOTIFICATION_ID = "check-out-failed";

function getOwnCheckInId(views: LeaseViews): string | undefined {
  return findOwnCheckIn(views)?.checkIn.id;
}

/** Queues the check-out of a notification's "Check out" action, and notifies the hunter if that fails. */
export function startCheckOutActionHandler(
  { adapters: { notifications }, leaseViewStore, signal }: UserContext,
  { enqueueMutation }: MutationQueue,
): void {
  async function checkOut(target: CheckInReference): Promise<void> {
    const result = await enqueueMutation(target.leaseId, "checkIn.close", {
      id: target.checkInId,
    });
    const isStillOpen =
      getOwnCheckInId(leaseViewStore.getState()) === target.checkInId;
    // Not a `noticeStore` banner, which needs the storage that has just failed.
    if (result.status === "rejected" && isStillOpen)
      await notifications.scheduleNotification({
        id: FAILURE_NOTIFICATION_ID,
        title: "You're still checked in",
        body: result.reason,
        at: null,
        checkOutTarget: target,
      });
  }

  leaseViewStore.subscribe((views, previousViews) => {
    // One that fails to clear can still be dismissed by hand.
    if (getOwnCheckInId(views) !== getOwnCheckInId(previousViews))
      notifications.removeNotification(FAILURE_NOTIFICATION_ID).catch(() => {});
  });
  signal.addEventListener(
    "abort",
    notifications.subscribeToCheckOutAction((target) => void checkOut(target)),
  );
}
