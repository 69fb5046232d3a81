import type { Browser, Page, ViewportSize } from "@playwright/test";

import { DEMO_ACCOUNTS, DEMO_PASSWORD, type DemoLogin } from "../demo/accounts";
import { DEMO_TIME_ZONE } from "../demo/dates";
import { DEMO_POSITION } from "../demo/stands";
import {
  blockHotReload,
  createOfflineSwitch,
  type SetOffline,
} from "./network";

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const DEFAULT_FONT_SIZE = 16;
const ACTION_TIMEOUT_MS = 30_000;

export interface PhoneOptions {
  previewUrl: string;
  apiUrl: string;
  viewport?: ViewportSize;
  fontScale?: number;
  /** The permissions that are granted. Defaults to both. */
  permissions?: ("geolocation" | "notifications")[];
}

export interface Phone {
  page: Page;
  /** Loads the app. With a `login`, also signs in and opens that account's lease. */
  openApp(login: DemoLogin | null): Promise<void>;
  setOffline: SetOffline;
  close(): Promise<void>;
}

interface LeaseAccount {
  email: string;
  password: string;
  leaseName: string;
}

export async function signInToLease(
  page: Page,
  { email, password, leaseName }: LeaseAccount,
): Promise<void> {
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("button", { name: leaseName }).click();
  await page.getByRole("tab", { name: "Who's In" }).waitFor();
}

/** Creates a browser page with its own storage that emulates a phone on the demo lease. */
export async function createPhone(
  browser: Browser,
  {
    previewUrl,
    apiUrl,
    viewport = DEFAULT_VIEWPORT,
    fontScale = 1,
    permissions = ["geolocation", "notifications"],
  }: PhoneOptions,
): Promise<Phone> {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    locale: "en-US",
    timezoneId: DEMO_TIME_ZONE,
    geolocation: {
      latitude: DEMO_POSITION.lat,
      longitude: DEMO_POSITION.lng,
      accuracy: 5,
    },
    permissions: [...permissions, "clipboard-read", "clipboard-write"],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: SAFE_AREA_INSETS,
  });
  // The preview derives its font scale from the browser's font size setting.
  await session.send("Page.setFontSizes", {
    fontSizes: { standard: Math.round(DEFAULT_FONT_SIZE * fontScale) },
  });
  await blockHotReload(page);

  return {
    page,
    async openApp(login) {
      await page.goto(
        new URL(`?apiPort=${new URL(apiUrl).port}`, previewUrl).href,
      );
      if (login)
        await signInToLease(page, {
          ...DEMO_ACCOUNTS[login],
          password: DEMO_PASSWORD,
        });
    },
    setOffline: await createOfflineSwitch(page, apiUrl),
    close: () => context.close(),
  };
}
