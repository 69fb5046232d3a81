import { compareNewestFirst } from "@/lib/check-in-order";
import { sortByDistance } from "@/lib/geo";
import { sortStandsByName } from "@/lib/name-order";
import { searchStands } from "@/lib/stand-search";
import { findRecord } from "@shared/lib/record-lookup";
import type { Coordinate } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { Stand } from "@shared/records/stand";
import { isHuntingStandType } from "@shared/rules/stand-types";

const MAX_RECENT_STAND_COUNT = 2;

interface StandSection {
  key: "reserved" | "recent" | "hunting" | "other";
  title: string;
  data: Stand[];
}

interface StandSectionOptions {
  reservedStandIds: string[];
  recentStandIds: string[];
  query: string;
}

/** Returns the stands that are not archived: nearest to `origin` first, or by name without one. */
export function sortActiveStands(
  stands: Stand[],
  origin: Coordinate | null,
): Stand[] {
  const activeStands = sortStandsByName(stands).filter(
    (stand) => !stand.isArchived,
  );
  return origin
    ? sortByDistance(origin, activeStands).map(({ point }) => point)
    : activeStands;
}

/** Returns the stands that the user last checked out of, latest first. */
export function listRecentStandIds(
  checkIns: CheckIn[],
  userId: string,
): string[] {
  const standIds = checkIns
    .filter((checkIn) => checkIn.userId === userId && checkIn.outAt !== null)
    .sort(compareNewestFirst)
    .map((checkIn) => checkIn.standId);
  return [...new Set(standIds)].slice(0, MAX_RECENT_STAND_COUNT);
}

/** Puts each stand that matches `query` in the first section that it qualifies for, and omits empty sections. */
export function buildStandSections(
  sortedStands: Stand[],
  { reservedStandIds, recentStandIds, query }: StandSectionOptions,
): StandSection[] {
  const stands = searchStands(sortedStands, query);
  const pinnedIds = new Set([...reservedStandIds, ...recentStandIds]);
  const pinnedStands = [...pinnedIds].flatMap(
    (id) => findRecord(stands, id) ?? [],
  );
  const otherStands = stands.filter(({ id }) => !pinnedIds.has(id));

  const sections: StandSection[] = [
    {
      key: "reserved",
      title: "Your reservation",
      data: pinnedStands.filter(({ id }) => reservedStandIds.includes(id)),
    },
    {
      key: "recent",
      title: "Recent",
      data: pinnedStands.filter(({ id }) => !reservedStandIds.includes(id)),
    },
    {
      key: "hunting",
      title: "Stands and blinds",
      data: otherStands.filter(({ type }) => isHuntingStandType(type)),
    },
    {
      key: "other",
      title: "Around the lease",
      data: otherStands.filter(({ type }) => !isHuntingStandType(type)),
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
