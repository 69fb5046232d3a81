import { execFileSync } from "node:child_process";

import type { ExpoConfig } from "expo/config";
import type { AndroidManifest, InfoPlist } from "expo/config-plugins";

import { APPLICATION_ID } from "@server/billing/receipt-verifier";

import { OFFLINE_EXPO_ENVIRONMENT } from "../../dev/expo-environment";

const RELEASE_VARIABLES = {
  API_URL: "https://api.example.com",
  TERMS_URL: "https://example.com/terms",
  PRIVACY_URL: "https://example.com/privacy",
};

let config: ExpoConfig;
let infoPlist: InfoPlist;
let androidManifest: AndroidManifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      encoding: "utf8",
      env: {
        ...process.env,
        ...OFFLINE_EXPO_ENVIRONMENT,
        ...RELEASE_VARIABLES,
      },
    },
  );
  config = JSON.parse(output);
  infoPlist = config._internal?.modResults.ios.infoPlist;
  androidManifest = config._internal?.modResults.android.manifest;
});

test("Info.plist asks only for the camera, photos and location in use, and says what each is for", () => {
  const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );

  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Standboard .*harvests/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(
      /^Standboard .*harvests/,
    ),
    NSLocationWhenInUseUsageDescription:
      expect.stringMatching(/^Standboard .*stands/),
  });
});

test("Info.plist declares only the background modes that sync needs", () => {
  expect(infoPlist.UIBackgroundModes).toEqual(["fetch", "processing"]);
});

test("AndroidManifest asks only for the permissions that the app uses", () => {
  const permissionNames = androidManifest.manifest["uses-permission"]
    ?.filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"]);

  expect(permissionNames?.sort()).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.SCHEDULE_EXACT_ALARM",
    "android.permission.VIBRATE",
  ]);
});

test("both apps have the id that the server expects in a receipt", () => {
  expect(config).toMatchObject({
    ios: { bundleIdentifier: APPLICATION_ID },
    android: { package: APPLICATION_ID },
  });
});

test("the legal links come from the environment", () => {
  expect(config.extra?.legalUrls).toEqual({
    terms: RELEASE_VARIABLES.TERMS_URL,
    privacy: RELEASE_VARIABLES.PRIVACY_URL,
  });
});
