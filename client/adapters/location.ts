import type { Coordinate } from "@shared/records/base";

import type { Unsubscribe } from "./lifecycle";
import type { PermissionStatus } from "./permission";

/** "approximate" is a granted permission with precise location turned off. */
export type LocationPermission = PermissionStatus | "approximate";

export interface LocationFix extends Coordinate {
  accuracyMeters: number | null;
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
}
