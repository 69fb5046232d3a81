import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";

import { STAND_TYPES } from "@shared/records/stand";

import { getInstantFromNow } from "../../demo/dates";
import type { Demo } from "../../demo/demo";
import type { Scenario } from "../scenario";

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name }).last().click();
}

async function openMap(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("button", { name: "Zoom in" }).waitFor();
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

/** Spreads the stands over the property on a sunflower spiral. */
async function addStands(demo: Demo, standCount: number): Promise<void> {
  const [property] = (await demo.fetchRecords(demo.users.owner)).properties;
  if (!property) throw new Error(`Lease ${demo.lease.id} has no property`);
  for (let index = 0; index < standCount; index++) {
    const radius = 0.008 * Math.sqrt(index / standCount);
    await demo.sendMutation(demo.users.owner, "stand.create", {
      id: randomUUID(),
      propertyId: property.id,
      name: `Stand ${index + 1}`,
      type: STAND_TYPES[index % 6] ?? "ladder",
      lat: 30.869 + radius * Math.sin(index * 2.4),
      lng: -99.11 + radius * Math.cos(index * 2.4),
    });
  }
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
      await pressButton(page, /^Oat Patch, /);
    },
  },
  {
    name: "card-overdue",
    login: "member",
    async open(page, { demo }) {
      await addOverdueHunter(demo);
      await openMap(page);
      await pressButton(page, /^Mesquite Flat, .*overdue/);
    },
  },
  {
    name: "card-pending",
    login: "marisol",
    async open(page, { setOffline }) {
      await openMap(page);
      await setOffline(true);
      await pressButton(page, "List stands");
      await pressButton(page, /Oat Patch/);
      await pressButton(page, "Check out");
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
      await pressButton(page, "Zoom in");
    },
  },
  {
    name: "large-lease",
    login: "member",
    async open(page, { demo }) {
      await addStands(demo, 236);
      await openMap(page);
    },
  },
  {
    name: "list",
    login: "owner",
    async open(page) {
      await openMap(page);
      await pressButton(page, "List stands");
    },
  },
  {
    name: "options",
    login: "member",
    async open(page) {
      await openMap(page);
      await pressButton(page, "Map options");
      await page.getByRole("checkbox", { name: "Feeder" }).click();
    },
  },
  { name: "empty", login: "emptyLeaseManager", permissions: [], open: openMap },
  {
    name: "boundary",
    login: "owner",
    async open(page) {
      await openMap(page);
      await pressButton(page, "Draw boundary");
      await pressButton(page, "Corner 3");
    },
  },
  {
    name: "boundary-crossing",
    login: "owner",
    async open(page) {
      await openMap(page);
      await pressButton(page, "Draw boundary");
      await pressMap(page, 290, 100);
      await page.getByText("The boundary crosses itself").waitFor();
    },
  },
  {
    name: "move-stand",
    login: "owner",
    async open(page) {
      await openMap(page);
      await pressButton(page, "List stands");
      await pressButton(page, /Crossing/);
      await pressButton(page, /^Open Crossing/);
      await pressButton(page, /Move/);
      await pressMap(page, 250, 160);
    },
  },
  {
    name: "properties",
    login: "owner",
    async open(page) {
      await page.getByRole("tab", { name: "Lease" }).click();
      await pressButton(page, /Properties/);
    },
  },
];
