import type { Page } from "@playwright/test";

import { pressButtons } from "../page-actions";
import type { Scenario } from "../scenario";

/** Opens the harvest log, then presses each of `buttonNames`. */
async function openHarvests(
  page: Page,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await page.getByRole("tab", { name: "Lease" }).click();
  await pressButtons(page, /^Harvests/, ...buttonNames);
}

async function openBuckForm(page: Page): Promise<void> {
  await openHarvests(page, "Log harvest");
  await page.getByRole("radio", { name: "Buck" }).click();
}

export const scenarios: Scenario[] = [
  { name: "log", login: "owner", open: (page) => openHarvests(page) },
  {
    name: "empty",
    login: "emptyLeaseManager",
    open: (page) => openHarvests(page),
  },
  {
    name: "past-season",
    login: "member",
    async open(page) {
      await openHarvests(page, "Previous season");
      await page.getByRole("button", { name: /^9-point/ }).waitFor();
    },
  },
  {
    name: "past-season-offline",
    login: "member",
    async open(page, { setOffline }) {
      await setOffline(true);
      await openHarvests(page, "Previous season");
      await page.getByText(/season didn't load/).waitFor();
    },
  },
  {
    name: "detail",
    login: "member",
    open: (page) => openHarvests(page, /^10-point/),
  },
  {
    name: "detail-reviewed",
    login: "owner",
    async open(page) {
      await openHarvests(page, /^Review/);
      await page.getByRole("tab", { name: "Reviewed" }).click();
      await pressButtons(page, /^7-point/);
    },
  },
  {
    name: "form",
    login: "dale",
    open: (page) => openHarvests(page, "Log harvest"),
  },
  {
    name: "form-warnings",
    login: "member",
    async open(page) {
      await openBuckForm(page);
      await page.getByLabel("Points").fill("6");
      await page.getByLabel("Weight").fill("900");
      await page.getByLabel("Tag or MLD number").fill("MLD-48210");
      await pressButtons(page, "Save harvest");
      await page.getByText("Weight must be 1–500 lb.").waitFor();
    },
  },
  {
    name: "review-queue",
    login: "owner",
    open: (page) => openHarvests(page, /^Review/),
  },
  {
    name: "review-queue-empty",
    login: "emptyLeaseManager",
    open: (page) => openHarvests(page, /^Review/),
  },
  {
    name: "review-form",
    login: "owner",
    open: (page) => openHarvests(page, /^Review/, "Uphold"),
  },
  {
    name: "rules",
    login: "owner",
    open: (page) => openHarvests(page, /^Review/, /^Harvest rules/),
  },
  {
    name: "stand",
    login: "member",
    async open(page) {
      await openHarvests(page, /^10-point/, /^Oat Patch/);
      await page
        .getByRole("heading", { name: "Harvests" })
        .scrollIntoViewIfNeeded();
    },
  },
];
