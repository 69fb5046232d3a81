import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  {
    name: "overview",
    login: "dale",
    open: (page) => openLeaseMenu(page, "Account"),
  },
  {
    name: "overview-empty",
    login: "guest",
    open: (page) => openLeaseMenu(page, "Account"),
  },
  {
    name: "edit-profile",
    login: "dale",
    open: (page) => openLeaseMenu(page, "Account", "Edit profile"),
  },
  {
    name: "change-password",
    login: "member",
    open: (page) => openLeaseMenu(page, "Account", "Change password"),
  },
  {
    name: "delete-checked-in",
    login: "dale",
    open: (page) => openLeaseMenu(page, "Account", "Delete account"),
  },
  {
    name: "delete-as-owner",
    login: "owner",
    open: (page) => openLeaseMenu(page, "Account", "Delete account"),
  },
  {
    name: "delete-lease",
    login: "owner",
    open: (page) => openLeaseMenu(page, "Delete lease"),
  },
  {
    name: "delete-lease-offline",
    login: "emptyLeaseManager",
    async open(page, { setOffline }) {
      await setOffline(true);
      await openLeaseMenu(page, "Delete lease");
      await page.getByText("Deleting needs a connection").waitFor();
    },
  },
];
