import type { Page } from "@playwright/test";

import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

function openDues(page: Page, ...buttonNames: string[]): Promise<void> {
  return openLeaseMenu(page, "Dues", ...buttonNames);
}

export const scenarios: Scenario[] = [
  { name: "table", login: "owner", open: (page) => openDues(page) },
  {
    name: "totals",
    login: "owner",
    async open(page, { demo }) {
      await demo.sendMutation(demo.users.owner, "dues.bulkUpdate", {
        season: demo.lease.season,
        amountCents: 120_050,
      });
      await demo.sendMutation(demo.users.owner, "membership.remove", {
        userId: demo.users.travis.id,
      });
      await openDues(page);
      await page
        .getByText("Total", { exact: true })
        .evaluate((element) => element.scrollIntoView());
    },
  },
  { name: "empty", login: "emptyLeaseManager", open: (page) => openDues(page) },
  {
    name: "new-season",
    login: "owner",
    async open(page, { demo }) {
      await demo.sendMutation(demo.users.owner, "lease.startNextSeason", {
        currentSeason: demo.lease.season,
      });
      await openDues(page);
      await page.getByText("No dues set yet").waitFor();
    },
  },
  {
    name: "seasons",
    login: "owner",
    open: (page) => openDues(page, "Seasons"),
  },
  {
    name: "set-dues",
    login: "owner",
    open: (page) => openDues(page, "Set dues"),
  },
  {
    name: "member",
    login: "owner",
    open: (page) => openDues(page, "Wade Sutton"),
  },
  {
    name: "record-payment",
    login: "owner",
    open: (page) => openDues(page, "Wade Sutton", "Record payment"),
  },
  {
    name: "adjust",
    login: "owner",
    open: (page) => openDues(page, "Wade Sutton", "Adjust amount owed"),
  },
  {
    name: "void-payment",
    login: "owner",
    open: (page) => openDues(page, "Marisol Ortega", "Void"),
  },
  { name: "own-balance", login: "member", open: (page) => openDues(page) },
  { name: "guest", login: "guest", open: (page) => openDues(page) },
];
