import type { ComponentType } from "react";
import { Platform } from "react-native";
import Constants from "expo-constants";

import type { SatelliteMapProps } from "@/adapters/map";

import { PhoneSatelliteMap } from "./PhoneSatelliteMap";

/** Returns null when the build has no Google Maps key for this platform. */
export function getPhoneSatelliteMap(): ComponentType<SatelliteMapProps> | null {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]
    ? PhoneSatelliteMap
    : null;
}
