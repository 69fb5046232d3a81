import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";

import type { DemoLogin } from "../../demo/accounts";
import { getDemoDate, getInstantFromNow } from "../../demo/dates";
import type { Demo } from "../../demo/demo";
import { pressButtons } from "../page-actions";
import type { Scenario } from "../scenario";

function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text, { exact: true }).last().waitFor();
}

/** Also leaves the Back by screen, which a check-in opens at night. */
async function checkInAtFreeStand(page: Page): Promise<void> {
  await pressButtons(page, "Check in");
  await pressButtons(page, /^Mesquite Flat/);
  await page.getByRole("searchbox").waitFor({ state: "hidden" });
  if (await page.getByText("Out after dark?").isVisible())
    await pressButtons(page, "Save");
}

async function makeCheckInOverdue(demo: Demo, login: DemoLogin): Promise<void> {
  const user = demo.users[login];
  const { checkIns } = await demo.fetchRecords(user);
  for (const { id, userId, outAt } of checkIns) {
    if (userId !== user.id || outAt !== null) continue;
    await demo.sendMutation(user, "checkIn.update", {
      id,
      expectedOutAt: getInstantFromNow(-34),
      note: "tracking north of the creek",
    });
  }
}

async function closeAllCheckIns(demo: Demo): Promise<void> {
  const { owner } = demo.users;
  const { checkIns } = await demo.fetchRecords(owner);
  for (const { id } of checkIns.filter(({ outAt }) => outAt === null))
    await demo.sendMutation(owner, "checkIn.close", { id });
}

async function reserveStandsToday(demo: Demo): Promise<void> {
  const reservation = { date: getDemoDate(0), slot: "all" } as const;
  await demo.sendMutation(demo.users.owner, "reservation.create", {
    ...reservation,
    id: randomUUID(),
    standId: demo.getStandId("Pipeline Tower"),
  });
  await demo.sendMutation(demo.users.ray, "reservation.create", {
    ...reservation,
    id: randomUUID(),
    standId: demo.getStandId("Windmill"),
  });
}

export const scenarios: Scenario[] = [
  {
    name: "reserved",
    login: "owner",
    async open(page, { demo }) {
      await reserveStandsToday(demo);
      await waitForText(page, "Your stand today");
    },
  },
  {
    name: "chooser",
    login: "owner",
    async open(page, { demo }) {
      await reserveStandsToday(demo);
      await pressButtons(page, "Check in");
      await waitForText(page, "Held by Ray");
    },
  },
  {
    name: "chooser-occupied",
    login: "member",
    async open(page) {
      await pressButtons(page, "Check in");
      await page.getByRole("searchbox").fill("creek");
      await pressButtons(page, /^Creek Bottom/);
      await waitForText(page, "Check in anyway");
    },
  },
  {
    name: "chooser-no-match",
    login: "member",
    permissions: ["notifications"],
    async open(page) {
      await pressButtons(page, "Check in");
      await page.getByRole("searchbox").fill("swamp");
    },
  },
  {
    name: "pending-check-in",
    login: "owner",
    async open(page, { demo, setOffline }) {
      await makeCheckInOverdue(demo, "dale");
      await waitForText(page, /^Overdue/);
      await setOffline(true);
      await checkInAtFreeStand(page);
    },
  },
  {
    name: "pending-check-out",
    login: "dale",
    async open(page, { setOffline }) {
      await setOffline(true);
      await pressButtons(page, "Check out");
      await waitForText(page, "Camp still sees you as in.");
    },
  },
  {
    name: "overdue-without-reminders",
    login: "dale",
    permissions: ["geolocation"],
    async open(page, { demo }) {
      await makeCheckInOverdue(demo, "dale");
      await waitForText(page, "You're overdue");
    },
  },
  {
    name: "at-camp",
    login: "ray",
    open: (page) => waitForText(page, "No reminders at camp"),
  },
  {
    name: "back-by",
    login: "marisol",
    async open(page) {
      await pressButtons(page, "Back by");
      await page.getByRole("radio", { name: "In 2 hours" }).click();
    },
  },
  {
    name: "hunter",
    login: "owner",
    open: (page) => pressButtons(page, /^Travis Boone/),
  },
  {
    name: "hunter-overdue",
    login: "owner",
    async open(page, { demo, setOffline }) {
      await makeCheckInOverdue(demo, "dale");
      await pressButtons(page, /^Dale Walker.*Overdue/);
      await setOffline(true);
    },
  },
  {
    name: "log",
    login: "member",
    open: (page) => pressButtons(page, /^Sign-in log/),
  },
  {
    name: "log-empty",
    login: "emptyLeaseManager",
    async open(page) {
      await pressButtons(page, /^Sign-in log/);
      await waitForText(page, /^No .*check-ins/);
    },
  },
  {
    name: "nobody-in",
    login: "member",
    async open(page, { demo, setOffline }) {
      await closeAllCheckIns(demo);
      await waitForText(page, "Nobody's in the woods");
      await setOffline(true);
    },
  },
  {
    name: "no-stands",
    login: "emptyLeaseManager",
    open: (page) => waitForText(page, "Open the map"),
  },
];
