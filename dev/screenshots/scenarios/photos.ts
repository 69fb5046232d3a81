import type { Page } from "@playwright/test";

import { PHOTO_REFUSAL_CODES } from "@shared/api/media";

import { openLeaseMenu, pressButtons } from "../page-actions";
import type { Scenario } from "../scenario";

async function takePhoto(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Tasks" }).click();
  await pressButtons(
    page,
    /^Fill the tank feeder/,
    "Complete",
    "Take photo",
    "Shutter",
  );
}

async function completeTask(page: Page): Promise<void> {
  await takePhoto(page);
  await pressButtons(page, "Use photo");
  await page.getByRole("radio", { name: "4 bags" }).click();
  await pressButtons(page, "Mark done");
}

export const scenarios: Scenario[] = [
  { name: "review", login: "member", open: takePhoto },
  {
    name: "viewer-after-upload",
    login: "member",
    async open(page) {
      await completeTask(page);
      await pressButtons(page, /^Photo of Fill the tank feeder[^,]*$/);
      await page.getByLabel("Loading photo").waitFor({ state: "hidden" });
    },
  },
  {
    name: "on-its-way",
    login: "owner",
    async open(page, { demo }) {
      const { tasks } = await demo.fetchRecords(demo.users.member);
      const task = tasks.find(
        ({ title, status }) =>
          title.startsWith("Fill the tank feeder") && status !== "done",
      );
      if (!task)
        throw new Error('The demo has no open task "Fill the tank feeder"');
      await page.getByRole("tab", { name: "Tasks" }).click();
      await pressButtons(page, /^Fill the tank feeder/);
      await demo.sendMutation(demo.users.member, "task.complete", {
        id: task.id,
        mediaId: crypto.randomUUID(),
        cornLbs: 200,
      });
      await page.getByText("Photo on its way").waitFor();
    },
  },
  {
    name: "refused",
    login: "member",
    async open(page) {
      await page.route("**/media", (route) =>
        route.fulfill({
          status: 413,
          json: {
            code: PHOTO_REFUSAL_CODES.tooLarge,
            message: "A photo can be at most 10 MB.",
          },
        }),
      );
      await completeTask(page);
      await openLeaseMenu(page, "Sync");
      await page.getByText("A photo can be at most 10 MB.").waitFor();
    },
  },
];
