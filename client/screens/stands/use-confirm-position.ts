import { convertDistance } from "geolib";

import { useConfirm } from "@/hooks/use-confirm";
import { useRecords } from "@/hooks/use-lease";
import { formatDistance, sortByDistance } from "@/lib/geo";
import { findRecord } from "@shared/lib/record-lookup";
import type { Coordinate } from "@shared/records/base";

const MAX_PROPERTY_DISTANCE_MILES = 50;

/** Returns a function that asks before a stand goes far from the rest of its property, and resolves to whether to save. */
export function useConfirmPosition(): (
  stand: { id?: string; propertyId: string },
  position: Coordinate,
) => Promise<boolean> {
  const confirm = useConfirm();
  const properties = useRecords("properties");
  const stands = useRecords("stands");

  return async ({ id, propertyId }, position) => {
    const [nearest] = sortByDistance(position, [
      ...(findRecord(properties, propertyId)?.boundary ?? []),
      ...stands.filter(
        (stand) =>
          stand.propertyId === propertyId &&
          stand.id !== id &&
          !stand.isArchived,
      ),
    ]);
    if (
      !nearest ||
      convertDistance(nearest.meters, "mi") <= MAX_PROPERTY_DISTANCE_MILES
    )
      return true;
    return confirm({
      title: `That's ${formatDistance(nearest.meters)} from the rest of the property`,
      message:
        "Check the position. A wrong digit or a missing minus sign can put a pin this far off.",
      confirmLabel: "Save anyway",
      cancelLabel: "Check it",
    });
  };
}
