import type { Page } from "@playwright/test";

import { pressButtons, scrollToRow } from "../page-actions";
import type { Scenario } from "../scenario";

async function openTasks(page: Page, filter = "Open"): Promise<void> {
  await page.getByRole("tab", { name: "Tasks" }).click();
  await page.getByRole("tab", { name: filter }).click();
}

async function openCompletionForm(page: Page): Promise<void> {
  await openTasks(page);
  await pressButtons(page, /^Fill the tank feeder/);
  await pressButtons(page, "Complete");
}

async function fillCompletionForm(page: Page): Promise<void> {
  await openCompletionForm(page);
  await pressButtons(page, "Take photo", "Shutter", "Use photo");
  await page.getByRole("radio", { name: "4 bags" }).click();
}

export const scenarios: Scenario[] = [
  { name: "open", login: "owner", open: (page) => openTasks(page) },
  { name: "mine", login: "member", open: (page) => openTasks(page, "Mine") },
  { name: "done", login: "member", open: (page) => openTasks(page, "Done") },
  {
    name: "empty",
    login: "emptyLeaseManager",
    open: (page) => openTasks(page),
  },
  {
    name: "detail",
    login: "owner",
    async open(page) {
      await openTasks(page);
      await pressButtons(page, /^Fill the tank feeder/);
    },
  },
  {
    name: "form",
    login: "owner",
    async open(page) {
      await openTasks(page);
      await pressButtons(page, "Add task");
    },
  },
  {
    name: "completion-errors",
    login: "member",
    async open(page) {
      await openCompletionForm(page);
      await pressButtons(page, "Mark done");
      await page.getByText("Enter the pounds of corn.").waitFor();
    },
  },
  {
    name: "camera",
    login: "member",
    async open(page) {
      await openCompletionForm(page);
      await pressButtons(page, "Take photo");
      await page.getByRole("button", { name: "Shutter" }).waitFor();
    },
  },
  { name: "completion", login: "member", open: fillCompletionForm },
  {
    name: "completed-offline",
    login: "member",
    async open(page, { setOffline }) {
      await setOffline(true);
      await fillCompletionForm(page);
      await pressButtons(page, "Mark done");
      await page.getByText("Done by").waitFor();
    },
  },
  {
    name: "photo-viewer",
    login: "member",
    async open(page) {
      await fillCompletionForm(page);
      await pressButtons(page, "View photo");
    },
  },
  {
    name: "correction",
    login: "owner",
    async open(page) {
      await fillCompletionForm(page);
      await pressButtons(page, "Mark done");
      await pressButtons(page, "Correct");
    },
  },
  {
    name: "feeders",
    login: "member",
    async open(page) {
      await openTasks(page);
      await pressButtons(page, "Feeders");
    },
  },
  {
    name: "feeders-empty",
    login: "emptyLeaseManager",
    async open(page) {
      await openTasks(page);
      await pressButtons(page, "Feeders");
    },
  },
  {
    name: "feeder-detail",
    login: "member",
    async open(page) {
      await openTasks(page);
      await pressButtons(page, "Feeders");
      await pressButtons(page, /^North Feeder/);
      await page
        .getByText("This season", { exact: true })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: "camera-detail",
    login: "owner",
    async open(page) {
      await openTasks(page);
      const row = page.getByRole("button", { name: /^Swap the card/ }).first();
      await scrollToRow(page, row);
      await row.click();
      await pressButtons(page, /^Crossing/);
      await page
        .getByRole("button", { name: "Log a card pull" })
        .scrollIntoViewIfNeeded();
    },
  },
];
