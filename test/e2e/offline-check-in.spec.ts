import type { Page } from "@playwright/test";

import { expect, test } from "./fixtures";

/** Stops the page's requests first, because those of an unloading page can bypass the offline switch. */
async function restartApp(page: Page) {
  await page.evaluate(() => {
    XMLHttpRequest.prototype.send = () => {};
    window.stop();
  });
  await page.reload();
}

test("an offline check-in survives a restart and reaches a second phone", async ({
  openPhone,
}) => {
  const hunter = await openPhone("member");
  const camp = await openPhone("owner");
  const ownRow = hunter.page.getByRole("button", {
    name: /^You Mesquite Flat/,
  });
  const campRow = camp.page.getByRole("button", {
    name: /^Wade Sutton Mesquite Flat/,
  });
  await expect(camp.page.getByText("Live", { exact: true })).toBeVisible();
  await hunter.setOffline(true);

  await hunter.page
    .getByRole("button", { name: "Check in", exact: true })
    .click();
  await hunter.page.getByRole("button", { name: /^Mesquite Flat/ }).click();
  await expect(
    hunter.page
      .getByRole("alert")
      .filter({ hasText: "Camp can't see you yet." }),
  ).toBeVisible();
  await restartApp(hunter.page);

  await expect(ownRow).toContainText("Pending");
  await expect(campRow).toBeHidden();

  await hunter.setOffline(false);

  await expect(campRow).toBeVisible({ timeout: 10_000 });
  await expect(ownRow).not.toContainText("Pending");
});
