import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  { name: "manager", login: "owner", open: (page) => openLeaseMenu(page) },
  {
    name: "manager-end",
    login: "owner",
    async open(page) {
      await openLeaseMenu(page);
      await page
        .getByRole("button", { name: /^Switch lease/ })
        .scrollIntoViewIfNeeded();
    },
  },
  { name: "member", login: "member", open: (page) => openLeaseMenu(page) },
  { name: "guest", login: "guest", open: (page) => openLeaseMenu(page) },
  {
    name: "empty",
    login: "emptyLeaseManager",
    open: (page) => openLeaseMenu(page),
  },
];
