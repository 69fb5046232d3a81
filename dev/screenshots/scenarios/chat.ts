import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Demo } from "../../demo/demo";
import { pressButtons } from "../page-actions";
import type { Scenario } from "../scenario";

async function openChannel(page: Page, name = "Camp"): Promise<void> {
  await page.getByRole("tab", { name: "Chat" }).click();
  await page.getByRole("tab", { name }).click();
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox").fill(text);
  await pressButtons(page, "Send");
}

async function addReportedMessage(demo: Demo): Promise<void> {
  const id = randomUUID();
  await demo.sendMutation(demo.users.travis, "message.create", {
    id,
    channel: "camp",
    text: "Gave my buddies the gate code so they can run hogs Friday.",
  });
  await demo.sendMutation(demo.users.dale, "message.report", { id });
}

export const scenarios: Scenario[] = [
  { name: "camp", login: "member", open: (page) => openChannel(page) },
  {
    name: "announcements",
    login: "member",
    open: (page) => openChannel(page, "Announcements"),
  },
  {
    name: "empty",
    login: "emptyLeaseManager",
    open: (page) => openChannel(page),
  },
  {
    name: "offline",
    login: "member",
    async open(page, { setOffline }) {
      await openChannel(page);
      await setOffline(true);
      await sendMessage(page, "Hogs at the north feeder.");
      for (const name of ["Take photo", "Shutter", "Use photo"])
        await pressButtons(page, name);
      await page.getByText("Photo attached").waitFor();
      await page.getByRole("textbox").fill("They bent a leg on it");
    },
  },
  {
    name: "failed",
    login: "manager",
    async open(page, { demo, setOffline }) {
      await openChannel(page, "Announcements");
      await setOffline(true);
      await sendMessage(page, "Dues are due on the first.");
      await demo.sendMutation(demo.users.owner, "membership.changeRole", {
        userId: demo.users.manager.id,
        role: "member",
      });
      await setOffline(false);
      await page.getByRole("button", { name: "Retry" }).waitFor();
    },
  },
  {
    name: "actions",
    login: "owner",
    async open(page, { demo }) {
      await demo.sendMutation(demo.users.travis, "message.create", {
        id: randomUUID(),
        channel: "camp",
        text: "Tracking dog: 325-555-0142. Rates at https://example.com/tracking/rates.",
      });
      await openChannel(page);
      await pressButtons(page, /Tracking dog/);
    },
  },
  {
    name: "reports",
    login: "owner",
    async open(page, { demo }) {
      await addReportedMessage(demo);
      await openChannel(page);
      await page.getByText("Review", { exact: true }).click();
    },
  },
  {
    name: "blocked",
    login: "member",
    async open(page) {
      await openChannel(page);
      for (const name of [
        /Coffee's on/,
        /Block Marisol/,
        "Block",
        "Blocked people",
      ])
        await pressButtons(page, name);
    },
  },
];
