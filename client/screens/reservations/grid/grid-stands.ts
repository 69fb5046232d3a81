import { sortStandsByName } from "@/lib/name-order";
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
