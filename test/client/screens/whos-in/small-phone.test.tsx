import { Dimensions } from "react-native";

import { renderLease } from "../../../fixtures/render-app";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import { createTestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";
import { getTodayInstant, setLeaseTime, today } from "./whos-in-actions";

const server = setUpTestServer();

beforeAll(() => {
  Dimensions.set({
    window: { width: 320, height: 568, scale: 2, fontScale: 1 },
  });
});

/** Renders the manager's Who's In while the hunters with `roles` are overdue. */
async function renderWithOverdueHunters(...roles) {
  const testLease = await createTestLease(server, { today });
  for (const role of roles)
    await addCheckIn(testLease[role], testLease.stand, {
      expectedOutAt: getTodayInstant("11:00"),
    });
  const app = await renderLease(testLease.manager, testLease.lease.id);
  await app.findByText("Live");
  await setLeaseTime(server, app, "11:30");
  return app;
}

describe("Who's In on a small phone", () => {
  test("names an overdue hunter in a banner", async () => {
    const app = await renderWithOverdueHunters("member");

    expect(app.getByText("Dale Hutto is overdue")).toBeOnTheScreen();
  });

  test("opens a hunter from the banner that counts several", async () => {
    const app = await renderWithOverdueHunters("member", "guest");

    await app.pressButton(/2 hunters are overdue/);

    expect(await app.findByText(/^Call or text first/)).toBeOnTheScreen();
  });

  test("tells an overdue user once", async () => {
    const app = await renderWithOverdueHunters("manager");

    expect(app.getAllByText("You're overdue")).toHaveLength(1);
  });
});
