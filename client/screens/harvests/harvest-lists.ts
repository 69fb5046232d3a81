import { addDaysToDate } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";
import type { Harvest } from "@shared/records/harvest";
import { compareHarvests } from "@shared/rules/harvest-flags";
import { shiftSeason, type Season } from "@shared/rules/seasons";

/** The dates of one season's log. It runs until the next season starts, so that no harvest falls between two logs. */
export interface LogPeriod {
  seasonName: string;
  from: LocalDate;
  /** Undefined for the current season. */
  to?: LocalDate;
}

/** `seasonOffset` is 0 for the current season and negative for an earlier one. */
export function getLogPeriod(
  currentSeason: Season,
  seasonOffset: number,
): LogPeriod {
  const { season, seasonStart } = shiftSeason(currentSeason, seasonOffset);
  const nextSeason = shiftSeason(currentSeason, seasonOffset + 1);
  return {
    seasonName: season,
    from: seasonStart,
    to:
      seasonOffset < 0 ? addDaysToDate(nextSeason.seasonStart, -1) : undefined,
  };
}

/** Returns the harvests dated within the period, newest first. */
export function listPeriodHarvests(
  harvests: Harvest[],
  { from, to }: LogPeriod,
): Harvest[] {
  return harvests
    .filter(({ date }) => date >= from && (to === undefined || date <= to))
    .sort((first, second) => compareHarvests(second, first));
}

/** Returns the review queue, oldest first. */
export function listUnreviewedHarvests(harvests: Harvest[]): Harvest[] {
  return harvests
    .filter(({ reviewStatus }) => reviewStatus === "flagged")
    .sort(compareHarvests);
}

/** Returns the approved and upheld harvests, newest first. */
export function listReviewedHarvests(harvests: Harvest[]): Harvest[] {
  return harvests
    .filter(
      ({ reviewStatus }) =>
        reviewStatus === "approved" || reviewStatus === "upheld",
    )
    .sort((first, second) => compareHarvests(second, first));
}
