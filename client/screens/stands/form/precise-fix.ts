import type { LocationFix } from "@/adapters/location";
import { computeDistanceMeters } from "@/lib/geo";
import type { LocationState } from "@/services/location-tracker";

const MAX_ACCURACY_METERS = 25;

export interface PreciseFix extends LocationFix {
  accuracyMeters: number;
}

/** Returns the current fix if it is accurate enough to mark a stand. */
export function getPreciseFix({
  permission,
  fix,
}: LocationState): PreciseFix | null {
  if (permission !== "granted" || !fix) return null;
  const { accuracyMeters } = fix;
  return accuracyMeters !== null && accuracyMeters <= MAX_ACCURACY_METERS
    ? { ...fix, accuracyMeters }
    : null;
}

/** True if `fix` measures the same point more accurately. It is false once the user has walked away. */
export function isRefinementOf(
  fix: PreciseFix,
  previousFix: PreciseFix,
): boolean {
  return (
    fix.accuracyMeters < previousFix.accuracyMeters &&
    computeDistanceMeters(previousFix, fix) <=
      previousFix.accuracyMeters + fix.accuracyMeters
  );
}
