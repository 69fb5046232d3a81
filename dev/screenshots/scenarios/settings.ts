import type { Page } from "@playwright/test";

import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

function openSettings(page: Page, ...buttonNames: string[]): Promise<void> {
  return openLeaseMenu(page, "Lease Settings", ...buttonNames);
}

export const scenarios: Scenario[] = [
  { name: "menu", login: "owner", open: (page) => openSettings(page) },
  {
    name: "details",
    login: "owner",
    open: (page) => openSettings(page, "Name and location"),
  },
  {
    name: "reservation-rules",
    login: "owner",
    open: (page) => openSettings(page, "Reservation rules"),
  },
  {
    name: "dark-time",
    login: "owner",
    open: (page) => openSettings(page, "Dark time"),
  },
  {
    name: "dark-time-no-stands",
    login: "emptyLeaseManager",
    open: (page) => openSettings(page, "Dark time"),
  },
  {
    name: "season-dates",
    login: "owner",
    open: (page) => openSettings(page, "Season dates"),
  },
  {
    name: "start-next-season",
    login: "owner",
    open: (page) => openSettings(page, "Start next season"),
  },
];
