import { readFileSync } from "node:fs";

import {
  AppStoreServerAPIClient,
  SignedDataVerifier,
} from "@apple/app-store-server-library";

import { createAppStoreVerifier } from "./app-store-verifier";
import type {
  AppStoreVariables,
  BillingEnvironment,
} from "./billing-environment";
import {
  createPlayStoreVerifier,
  serviceAccountSchema,
} from "./play-store-verifier";
import {
  APPLICATION_ID,
  type ReceiptVerifier,
  type ReceiptVerifiers,
} from "./receipt-verifier";

function loadAppStoreVerifier(variables: AppStoreVariables): ReceiptVerifier {
  const privateKey = readFileSync(variables.APP_STORE_PRIVATE_KEY_FILE, "utf8");
  const rootCertificates = variables.APP_STORE_ROOT_CERTIFICATE_FILES.split(
    ",",
  ).map((filePath) => readFileSync(filePath.trim()));
  const shouldCheckRevocation = true;

  return createAppStoreVerifier((environment) => ({
    dataVerifier: new SignedDataVerifier(
      rootCertificates,
      shouldCheckRevocation,
      environment,
      APPLICATION_ID,
      variables.APP_STORE_APP_ID,
    ),
    apiClient: new AppStoreServerAPIClient(
      privateKey,
      variables.APP_STORE_KEY_ID,
      variables.APP_STORE_ISSUER_ID,
      APPLICATION_ID,
      environment,
    ),
  }));
}

function loadPlayStoreVerifier(serviceAccountFile: string): ReceiptVerifier {
  const serviceAccount = serviceAccountSchema.parse(
    JSON.parse(readFileSync(serviceAccountFile, "utf8")),
  );
  return createPlayStoreVerifier(serviceAccount, fetch);
}

/** Returns a verifier for each store that has credentials. Throws if a credential file cannot be read. */
export function createVerifiers({
  appStore,
  playServiceAccountFile,
}: BillingEnvironment): ReceiptVerifiers {
  const verifiers: ReceiptVerifiers = {};
  if (appStore) verifiers.app_store = loadAppStoreVerifier(appStore);
  if (playServiceAccountFile)
    verifiers.play_store = loadPlayStoreVerifier(playServiceAccountFile);
  return verifiers;
}
