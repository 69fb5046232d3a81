import type { Page } from "@playwright/test";

import {
  openLeaseMenu,
  pressTopmostButton,
  scrollToRow,
} from "../page-actions";
import type { Scenario } from "../scenario";

function openDues(page: Page, ...buttonNames: string[]): Promise<void> {
  return openLeaseMenu(page, "Dues", ...buttonNames);
}

async function openMemberDues(
  page: Page,
  memberName: string,
  buttonName?: string,
): Promise<void> {
  await openDues(page);
  const row = page.getByRole("button", { name: new RegExp(`^${memberName}`) });
  await scrollToRow(page, row);
  await row.click();
  if (buttonName) await pressTopmostButton(page, buttonName);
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
      const totalLabel = page.getByText("Total", { exact: true });
      await scrollToRow(page, totalLabel);
      await totalLabel.evaluate((element) => element.scrollIntoView());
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
    open: (page) => openMemberDues(page, "Wade Sutton"),
  },
  {
    name: "record-payment",
    login: "owner",
    open: (page) => openMemberDues(page, "Wade Sutton", "Record payment"),
  },
  {
    name: "adjust",
    login: "owner",
    open: (page) => openMemberDues(page, "Wade Sutton", "Adjust amount owed"),
  },
  {
    name: "void-payment",
    login: "owner",
    open: (page) => openMemberDues(page, "Marisol Ortega", "Void"),
  },
  { name: "own-balance", login: "member", open: (page) => openDues(page) },
  { name: "guest", login: "guest", open: (page) => openDues(page) },
];
