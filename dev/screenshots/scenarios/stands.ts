import type { Page } from "@playwright/test";

import type { StandType } from "@shared/records/stand";

import type { DemoStandName } from "../../demo/stand-list";
import { pressTopmostButton } from "../page-actions";
import type { Scenario } from "../scenario";

const EXAMPLE_STANDS: Record<StandType, DemoStandName> = {
  ladder: "Live Oak",
  box: "Oat Patch",
  tower: "Pipeline Tower",
  ground: "Mesquite Flat",
  feeder: "North Feeder",
  camera: "Scrape Line",
  gate: "County Road Gate",
  camp: "Main Camp",
};

async function openStandDetail(page: Page, name: DemoStandName): Promise<void> {
  await page.getByRole("tab", { name: "Map" }).click();
  await pressTopmostButton(page, "List stands");
  await page.getByLabel("Search stands").fill(name);
  await pressTopmostButton(page, name);
  await pressTopmostButton(page, `Open ${name}`);
  await page.getByRole("heading", { name: "Location" }).waitFor();
}

async function openStandForm(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Map" }).click();
  await pressTopmostButton(page, "Add stand");
}

function createEditScenario(type: StandType): Scenario {
  return {
    name: `edit-${type}`,
    login: "owner",
    async open(page) {
      await openStandDetail(page, EXAMPLE_STANDS[type]);
      await pressTopmostButton(page, "Edit");
      await page
        .getByRole("heading", { name: / details$/ })
        .evaluate((heading) => heading.scrollIntoView());
    },
  };
}

export const scenarios: Scenario[] = [
  ...Object.entries(EXAMPLE_STANDS).map(([type, name]): Scenario => ({
    name: type,
    login: "owner",
    open: (page) => openStandDetail(page, name),
  })),
  {
    name: "pending-check-in",
    login: "member",
    async open(page, { setOffline }) {
      await openStandDetail(page, "Main Camp");
      await setOffline(true);
      await pressTopmostButton(page, "Check in here");
      await page.getByText("Camp can't see you yet").last().waitFor();
    },
  },
  {
    name: "add",
    login: "owner",
    async open(page) {
      await openStandForm(page);
      await page.getByRole("radio", { name: "Ladder stand" }).click();
      await page.getByText("Pinned at your location").waitFor();
    },
  },
  {
    name: "add-without-location",
    login: "owner",
    permissions: ["notifications"],
    async open(page) {
      await openStandForm(page);
      await pressTopmostButton(page, "Save stand");
      await page.getByText("Choose a type.").waitFor();
    },
  },
  createEditScenario("tower"),
  createEditScenario("feeder"),
  createEditScenario("gate"),
  {
    name: "archived",
    login: "owner",
    async open(page) {
      await openStandDetail(page, "Sendero");
      await pressTopmostButton(page, "Archive");
      await pressTopmostButton(page, "Archive stand");
      await page
        .getByRole("button", { name: "Restore" })
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
];
