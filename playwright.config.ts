import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./dev/browser/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/global-setup.ts",
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), screenshot: "only-on-failure" },
});
