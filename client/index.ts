import "@/polyfills";

import Constants from "expo-constants";
import { z } from "zod";

import { registerBackgroundSync } from "@/adapters/phone/background-sync";
import { createPhoneAdapters } from "@/adapters/phone/create-phone-adapters";
import { registerApp } from "@/register-app";
import { createServices } from "@/services/create-services";

// app.config.ts refuses to build without these.
const settings = z
  .object({
    apiUrl: z.string(),
    legalUrls: z.object({ terms: z.string(), privacy: z.string() }),
  })
  .parse(Constants.expoConfig?.extra);

const services = createServices(createPhoneAdapters(settings));
registerBackgroundSync(services);
registerApp(services);
