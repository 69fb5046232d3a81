import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { parseBillingEnvironment } from "@server/billing/billing-environment";
import { createVerifiers } from "@server/billing/create-verifiers";
import type { Variables } from "@server/environment";

import { createCertificateChain } from "./certificate-chain";

let credentialDirectory: string;

beforeAll(async () => {
  credentialDirectory = await mkdtemp(
    path.join(tmpdir(), "standboard-credentials-"),
  );
});
afterAll(() => rm(credentialDirectory, { recursive: true }));

async function writeCredentialFile(fileName: string, content: string | Buffer) {
  const filePath = path.join(credentialDirectory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

/** Only constructs the verifiers, which sends no request. */
function listConfiguredStores(variables: Variables) {
  return Object.keys(createVerifiers(parseBillingEnvironment(variables)));
}

test("no variables configure no store", () => {
  expect(listConfiguredStores({})).toEqual([]);
});

test("the APP_STORE variables configure the App Store", async () => {
  const variables = {
    APP_STORE_APP_ID: "1234",
    APP_STORE_ISSUER_ID: "issuer",
    APP_STORE_KEY_ID: "key",
    APP_STORE_PRIVATE_KEY_FILE: await writeCredentialFile("key.p8", "unused"),
    APP_STORE_ROOT_CERTIFICATE_FILES: await writeCredentialFile(
      "root.cer",
      createCertificateChain().rootCertificate,
    ),
  };

  expect(listConfiguredStores(variables)).toEqual(["app_store"]);
});

test("PLAY_SERVICE_ACCOUNT_FILE configures Google Play", async () => {
  const serviceAccount = JSON.stringify({
    client_email: "billing@example.com",
    private_key: "unused",
  });
  const variables = {
    PLAY_SERVICE_ACCOUNT_FILE: await writeCredentialFile(
      "play.json",
      serviceAccount,
    ),
  };

  expect(listConfiguredStores(variables)).toEqual(["play_store"]);
});

test("names the missing variables of a partly configured App Store", () => {
  expect(() =>
    parseBillingEnvironment({
      APP_STORE_KEY_ID: "key",
      APP_STORE_ISSUER_ID: "issuer",
    }),
  ).toThrow(
    /^APP_STORE_APP_ID .*\nAPP_STORE_PRIVATE_KEY_FILE .*\nAPP_STORE_ROOT_CERTIFICATE_FILES .*$/,
  );
});
