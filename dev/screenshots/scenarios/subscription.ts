import type { Page } from "@playwright/test";
import { addDays } from "date-fns/addDays";
import { addYears } from "date-fns/addYears";

import { formatFakeReceipt } from "../../billing/fake-receipt";
import { openLeaseMenu } from "../page-actions";
import type { Scenario } from "../scenario";

function openSubscription(page: Page): Promise<void> {
  return openLeaseMenu(page, "Lease Settings", "Subscription");
}

/** The phone computes expiry from its own clock. */
async function advanceClock(page: Page, dayCount: number): Promise<void> {
  await page.clock.setSystemTime(addDays(new Date(), dayCount));
  await page.reload();
}

async function openFromReadOnlyBanner(page: Page): Promise<void> {
  await advanceClock(page, 32);
  await page.getByRole("button", { name: /^Plan ended/ }).click();
}

export const scenarios: Scenario[] = [
  { name: "trial", login: "owner", open: openSubscription },
  {
    name: "nothing-to-restore",
    login: "owner",
    async open(page) {
      await openSubscription(page);
      await page.getByRole("button", { name: "Restore purchase" }).click();
      await page.getByText("Privacy Policy").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "offline",
    login: "emptyLeaseManager",
    async open(page, { setOffline }) {
      await setOffline(true);
      await openSubscription(page);
    },
  },
  {
    name: "expiry-warning",
    login: "emptyLeaseManager",
    async open(page) {
      await advanceClock(page, 25);
      await page.getByText(/^Free trial ends/).waitFor();
    },
  },
  {
    name: "read-only-banner",
    login: "member",
    async open(page) {
      await advanceClock(page, 32);
      await page.getByRole("tab", { name: "Map" }).click();
    },
  },
  { name: "expired", login: "owner", open: openFromReadOnlyBanner },
  { name: "expired-member", login: "member", open: openFromReadOnlyBanner },
  {
    name: "subscribed",
    login: "owner",
    async open(page) {
      await openSubscription(page);
      await page.getByRole("button", { name: "Subscribe to Camp" }).click();
      await page.getByText(/^Billed to/).waitFor();
      await page
        .getByText("Current plan", { exact: true })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: "paid-by-another-manager",
    login: "owner",
    async open(page, { demo }) {
      const leaseId = demo.lease.id;
      await demo.sendRequest(
        demo.users.manager,
        "POST",
        `/leases/${leaseId}/subscription`,
        {
          store: "app_store",
          receipt: formatFakeReceipt({
            purchaseId: "1",
            leaseId,
            plan: "ranch",
            expiresAt: addYears(new Date(), 1).toISOString(),
          }),
        },
      );
      await openSubscription(page);
      await page.getByRole("radio", { name: /^Club/ }).click();
      await page.getByRole("button", { name: "Switch to Club" }).click();
      await page.getByText(/^Another store account/).waitFor();
    },
  },
];
