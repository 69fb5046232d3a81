import type { Page } from "@playwright/test";

import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

/** Opens Documents, then presses each of `buttonNames` in order. */
function openDocuments(page: Page, ...buttonNames: string[]): Promise<void> {
  return openLeaseMenu(page, "Documents", ...buttonNames);
}

export const scenarios: Scenario[] = [
  { name: "list", login: "owner", open: (page) => openDocuments(page) },
  { name: "guest", login: "guest", open: (page) => openDocuments(page) },
  {
    name: "empty",
    login: "emptyLeaseManager",
    open: (page) => openDocuments(page),
  },
  {
    name: "rules",
    login: "member",
    open: (page) => openDocuments(page, "Club rules"),
  },
  {
    name: "emergency",
    login: "member",
    open: (page) => openDocuments(page, "Who to call"),
  },
  {
    name: "gate-code",
    login: "owner",
    open: (page) => openDocuments(page, "County Road Gate"),
  },
  {
    name: "form",
    login: "owner",
    open: (page) => openDocuments(page, "Add document"),
  },
  {
    name: "gate-form",
    login: "owner",
    open: (page) => openDocuments(page, "East Gate", "Edit"),
  },
  {
    name: "gate-detail",
    login: "member",
    async open(page) {
      await openDocuments(
        page,
        "County Road Gate",
        "County Road Gate.* This code",
      );
      await page
        .getByRole("button", { name: "Open document" })
        .scrollIntoViewIfNeeded();
    },
  },
];
