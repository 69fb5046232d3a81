import type { LeaseViews } from "@/stores/lease-view-store";
import { findOwnCheckIn } from "@/stores/own-check-in";
import type { Notice } from "@/stores/user-stores";
import { findRecord } from "@shared/lib/record-lookup";
import type { CheckIn } from "@shared/records/check-in";

import type { UserContext } from "./user-context";

/** Returns why `checkIn` ended, or null if it is still open or the hunter ended it. */
function describeInvoluntaryEnd(
  checkIn: CheckIn,
  views: LeaseViews,
): string | null {
  const view = views[checkIn.leaseId];
  if (!view) return "You're no longer on that lease, so your check-in ended.";
  const current = findRecord(view.records.checkIns, checkIn.id);
  if (!current) return "Your check-in didn't go through.";
  return current.closedBy !== null && current.closedBy !== checkIn.userId
    ? "A manager checked you out."
    : null;
}

/** Tells the hunter when their check-in is rejected or ended by someone else. */
export function startCheckInMonitor({
  adapters,
  leaseViewStore,
  noticeStore,
}: UserContext): void {
  function notifyHunter(checkIn: CheckIn, cause: string): void {
    const notice: Notice = {
      title: "Camp no longer sees you",
      message: `${cause} If you're still out, tell someone where you are.`,
    };
    // The notification and the banner are redundant by design, so a failure of one must not stop the other.
    void Promise.allSettled([
      adapters.notifications.scheduleNotification({
        id: `ended/${checkIn.id}`,
        title: notice.title,
        body: notice.message,
        at: null,
      }),
      noticeStore.updateState(() => notice),
    ]);
  }

  leaseViewStore.subscribe((views, previousViews) => {
    const previousCheckIn = findOwnCheckIn(previousViews)?.checkIn;
    const currentCheckIn = findOwnCheckIn(views)?.checkIn;
    if (previousCheckIn?.id === currentCheckIn?.id) return;

    const cause =
      previousCheckIn && describeInvoluntaryEnd(previousCheckIn, views);
    if (cause) notifyHunter(previousCheckIn, cause);
    // A notice that fails to clear can still be dismissed by hand.
    else if (currentCheckIn)
      noticeStore.updateState(() => null).catch(() => {});
  });
}
