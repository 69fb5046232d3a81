import { subDays } from "date-fns/subDays";

import { compareNewestFirst } from "@/lib/check-in-order";
import type { LeaseView } from "@/stores/lease-view-store";
import { getInstant, getLocalDate } from "@shared/lib/local-time";
import { mergeRecords } from "@shared/lib/record-merge";
import type { Instant, LocalDate } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import { CHECK_IN_HISTORY_DAY_COUNT } from "@shared/rules/working-set";

interface CheckInDay {
  key: LocalDate;
  startsAt: Instant;
  data: CheckIn[];
}

/** Groups check-ins by the lease-local date of `inAt`, newest first. A cached record replaces its paged copy. */
export function groupCheckInsByDay(
  cachedCheckIns: CheckIn[],
  pagedCheckIns: CheckIn[],
  timeZone: string,
): CheckInDay[] {
  const { checkIns } = mergeRecords(
    { checkIns: pagedCheckIns },
    { checkIns: cachedCheckIns },
  );
  const days: CheckInDay[] = [];
  for (const checkIn of [...checkIns].sort(compareNewestFirst)) {
    const day = days.at(-1);
    // Comparing with startsAt takes one time zone conversion a day instead of one a row.
    if (day && checkIn.inAt >= day.startsAt) {
      day.data.push(checkIn);
    } else {
      const date = getLocalDate(checkIn.inAt, timeZone);
      days.push({
        key: date,
        startsAt: getInstant(date, "00:00", timeZone),
        data: [checkIn],
      });
    }
  }
  return days;
}

/** Returns the page cursor that skips the days that the cache holds in full. */
export function findHistoryCursor(
  { records, pendingIds }: LeaseView,
  now: Date,
): string | undefined {
  const cutoff = subDays(now, CHECK_IN_HISTORY_DAY_COUNT).toISOString();
  return records.checkIns
    .filter(({ id, inAt }) => inAt >= cutoff && !pendingIds.has(id))
    .sort(compareNewestFirst)
    .at(-1)?.id;
}
