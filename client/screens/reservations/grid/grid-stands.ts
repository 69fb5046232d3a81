import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { sortStandsByName } from "@/lib/name-order";
import { matchesSearchQuery } from "@/lib/text-search";
import type { Stand } from "@shared/records/stand";
import { isStandReservable } from "@shared/rules/reservations";

/** Returns the property's reservable stands: `targetStandId` first, then the rest by name. */
export function listGridStands(
  stands: Stand[],
  propertyId: string,
  targetStandId?: string,
): Stand[] {
  return sortStandsByName(stands)
    .filter(
      (stand) => stand.propertyId === propertyId && isStandReservable(stand),
    )
    .sort(
      (first, second) =>
        Number(second.id === targetStandId) -
        Number(first.id === targetStandId),
    );
}

/** Matches `query` against each stand's name and type. */
export function searchStands(stands: Stand[], query: string): Stand[] {
  return stands.filter(({ name, type }) =>
    matchesSearchQuery(`${name} ${STAND_TYPE_STYLES[type].label}`, query),
  );
}
