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
  {
    name: "setup-steps",
    login: "emptyLeaseManager",
    async open(page) {
      await page.getByRole("button", { name: "Open the map" }).click();
      await page.getByRole("button", { name: "Add stand" }).click();
      await page.getByRole("radio", { name: "Tower" }).click();
      await page.getByRole("textbox", { name: "Name" }).fill("Pipeline Tower");
      await page.getByText("Pinned at your location").waitFor();
      await page.getByRole("button", { name: "Save stand" }).click();
      await page.getByRole("tab", { name: "Who's In" }).click();
      await page.getByText("Stand added").waitFor({ state: "hidden" });
    },
  },
];
