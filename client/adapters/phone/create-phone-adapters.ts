import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";

import type { Adapters, BuildSettings } from "@/adapters/adapters";
import { systemClock } from "@/adapters/clock";

import { phoneBilling } from "./billing";
import { createPhoneLifecycle } from "./lifecycle";
import { phoneLocation } from "./location";
import { createPhoneNotifications } from "./notifications";
import { PhoneDatePicker } from "./PhoneDatePicker";
import { phonePhotos } from "./photos";
import { getPhoneSatelliteMap } from "./satellite-map";
import { phoneSharing } from "./sharing";
import { openPhoneSocket } from "./socket";
import { phoneTokenStorage } from "./token-storage";

/** Must be called once, at an entry point's module scope, because it configures native modules. */
export function createPhoneAdapters(settings: BuildSettings): Adapters {
  return {
    ...settings,
    // Expo's fetch throws on the `{ uri, name, type }` parts of an upload.
    httpAdapter: "xhr",
    openSocket: openPhoneSocket,
    storage: AsyncStorage,
    tokenStorage: phoneTokenStorage,
    clock: systemClock,
    timeZone: getCalendars()[0].timeZone ?? "UTC",
    createId: randomUUID,
    lifecycle: createPhoneLifecycle(),
    notifications: createPhoneNotifications(),
    location: phoneLocation,
    photos: phonePhotos,
    sharing: phoneSharing,
    billing: phoneBilling,
    DatePicker: PhoneDatePicker,
    SatelliteMap: getPhoneSatelliteMap(),
  };
}
