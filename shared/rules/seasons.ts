import { addYearsToDate, getLocalDate } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";

export type Season = Pick<Lease, "season" | "seasonStart" | "seasonEnd">;

function parseYear(dateOrSeasonName: string): number {
  return Number(dateOrSeasonName.slice(0, 4));
}

function formatSeasonName(startYear: number): string {
  return `${startYear}-${String(startYear + 1).slice(2)}`;
}

/** Returns the 1 August to 31 July season that contains `today`. */
export function getDefaultSeason(today: LocalDate): Season {
  const startYear =
    today.slice(5) >= "08-01" ? parseYear(today) : parseYear(today) - 1;
  return {
    season: formatSeasonName(startYear),
    seasonStart: `${startYear}-08-01`,
    seasonEnd: `${startYear + 1}-07-31`,
  };
}

export function shiftSeason(
  { season, seasonStart, seasonEnd }: Season,
  yearCount: number,
): Season {
  return {
    season: formatSeasonName(parseYear(season) + yearCount),
    seasonStart: addYearsToDate(seasonStart, yearCount),
    seasonEnd: addYearsToDate(seasonEnd, yearCount),
  };
}

/** Counts the years from `startDate` to `endDate`, rounded up. */
function countStartedYears(startDate: LocalDate, endDate: LocalDate): number {
  const hasPartialYear = endDate.slice(5) > startDate.slice(5);
  return parseYear(endDate) - parseYear(startDate) + (hasPartialYear ? 1 : 0);
}

/** Returns 0 for a date in the current season, -1 for the year before it, 1 for the year after it, and so on. */
export function getSeasonOffset(
  { seasonStart, seasonEnd }: Season,
  date: LocalDate,
): number {
  if (date < seasonStart) return -countStartedYears(date, seasonStart);
  return date > seasonEnd ? countStartedYears(seasonEnd, date) : 0;
}

/** True while the lease is still in the season in which its first member joined. */
export function isFirstSeason(
  { season, timeZone }: Lease,
  memberships: Membership[],
): boolean {
  const createdAt = memberships
    .map(({ joinedAt }) => joinedAt)
    .reduce((first, second) => (first < second ? first : second));
  return season <= getDefaultSeason(getLocalDate(createdAt, timeZone)).season;
}
