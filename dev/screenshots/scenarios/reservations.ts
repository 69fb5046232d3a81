import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { STAND_TYPES } from "@shared/records/stand";

import { getDemoDate, getInstantFromNow } from "../../demo/dates";
import type { Demo } from "../../demo/demo";
import { addStands } from "../add-stands";
import { openLeaseMenu, pressButtons } from "../page-actions";
import type { Scenario } from "../scenario";

async function openGrid(page: Page): Promise<void> {
  await openLeaseMenu(page, "Reservations");
}

/** Displaces one of the member's reservations, and has a manager cancel another. */
async function endMemberReservations(demo: Demo): Promise<void> {
  const { member, owner } = demo.users;
  const { reservations } = await demo.fetchRecords(member);
  const reservation = reservations.find(({ userId }) => userId === member.id);
  if (!reservation) throw new Error(`User ${member.email} has no reservation`);
  await demo.sendMutation(owner, "reservation.cancel", { id: reservation.id });

  const payload = {
    standId: demo.getStandId("Sendero"),
    date: getDemoDate(3),
    slot: "pm",
    isCreatedOffline: true,
  } as const;
  await demo.sendMutation(member, "reservation.create", {
    ...payload,
    id: randomUUID(),
  });
  await demo.sendMutation(
    owner,
    "reservation.create",
    { ...payload, id: randomUUID() },
    getInstantFromNow(-30),
  );
}

export const scenarios: Scenario[] = [
  { name: "grid", login: "member", open: openGrid },
  { name: "guest", login: "guest", open: openGrid },
  { name: "empty", login: "emptyLeaseManager", open: openGrid },
  {
    name: "window-end",
    login: "member",
    async open(page) {
      await openGrid(page);
      await page.getByLabel(/Live Oak.*, Today, Evening, open/).hover();
      await page.mouse.wheel(5000, 0);
      await page
        .getByText(/^Opens /)
        .first()
        .waitFor();
    },
  },
  {
    name: "many-stands",
    login: "member",
    async open(page, { demo }) {
      await addStands(
        demo,
        12,
        "Big Cottonwood Crossing",
        STAND_TYPES.slice(0, 4),
      );
      await openGrid(page);
      await page.getByRole("searchbox").fill("blind");
    },
  },
  {
    name: "holder",
    login: "owner",
    async open(page) {
      await openGrid(page);
      await pressButtons(page, /^Creek Bottom.*, Today, All day/);
      await page.getByText("Cancel reservation").waitFor();
    },
  },
  {
    name: "own",
    login: "member",
    async open(page) {
      await openGrid(page);
      await pressButtons(page, /My reservations/);
    },
  },
  {
    name: "own-empty",
    login: "guest",
    async open(page, { demo }) {
      await demo.sendMutation(demo.users.owner, "lease.update", {
        canGuestsReserve: true,
      });
      await openGrid(page);
      await pressButtons(page, /My reservations/);
    },
  },
  {
    name: "stand",
    login: "member",
    async open(page) {
      await openGrid(page);
      await pressButtons(page, /Live Oak.*, Ladder stand/);
      await page.getByText("See 1 more").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "from-stand",
    login: "member",
    async open(page) {
      await openGrid(page);
      await pressButtons(page, /Live Oak.*, Ladder stand/);
      await pressButtons(page, /^Reserve$/);
      await pressButtons(page, "Next day");
    },
  },
  {
    name: "banners",
    login: "member",
    async open(page, { demo }) {
      await endMemberReservations(demo);
      await page.getByText("Stand already taken.").waitFor();
    },
  },
  {
    name: "pending",
    login: "member",
    async open(page, { setOffline }) {
      await openGrid(page);
      await setOffline(true);
      await pressButtons(page, /Live Oak.*, Today, Evening, open/);
      await page.getByLabel(/Live Oak.*, Today, Evening, pending/).waitFor();
    },
  },
];
