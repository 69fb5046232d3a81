import type { Page } from "@playwright/test";

import type { Scenario } from "../scenario";

/** Opens the Lease tab, then presses the buttons whose names start with `buttonNames`. */
async function openFromLeaseTab(
  page: Page,
  ...buttonNames: string[]
): Promise<void> {
  await page.getByRole("tab", { name: "Lease" }).click();
  for (const name of buttonNames)
    await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}

export const scenarios: Scenario[] = [
  {
    name: "overview",
    login: "dale",
    open: (page) => openFromLeaseTab(page, "Account"),
  },
  {
    name: "overview-empty",
    login: "guest",
    open: (page) => openFromLeaseTab(page, "Account"),
  },
  {
    name: "edit-profile",
    login: "dale",
    open: (page) => openFromLeaseTab(page, "Account", "Edit profile"),
  },
  {
    name: "change-password",
    login: "member",
    open: (page) => openFromLeaseTab(page, "Account", "Change password"),
  },
  {
    name: "delete-checked-in",
    login: "dale",
    open: (page) => openFromLeaseTab(page, "Account", "Delete account"),
  },
  {
    name: "delete-as-owner",
    login: "owner",
    open: (page) => openFromLeaseTab(page, "Account", "Delete account"),
  },
  {
    name: "delete-lease",
    login: "owner",
    open: (page) => openFromLeaseTab(page, "Delete lease"),
  },
  {
    name: "delete-lease-offline",
    login: "emptyLeaseManager",
    async open(page, { setOffline }) {
      await setOffline(true);
      await openFromLeaseTab(page, "Delete lease");
      await page.getByText("Deleting needs a connection").waitFor();
    },
  },
];
