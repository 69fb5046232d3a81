import { z } from "zod";

import { parseVariables, type Variables } from "@server/environment";

function createRequiredSchema(message: string): z.ZodString {
  return z.string(message).min(1, message);
}

const appStoreSchema = z.object({
  APP_STORE_APP_ID: z.coerce
    .number("APP_STORE_APP_ID must be the app's numeric Apple ID")
    .positive(),
  APP_STORE_ISSUER_ID: createRequiredSchema(
    "APP_STORE_ISSUER_ID must be the issuer id of the In-App Purchase key",
  ),
  APP_STORE_KEY_ID: createRequiredSchema(
    "APP_STORE_KEY_ID must be the id of the In-App Purchase key",
  ),
  APP_STORE_PRIVATE_KEY_FILE: createRequiredSchema(
    "APP_STORE_PRIVATE_KEY_FILE must be the path of the In-App Purchase key's .p8 file",
  ),
  APP_STORE_ROOT_CERTIFICATE_FILES: createRequiredSchema(
    "APP_STORE_ROOT_CERTIFICATE_FILES must be the comma-separated paths of Apple's root certificates",
  ),
});

export type AppStoreVariables = z.output<typeof appStoreSchema>;

export interface BillingEnvironment {
  appStore: AppStoreVariables | null;
  playServiceAccountFile: string | null;
}

/** Each store is optional. Throws if only some of the App Store's variables are set. */
export function parseBillingEnvironment(
  variables: Variables,
): BillingEnvironment {
  const hasAppStoreVariable = Object.keys(appStoreSchema.shape).some(
    (name) => variables[name],
  );
  return {
    appStore: hasAppStoreVariable
      ? parseVariables(appStoreSchema, variables)
      : null,
    playServiceAccountFile: variables.PLAY_SERVICE_ACCOUNT_FILE || null,
  };
}
