import type { LocalDate } from "@shared/records/base";
import type { WorkWeekend } from "@shared/records/work-weekend";
import { getSeasonOffset, type Season } from "@shared/rules/seasons";

function compareWorkWeekends(first: WorkWeekend, second: WorkWeekend): number {
  return first.date + first.id < second.date + second.id ? -1 : 1;
}

/** A work weekend is upcoming through the end of its date. */
export function isUpcoming({ date }: WorkWeekend, today: LocalDate): boolean {
  return date >= today;
}

/** Returns the soonest first. */
export function listUpcomingWorkWeekends(
  workWeekends: WorkWeekend[],
  today: LocalDate,
): WorkWeekend[] {
  return workWeekends
    .filter((workWeekend) => isUpcoming(workWeekend, today))
    .sort(compareWorkWeekends);
}

/** Returns the most recent first. */
export function listPastWorkWeekends(
  workWeekends: WorkWeekend[],
  today: LocalDate,
): WorkWeekend[] {
  return workWeekends
    .filter((workWeekend) => !isUpcoming(workWeekend, today))
    .sort(compareWorkWeekends)
    .reverse();
}

/** Returns the work weekends of `season` whose attendance is marked, oldest first. */
export function listHeldWorkWeekends(
  workWeekends: WorkWeekend[],
  season: Season,
): WorkWeekend[] {
  return workWeekends
    .filter(
      (workWeekend) =>
        workWeekend.attended.length > 0 &&
        getSeasonOffset(season, workWeekend.date) === 0,
    )
    .sort(compareWorkWeekends);
}
