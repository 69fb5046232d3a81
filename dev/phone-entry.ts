import Constants from "expo-constants";

import { registerBackgroundSync } from "@/adapters/phone/background-sync";
import { createPhoneAdapters } from "@/adapters/phone/create-phone-adapters";
import { registerApp } from "@/register-app";
import { createServices } from "@/services/create-services";

import { DEV_API_PORT } from "./api-port";
import { createFakeBilling } from "./billing/fake-billing";
import { DEV_LEGAL_URLS } from "./billing/legal-urls";

function getDevApiUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost)
    throw new Error(
      'expoConfig.hostUri is missing. Open the app from the QR code that "npm run dev" prints.',
    );
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEV_API_PORT}`;
}

const adapters = createPhoneAdapters({
  apiUrl: getDevApiUrl(),
  legalUrls: DEV_LEGAL_URLS,
});
const services = createServices({
  ...adapters,
  billing: createFakeBilling(adapters.storage, adapters.clock),
});
registerBackgroundSync(services);
registerApp(services);
