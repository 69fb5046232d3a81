import type { Browser, Page } from "@playwright/test";

import type { DemoServer } from "../browser/demo-server";
import { createPhone } from "../browser/phone";
import { findAccessibilityViolations } from "./accessibility";
import type { ScreenshotOptions } from "./options";
import { getScreenshotPath } from "./output-paths";
import { collectPageErrors } from "./page-errors";
import type { Scenario } from "./scenario";

/** Playwright finishes CSS animations itself, but cannot see those that JavaScript drives. */
const ANIMATION_DURATION_MS = 400;

export interface CaptureContext {
  browser: Browser;
  previewUrl: string;
  options: ScreenshotOptions;
}

export interface ScenarioResult {
  name: string;
  /** False if `open` threw. The screenshots then show where it stopped. */
  isComplete: boolean;
  hasGoneOffline: boolean;
  errors: string[];
}

async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Runs `scenario` once, and captures its final state in each color scheme. */
export async function captureScenario(
  featureName: string,
  scenario: Scenario,
  server: DemoServer,
  { browser, previewUrl, options }: CaptureContext,
): Promise<ScenarioResult> {
  const { name, login, permissions } = scenario;
  const { viewport, fontScale } = options;
  const phone = await createPhone(browser, {
    previewUrl,
    apiUrl: server.url,
    viewport,
    fontScale,
    permissions,
  });
  const { page } = phone;
  const errors = collectPageErrors(page);
  let isComplete = true;
  let hasGoneOffline = false;

  function setOffline(isOffline: boolean): Promise<void> {
    hasGoneOffline ||= isOffline;
    return phone.setOffline(isOffline);
  }

  try {
    await phone.openApp(login);
    await scenario.open(page, { demo: server.demo, setOffline });
  } catch (error) {
    isComplete = false;
    errors.add(String(error));
  }

  try {
    for (const colorScheme of options.colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitForRendering(page);
      await page.screenshot({
        path: getScreenshotPath(featureName, name, colorScheme, viewport),
        animations: "disabled",
      });
      if (options.shouldCheckAccessibility) {
        for (const violation of await findAccessibilityViolations(page))
          errors.add(violation);
      }
    }
  } finally {
    await phone.close();
  }
  return { name, isComplete, hasGoneOffline, errors: [...errors] };
}
