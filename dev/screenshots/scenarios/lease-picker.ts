import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";

import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

async function openLeasePicker(page: Page): Promise<void> {
  await openLeaseMenu(page, "Switch lease");
  await page.getByText("Your leases").waitFor();
}

export const scenarios: Scenario[] = [
  { name: "list", login: "dale", open: openLeasePicker },
  {
    name: "empty",
    login: null,
    async open(page) {
      await page.getByRole("button", { name: "Create an account" }).click();
      await page.getByLabel("Your name").fill("June Keller");
      await page
        .getByRole("textbox", { name: "E-mail" })
        .fill("june@cedarfork.test");
      await page.getByRole("textbox", { name: "Password" }).fill(randomUUID());
      await page.getByRole("button", { name: "Sign up" }).click();
      await page.getByText("No leases yet").waitFor();
    },
  },
  {
    name: "create",
    login: "member",
    async open(page) {
      await openLeasePicker(page);
      await page.getByRole("button", { name: "Create lease" }).click();
    },
  },
  {
    name: "join-invalid-code",
    login: "member",
    async open(page) {
      await openLeasePicker(page);
      await page.getByRole("button", { name: "Join with code" }).click();
      await page.getByLabel("Invite code").fill("K7QM-2XW");
      await page.getByRole("button", { name: "Join", exact: true }).click();
      await page.getByText("Code not valid.").waitFor();
    },
  },
];
