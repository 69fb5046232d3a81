import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";

import { STAND_TYPES } from "@shared/records/stand";

import { getInstantFromNow } from "../../demo/dates";
import type { Demo } from "../../demo/demo";
import { addStands } from "../add-stands";
import { pressTopmostButton } from "../page-actions";
import type { Scenario } from "../scenario";

async function openMap(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("button", { name: "Zoom in" }).waitFor();
}

/** Goes through the list, because on a small screen another pin can cover the stand's. */
async function openPinCard(page: Page, standName: string): Promise<void> {
  await pressTopmostButton(page, "List stands");
  await page.getByRole("searchbox").fill(standName);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: standName })
    .click();
}

async function pressMap(page: Page, x: number, y: number): Promise<void> {
  await page
    .getByRole("img", { name: "Plain map" })
    .click({ position: { x, y } });
}

async function addOverdueHunter(demo: Demo): Promise<void> {
  await demo.sendMutation(
    demo.users.guest,
    "checkIn.create",
    {
      id: randomUUID(),
      standId: demo.getStandId("Mesquite Flat"),
      expectedOutAt: getInstantFromNow(-50),
    },
    getInstantFromNow(-240),
  );
}

export const scenarios: Scenario[] = [
  {
    name: "pins",
    login: "owner",
    async open(page, { demo }) {
      await addOverdueHunter(demo);
      await openMap(page);
    },
  },
  {
    name: "card",
    login: "member",
    async open(page) {
      await openMap(page);
      await openPinCard(page, "Oat Patch");
    },
  },
  {
    name: "card-overdue",
    login: "member",
    async open(page, { demo }) {
      await addOverdueHunter(demo);
      await openMap(page);
      await openPinCard(page, "Mesquite Flat");
    },
  },
  {
    name: "card-pending",
    login: "marisol",
    async open(page, { setOffline }) {
      await openMap(page);
      await setOffline(true);
      await openPinCard(page, "Oat Patch");
      await pressTopmostButton(page, "Check out");
      await page.getByText("Check in here").waitFor();
    },
  },
  {
    name: "panned-without-signal",
    login: "member",
    async open(page, { setOffline }) {
      await setOffline(true);
      await openMap(page);
      await page.mouse.move(330, 250);
      await page.mouse.down();
      await page.mouse.move(280, 330, { steps: 8 });
      await page.mouse.up();
      await pressTopmostButton(page, "Zoom in");
    },
  },
  {
    name: "large-lease",
    login: "member",
    async open(page, { demo }) {
      await addStands(demo, 236, "Stand", STAND_TYPES.slice(0, 6));
      await openMap(page);
    },
  },
  {
    name: "list",
    login: "owner",
    async open(page) {
      await openMap(page);
      await pressTopmostButton(page, "List stands");
    },
  },
  {
    name: "options",
    login: "member",
    async open(page) {
      await openMap(page);
      await pressTopmostButton(page, "Map options");
      await page.getByRole("checkbox", { name: "Feeder" }).click();
    },
  },
  { name: "empty", login: "emptyLeaseManager", permissions: [], open: openMap },
  {
    name: "boundary",
    login: "owner",
    async open(page) {
      await openMap(page);
      await pressTopmostButton(page, "Draw boundary");
      await pressTopmostButton(page, "Corner 3");
    },
  },
  {
    name: "boundary-crossing",
    login: "owner",
    async open(page) {
      await openMap(page);
      await pressTopmostButton(page, "Draw boundary");
      await pressMap(page, 290, 100);
      await page.getByText("The boundary crosses itself").waitFor();
    },
  },
  {
    name: "move-stand",
    login: "owner",
    async open(page) {
      await openMap(page);
      await openPinCard(page, "Crossing");
      await pressTopmostButton(page, /^Open Crossing/);
      await pressTopmostButton(page, /Move/);
      await pressMap(page, 60, 110);
    },
  },
  {
    name: "properties",
    login: "owner",
    async open(page) {
      await page.getByRole("tab", { name: "Lease" }).click();
      await pressTopmostButton(page, /Properties/);
    },
  },
];
