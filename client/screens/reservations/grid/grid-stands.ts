import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { matchesSearchQuery } from "@/lib/text-search";
import type { Stand } from "@shared/records/stand";
import { isStandReservable } from "@shared/rules/reservations";

const nameCollator = new Intl.Collator("en-US", { numeric: true });

/** Returns the property's reservable stands: `targetStandId` first, then the rest by name. */
export function listGridStands(
  stands: Stand[],
  propertyId: string,
  targetStandId?: string,
): Stand[] {
  return stands
    .filter(
      (stand) => stand.propertyId === propertyId && isStandReservable(stand),
    )
    .sort(
      (first, second) =>
        Number(second.id === targetStandId) -
          Number(first.id === targetStandId) ||
        nameCollator.compare(first.name, second.name),
    );
}

/** Matches `query` against each stand's name and type. */
export function searchStands(stands: Stand[], query: string): Stand[] {
  if (query === "") return stands;
  return stands.filter(({ name, type }) =>
    matchesSearchQuery(`${name} ${STAND_TYPE_STYLES[type].label}`, query),
  );
}
