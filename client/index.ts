import "@/polyfills";

import Constants from "expo-constants";

import { registerBackgroundSync } from "@/adapters/phone/background-sync";
import { createPhoneAdapters } from "@/adapters/phone/create-phone-adapters";
import { registerApp } from "@/register-app";
import { createServices } from "@/services/create-services";

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== "string")
  throw new Error(
    "extra.apiUrl is missing from the app config. Set API_URL and rebuild.",
  );

const services = createServices(createPhoneAdapters(apiUrl));
registerBackgroundSync(services);
registerApp(services);
