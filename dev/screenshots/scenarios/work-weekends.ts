import type { Page } from "@playwright/test";

import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

/** Opens Work Weekends and then presses each of `buttonNames`. */
function openWorkWeekends(page: Page, ...buttonNames: string[]): Promise<void> {
  return openLeaseMenu(page, "Work Weekends", ...buttonNames);
}

export const scenarios: Scenario[] = [
  { name: "list", login: "owner", open: (page) => openWorkWeekends(page) },
  {
    name: "empty",
    login: "emptyLeaseManager",
    open: (page) => openWorkWeekends(page),
  },
  {
    name: "upcoming",
    login: "member",
    open: (page) => openWorkWeekends(page, "Rock the creek crossing"),
  },
  {
    name: "past",
    login: "owner",
    open: (page) => openWorkWeekends(page, "Check every stand"),
  },
  {
    name: "attendance",
    login: "owner",
    open: (page) =>
      openWorkWeekends(page, "Check every stand", "Mark attendance"),
  },
  {
    name: "season",
    login: "owner",
    open: (page) => openWorkWeekends(page, "Season attendance"),
  },
  {
    name: "form",
    login: "owner",
    open: (page) => openWorkWeekends(page, "Add work weekend"),
  },
];
