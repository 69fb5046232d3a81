import type { LeaseViews } from "@/stores/lease-view-store";
import { findOwnCheckIn } from "@/stores/own-check-in";
import type { Notice } from "@/stores/user-stores";
import { findRecord } from "@shared/lib/record-lookup";
import type { CheckIn } from "@shared/records/check-in";

import type { UserContext } from "./user-context";

const NOTIFICATION_ID = "check-in-ended";

/** Returns why `checkIn` ended, or null if the hunter ended it on the phone with `deviceId`. */
function describeInvoluntaryEnd(
  checkIn: CheckIn,
  views: LeaseViews,
  deviceId: string,
): string | null {
  const view = views[checkIn.leaseId];
  if (!view) return "You're no longer on that lease, so your check-in ended.";
  const current = findRecord(view.records.checkIns, checkIn.id);
  if (!current) return "Your check-in didn't go through.";
  if (current.closedBy !== null && current.closedBy !== checkIn.userId)
    return "A manager checked you out.";

  const isClosedLocally =
    current.outAt !== null && view.pendingIds.has(checkIn.id);
  const isReplacedLocally =
    findOwnCheckIn(views)?.checkIn.deviceId === deviceId;
  return isClosedLocally || isReplacedLocally
    ? null
    : "Another phone signed in as you ended your check-in.";
}

function buildNotice(cause: string, hasOtherCheckIn: boolean): Notice {
  return hasOtherCheckIn
    ? {
        title: "Check where camp sees you",
        message: `${cause} If Who's In shows the wrong stand, check in again.`,
      }
    : {
        title: "Camp no longer sees you",
        message: `${cause} If you're still out, check in again or tell someone where you are.`,
      };
}

/** Tells the hunter when their check-in ends by anything but their own action on this phone. */
export function startCheckInMonitor({
  adapters: { notifications },
  identity,
  leaseViewStore,
  noticeStore,
}: UserContext): void {
  function showNotice(notice: Notice): void {
    // The notification and the banner are redundant by design, so a failure of one must not stop the other.
    void Promise.allSettled([
      notifications.scheduleNotification({
        id: NOTIFICATION_ID,
        title: notice.title,
        body: notice.message,
        at: null,
      }),
      noticeStore.updateState(() => notice),
    ]);
  }

  function clearNotice(): void {
    // One that fails to clear can still be dismissed by hand.
    void Promise.allSettled([
      notifications.removeNotification(NOTIFICATION_ID),
      noticeStore.updateState(() => null),
    ]);
  }

  leaseViewStore.subscribe((views, previousViews) => {
    const previousCheckIn = findOwnCheckIn(previousViews)?.checkIn;
    const currentCheckIn = findOwnCheckIn(views)?.checkIn;
    if (previousCheckIn?.id === currentCheckIn?.id) return;

    const cause =
      previousCheckIn &&
      describeInvoluntaryEnd(previousCheckIn, views, identity.deviceId);
    if (cause) showNotice(buildNotice(cause, currentCheckIn !== undefined));
    else if (currentCheckIn?.deviceId === identity.deviceId) clearNotice();
  });
}
