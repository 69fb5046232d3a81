import type { Page } from "@playwright/test";

import { expect, test } from "./fixtures";

/** Taps twice at one point, the second time on the overlay that shows `overlayText`. */
async function tapButtonTwice(page: Page, name: string, overlayText: string) {
  await page.getByRole("button", { name, exact: true }).hover();
  // Stopped timers keep the second tap within the double-tap interval on a slow machine.
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(200);
  const overlay = await page.getByText(overlayText).elementHandle();
  await overlay?.waitForElementState("visible");
  await overlay?.waitForElementState("stable");
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
  await page.clock.resume();
}

test("a double tap on Check in chooses no stand", async ({ openPhone }) => {
  const { page } = await openPhone("member");

  await tapButtonTwice(page, "Check in", "Stands and blinds");

  await expect(page.getByText("Stands and blinds")).toBeVisible();
  await expect(page.getByText("Check out", { exact: true })).toHaveCount(0);
});

test("a double tap on Sign out does not answer its confirmation", async ({
  openPhone,
}) => {
  const { page } = await openPhone("member");
  await page.getByRole("tab", { name: "Lease" }).click();
  await page.getByRole("button", { name: /^Account/ }).click();

  await tapButtonTwice(page, "Sign out", "Sign out?");

  await expect(page.getByRole("dialog", { name: "Sign out?" })).toBeVisible();
});
