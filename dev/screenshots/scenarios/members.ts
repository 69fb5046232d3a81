import type { Page } from "@playwright/test";

import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

async function openMembers(page: Page): Promise<void> {
  await openLeaseMenu(page, "Members");
}

async function openProfile(page: Page, name: string): Promise<void> {
  await openMembers(page);
  // The first match can be the banner that names an overdue hunter.
  await page.getByRole("button", { name }).last().click();
}

async function openInvites(page: Page): Promise<void> {
  await openMembers(page);
  await page.getByRole("button", { name: "Invite", exact: true }).click();
}

export const scenarios: Scenario[] = [
  { name: "list", login: "owner", open: openMembers },
  { name: "list-empty", login: "emptyLeaseManager", open: openMembers },
  {
    name: "profile",
    login: "owner",
    open: (page) => openProfile(page, "Lena Bauer"),
  },
  {
    name: "own-profile",
    login: "dale",
    open: (page) => openProfile(page, "Dale Walker"),
  },
  {
    name: "role-sheet",
    login: "owner",
    async open(page) {
      await openProfile(page, "Wade Sutton");
      await page.getByRole("button", { name: /^Change role/ }).click();
    },
  },
  {
    name: "removal-warning",
    login: "owner",
    async open(page) {
      await openProfile(page, "Dale Walker");
      await page.getByRole("button", { name: "Remove from lease" }).click();
    },
  },
  {
    name: "removed",
    login: "owner",
    async open(page) {
      await openProfile(page, "Wade Sutton");
      await page.getByRole("button", { name: "Remove from lease" }).click();
      await page.getByRole("button", { name: "Remove", exact: true }).click();
      await page.getByText("Change the gate codes").waitFor();
    },
  },
  { name: "invites", login: "owner", open: openInvites },
  {
    name: "invites-empty-offline",
    login: "emptyLeaseManager",
    async open(page, { setOffline }) {
      await setOffline(true);
      await openInvites(page);
    },
  },
];
