import { renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import { createTestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";
import { getTodayInstant, today } from "./whos-in-actions";

const server = setUpTestServer();

describe("the sign-in log", () => {
  /** A manager closed the member's check-in on 3 November, which is now older than the cache. */
  async function renderLeaseWithHistory() {
    const { lease, manager, member, stand } = await createTestLease(server, {
      today,
    });
    const { id } = await addCheckIn(member, stand);
    server.setNow(getTodayInstant("11:15"));
    await sendAcceptedMutation(manager, lease.id, "checkIn.close", { id });
    server.setNow("2027-11-25T09:00:00-06:00");
    await addCheckIn(member, stand);
    return renderLease(manager, lease.id);
  }

  test("pages earlier days, with who closed each check-in", async () => {
    const app = await renderLeaseWithHistory();

    await app.pressButton("Sign-in log");
    await app.pressButton("Show earlier days");

    for (const text of [
      "Today",
      "Wed, Nov 3",
      "9:00 AM – 11:15 AM",
      "Checked out by Ray Buckner",
    ])
      expect(await app.findByText(text)).toBeOnTheScreen();
  });

  test("retries a page that failed with no signal", async () => {
    const app = await renderLeaseWithHistory();
    app.phone.network.setOffline(true);
    await app.pressButton("Sign-in log");
    await app.pressButton("Show earlier days");
    await app.findByText("Couldn't load earlier days");

    app.phone.network.setOffline(false);
    await app.pressButton("Try again");

    expect(await app.findByText("Wed, Nov 3")).toBeOnTheScreen();
  });
});
