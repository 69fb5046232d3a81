import { InteractionManager } from "react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { v4 as createUuid } from "uuid";

import { systemClock } from "@/adapters/clock";
import { registerApp } from "@/register-app";
import { createServices } from "@/services/create-services";

import { DEV_API_PORT } from "../api-port";
import { createFakeBilling } from "../billing/fake-billing";
import { DEV_LEGAL_URLS } from "../billing/legal-urls";
import { emulateFontScale } from "./font-scale";
import { previewLifecycle } from "./lifecycle";
import { previewLocation } from "./location";
import { createPreviewNotifications } from "./notifications";
import { previewPhotos } from "./photos";
import { PreviewDatePicker } from "./PreviewDatePicker";
import { previewSharing } from "./sharing";
import { openPreviewSocket } from "./socket";
import { applySwitchThumbColor } from "./switch-thumb";
import { previewTokenStorage } from "./token-storage";

// Screenshots and end-to-end tests run their own API and pass its port in the query string.
const apiPort =
  new URLSearchParams(window.location.search).get("apiPort") ?? DEV_API_PORT;

emulateFontScale();
applySwitchThumbColor();
// With a deadline, lists render further rows on a timer, as on a phone. Without one, react-native-web
// waits for an idle callback, which Chromium can withhold indefinitely.
InteractionManager.setDeadline(50);

registerApp(
  createServices({
    apiUrl: `http://${window.location.hostname}:${apiPort}`,
    legalUrls: DEV_LEGAL_URLS,
    httpAdapter: "xhr",
    openSocket: openPreviewSocket,
    storage: AsyncStorage,
    tokenStorage: previewTokenStorage,
    clock: systemClock,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    createId: () => createUuid(),
    lifecycle: previewLifecycle,
    notifications: createPreviewNotifications(),
    location: previewLocation,
    photos: previewPhotos,
    sharing: previewSharing,
    billing: createFakeBilling(AsyncStorage, systemClock),
    DatePicker: PreviewDatePicker,
    SatelliteMap: null,
  }),
);
