import type { Page } from "@playwright/test";

/** Opens the Lease tab, then presses the button that starts with each of `buttonNames`, in order. */
export async function openLeaseMenu(
  page: Page,
  ...buttonNames: string[]
): Promise<void> {
  await page.getByRole("tab", { name: "Lease" }).click();
  for (const name of buttonNames)
    await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}
