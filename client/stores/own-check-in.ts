import { memoizeByIdentity } from "@/lib/memoize";
import { findRecord } from "@shared/lib/record-lookup";
import type { CheckIn } from "@shared/records/check-in";
import type { Lease } from "@shared/records/lease";
import type { Stand } from "@shared/records/stand";

import type { LeaseView, LeaseViews } from "./lease-view-store";

export interface OwnCheckIn {
  checkIn: CheckIn;
  stand: Stand;
  lease: Lease;
}

export function findOpenCheckIn({
  records,
  membership,
}: LeaseView): CheckIn | undefined {
  return records.checkIns.find(
    (checkIn) => checkIn.outAt === null && checkIn.userId === membership.userId,
  );
}

/** A newer check-in on another lease ends `checkIn`, although only the server can close it. */
function isSuperseded(checkIn: CheckIn, views: LeaseViews): boolean {
  // A queued check-in's inAt comes from this phone's clock, which may be wrong, so queue order decides.
  const queuedView = Object.values(views).find(
    (view) => view.hasLastQueuedCheckIn,
  );
  if (queuedView) return queuedView.lease.id !== checkIn.leaseId;
  return Object.values(views).some(
    ({ lease, records }) =>
      lease.id !== checkIn.leaseId &&
      records.checkIns.some(
        (other) => other.userId === checkIn.userId && other.inAt > checkIn.inAt,
      ),
  );
}

/** Returns the user's one open check-in across all leases. */
export const findOwnCheckIn = memoizeByIdentity(
  (views: LeaseViews): OwnCheckIn | null => {
    for (const view of Object.values(views)) {
      const checkIn = findOpenCheckIn(view);
      const stand = findRecord(view.records.stands, checkIn?.standId);
      if (checkIn && stand && !isSuperseded(checkIn, views))
        return { checkIn, stand, lease: view.lease };
    }
    return null;
  },
);
