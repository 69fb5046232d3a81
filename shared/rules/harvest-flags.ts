import type {
  Harvest,
  HarvestFlag,
  HarvestRule,
} from "@shared/records/harvest";

import { getSeasonOffset, type Season } from "./seasons";

export type Animal = Pick<Harvest, "species" | "sex">;

type HarvestSortKey = Pick<Harvest, "date" | "createdAt" | "id">;

function isDeer({ species }: Animal): boolean {
  return species === "whitetail" || species === "mule";
}

export function isBuck(animal: Animal): boolean {
  return isDeer(animal) && animal.sex === "m";
}

export function isDoe(animal: Animal): boolean {
  return isDeer(animal) && animal.sex === "f";
}

export function isWhitetailBuck({ species, sex }: Animal): boolean {
  return species === "whitetail" && sex === "m";
}

/** Orders by date, then by time of entry. */
export function compareHarvests(
  first: HarvestSortKey,
  second: HarvestSortKey,
): number {
  return `${first.date} ${first.createdAt} ${first.id}` <
    `${second.date} ${second.createdAt} ${second.id}`
    ? -1
    : 1;
}

/** Returns the does that count against the quota of `userId` in the season that contains `date`. */
export function listQuotaDoes(
  { userId, date }: Pick<Harvest, "userId" | "date">,
  harvests: Harvest[],
  season: Season,
): Harvest[] {
  const seasonOffset = getSeasonOffset(season, date);
  return harvests.filter(
    (harvest) =>
      harvest.userId === userId &&
      !harvest.isDeleted &&
      isDoe(harvest) &&
      getSeasonOffset(season, harvest.date) === seasonOffset,
  );
}

/** `harvests` may hold an earlier version of `harvest`, which is ignored. */
export function computeHarvestFlags(
  harvest: Animal & HarvestSortKey & Pick<Harvest, "userId" | "points">,
  harvests: Harvest[],
  rule: HarvestRule | undefined,
  season: Season,
): HarvestFlag[] {
  if (
    isWhitetailBuck(harvest) &&
    harvest.points !== null &&
    harvest.points < (rule?.minPoints ?? 0)
  )
    return ["below minimum"];
  if (!isDoe(harvest)) return [];

  const earlierDoes = listQuotaDoes(harvest, harvests, season).filter(
    (doe) => doe.id !== harvest.id && compareHarvests(doe, harvest) < 0,
  );
  return earlierDoes.length >= (rule?.doeQuotaPerMember ?? Infinity)
    ? ["over doe quota"]
    : [];
}
