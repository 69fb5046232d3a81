import { compareNames } from "@/lib/name-order";
import { findRecord } from "@shared/lib/record-lookup";
import type { Property } from "@shared/records/lease";

import { useRecords } from "./use-lease";
import { useLeasePreference } from "./use-lease-preference";

export function useSortedProperties(): Property[] {
  return [...useRecords("properties")].sort((first, second) =>
    compareNames(first.name, second.name),
  );
}

/** The property chosen on this phone. Until one is chosen, the first by name that has stands. */
export function useSelectedProperty(): Property {
  const properties = useSortedProperties();
  const stands = useRecords("stands");
  const [selectedPropertyId] = useLeasePreference("selectedPropertyId");
  const property =
    findRecord(properties, selectedPropertyId) ??
    properties.find(({ id }) =>
      stands.some((stand) => stand.propertyId === id),
    ) ??
    properties[0];
  if (!property) throw new Error("The lease's properties collection is empty");
  return property;
}
