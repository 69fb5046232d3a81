import { compareOldestFirst } from "@/lib/check-in-order";
import { findRecord } from "@shared/lib/record-lookup";
import type { CheckIn } from "@shared/records/check-in";

/** Returns the newest check-in of the hunter of `checkInId`, so that a move never leaves the card at the old stand. */
export function findLatestCheckIn(
  checkIns: CheckIn[],
  checkInId: string,
): CheckIn | undefined {
  const userId = findRecord(checkIns, checkInId)?.userId;
  const hunterCheckIns = checkIns
    .filter((checkIn) => checkIn.userId === userId)
    .sort(compareOldestFirst);
  return (
    hunterCheckIns.find(({ outAt }) => outAt === null) ?? hunterCheckIns.at(-1)
  );
}
