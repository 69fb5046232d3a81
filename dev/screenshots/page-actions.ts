import { expect, type Locator, type Page } from "@playwright/test";

/** Presses the first button with each of `names`, in order. A string must equal the whole name. */
export async function pressButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names)
    await page.getByRole("button", { name, exact: true }).first().click();
}

/** Presses the last match, since a sheet or card follows the map pins that it covers. A string is a prefix of the name. */
export function pressTopmostButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const pattern = typeof name === "string" ? new RegExp(`^${name}`) : name;
  return page.getByRole("button", { name: pattern }).last().click();
}

/** Scrolls the list under the pointer down to `row`, which is not rendered until it is near the screen. */
export async function scrollToRow(page: Page, row: Locator): Promise<void> {
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await row.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
}

/** Opens the Lease tab, then presses the button that starts with each of `buttonNames`, in order. */
export async function openLeaseMenu(
  page: Page,
  ...buttonNames: string[]
): Promise<void> {
  await page.getByRole("tab", { name: "Lease" }).click();
  for (const name of buttonNames)
    await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}
