import { useEffect, useState } from "react";

import { useAdapters, useServices } from "@/hooks/use-services";
import type { LocationState } from "@/services/location-tracker";
import type { Coordinate } from "@shared/records/base";

const AUTOMATIC_SORT_TIMEOUT_MS = 1000;

interface SortOrigin {
  origin: Coordinate | null;
  /** True when `origin` is null and `sortByDistance` can set it. */
  canSortByDistance: boolean;
  sortByDistance(): void;
}

/**
 * Returns the position that stands are sorted by. Reordering rows during a tap causes a check-in at the
 * wrong stand, so it is set once: by a fix that arrives as the list opens, or at the user's request.
 */
export function useSortOrigin({ fix, permission }: LocationState): SortOrigin {
  const { clock } = useAdapters();
  const { requestLocationPermission } = useServices();
  const [origin, setOrigin] = useState<Coordinate | null>(null);
  const [isOrderLocked, setIsOrderLocked] = useState(false);

  useEffect(
    () =>
      clock.startTimer(() => setIsOrderLocked(true), AUTOMATIC_SORT_TIMEOUT_MS),
    [clock],
  );
  if (fix && !origin && !isOrderLocked) setOrigin(fix);

  return {
    origin,
    canSortByDistance:
      !origin && (fix !== null || permission === "undetermined"),
    sortByDistance() {
      setIsOrderLocked(false);
      if (permission === "undetermined") void requestLocationPermission();
    },
  };
}
