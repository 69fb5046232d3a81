import type { Page } from "@playwright/test";

import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

async function openEmergency(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Emergency" }).click();
  await page.getByRole("button", { name: "Call 911", exact: true }).waitFor();
}

async function demoteMemberToGuest(page: Page): Promise<void> {
  await openLeaseMenu(page, "Members");
  await page.getByRole("button", { name: /Wade Sutton/ }).click();
  await page.getByRole("button", { name: /^Change role/ }).click();
  await page.getByRole("radio", { name: "Guest" }).click();
}

export const scenarios: Scenario[] = [
  { name: "emergency", login: "member", open: openEmergency },
  {
    name: "emergency-managers",
    login: "member",
    async open(page) {
      await openEmergency(page);
      await page.getByText("Lena Bauer").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "emergency-location-off",
    login: "dale",
    permissions: ["notifications"],
    open: openEmergency,
  },
  {
    name: "emergency-empty",
    login: "emptyLeaseManager",
    permissions: [],
    open: openEmergency,
  },
  {
    name: "sync-empty",
    login: "member",
    open: (page) => openLeaseMenu(page, "Sync"),
  },
  {
    name: "sync-waiting",
    login: "manager",
    async open(page, { setOffline }) {
      await setOffline(true);
      await demoteMemberToGuest(page);
      await openLeaseMenu(page, "Sync");
    },
  },
  {
    name: "sync-rejected",
    login: "manager",
    async open(page, { demo, setOffline }) {
      await setOffline(true);
      await demoteMemberToGuest(page);
      await demo.sendMutation(demo.users.owner, "membership.changeRole", {
        userId: demo.users.manager.id,
        role: "member",
      });
      await openLeaseMenu(page, "Sync");
      await setOffline(false);
      await page
        .getByRole("button", { name: "Dismiss: Role change" })
        .waitFor();
    },
  },
  {
    name: "reminders",
    login: "dale",
    open: (page) => openLeaseMenu(page, "Reminders"),
  },
  {
    name: "reminders-off",
    login: "member",
    permissions: ["geolocation"],
    open: (page) => openLeaseMenu(page, "Reminders"),
  },
];
