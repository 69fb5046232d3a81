import { screen, waitFor } from "@testing-library/react-native";

import { renderLease } from "../fixtures/render-app";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { waitUntil } from "../fixtures/wait-until";

// Sunset is at 6:47 PM Central time, and the lease's offset is 60 minutes.
const BEFORE_DARK_TIME = "2027-11-03T19:46:00-05:00";
const AFTER_DARK_TIME = "2027-11-03T19:49:00-05:00";
const EXPECTED_REMINDER = {
  title: "Time to check out",
  body: expect.stringContaining("Creek Bottom"),
};

const server = setUpTestServer();

async function checkInWithoutSignal() {
  const { lease, member } = await createTestLease(server, {
    today: "2027-11-03",
  });
  const app = await renderLease(member, lease.id);
  app.phone.network.setOffline(true);
  await app.pressButton("Check in");
  await app.pressButton(/^Creek Bottom/);
  await waitUntil(() => app.phone.notifications.listScheduled().length > 0);
  return app.phone;
}

test("a reminder appears at sunset plus the offset, with the app closed", async () => {
  const phone = await checkInWithoutSignal();
  screen.unmount();
  phone.stopApp();

  server.setNow(BEFORE_DARK_TIME);
  expect(phone.notifications.listDisplayed()).toEqual([]);

  server.setNow(AFTER_DARK_TIME);
  expect(phone.notifications.listDisplayed()).toMatchObject([
    EXPECTED_REMINDER,
  ]);
});

test("a reminder that a clock change skipped appears when the app returns to the foreground", async () => {
  const { notifications, lifecycle } = await checkInWithoutSignal();
  lifecycle.setForeground(false);
  for (const id of await notifications.listNotificationIds())
    await notifications.removeNotification(id);

  server.setNow(AFTER_DARK_TIME);
  lifecycle.setForeground(true);

  await waitFor(() =>
    expect(notifications.listDisplayed()).toMatchObject([EXPECTED_REMINDER]),
  );
});
