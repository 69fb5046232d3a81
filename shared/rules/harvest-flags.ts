import type {
  Harvest,
  HarvestFlag,
  HarvestRule,
} from "@shared/records/harvest";

import { getSeasonOffset, type Season } from "./seasons";

type Animal = Pick<Harvest, "species" | "sex">;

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
export function compareHarvests(first: Harvest, second: Harvest): number {
  return `${first.date} ${first.createdAt} ${first.id}` <
    `${second.date} ${second.createdAt} ${second.id}`
    ? -1
    : 1;
}

function countEarlierDoes(
  harvest: Harvest,
  harvests: Harvest[],
  season: Season,
): number {
  const seasonOffset = getSeasonOffset(season, harvest.date);
  return harvests.filter(
    (other) =>
      other.userId === harvest.userId &&
      !other.isDeleted &&
      isDoe(other) &&
      getSeasonOffset(season, other.date) === seasonOffset &&
      compareHarvests(other, harvest) < 0,
  ).length;
}

export function computeHarvestFlags(
  harvest: Harvest,
  harvests: Harvest[],
  rule: HarvestRule | undefined,
  season: Season,
): HarvestFlag[] {
  if (
    isWhitetailBuck(harvest) &&
    (harvest.points ?? 0) < (rule?.minPoints ?? 0)
  )
    return ["below minimum"];
  if (
    isDoe(harvest) &&
    countEarlierDoes(harvest, harvests, season) >=
      (rule?.doeQuotaPerMember ?? Infinity)
  )
    return ["over doe quota"];
  return [];
}
