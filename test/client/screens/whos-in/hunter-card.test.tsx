import { renderLease } from "../../../fixtures/render-app";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import { addStand, createTestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";
import { waitForAssertion } from "../../../fixtures/wait-for-assertion";
import { expectOpenCheckIns, today } from "./whos-in-actions";

const server = setUpTestServer();

describe("the hunter card", () => {
  async function openHunterCard(role: "manager" | "guest") {
    const testLease = await createTestLease(server, { today });
    await addCheckIn(testLease.member, testLease.stand, { note: "with Eli" });
    const app = await renderLease(testLease[role], testLease.lease.id);
    app.phone.network.setOffline(true);
    await app.pressButton("Dale Hutto");
    return { app, testLease };
  }

  test("shows the coordinates, times and note with no signal", async () => {
    const { app } = await openHunterCard("guest");

    for (const text of [
      "30.74890, -99.23060",
      "9:00 AM",
      "7:47 PM",
      "“with Eli”",
    ])
      expect(await app.findByText(text)).toBeOnTheScreen();
  });

  test("offers a check-out only to a manager", async () => {
    const { app } = await openHunterCard("guest");
    await app.findByText("Time in");

    expect(app.queryByText("Check out for them")).toBeNull();
  });

  test("follows the hunter to another stand", async () => {
    const { app, testLease } = await openHunterCard("guest");

    await addCheckIn(
      testLease.member,
      await addStand(testLease, { lat: 30.76, lng: -99.22 }),
    );
    app.phone.network.setOffline(false);

    expect(await app.findByText("30.76000, -99.22000")).toBeOnTheScreen();
  });

  test("schedules a reminder to check on the hunter", async () => {
    const { app } = await openHunterCard("guest");

    await app.pressControl("switch", "Remind me to check on Dale");

    await waitForAssertion(async () =>
      expect(app.phone.notifications.listScheduled()).toMatchObject([
        { title: "Check on Dale Hutto" },
      ]),
    );
  });

  test("lets a manager check the hunter out, which is pending until it is sent", async () => {
    const { app, testLease } = await openHunterCard("manager");

    await app.pressButton("Check out for them");
    await app.pressButton("Check Dale out");
    await app.findByText("Checked out by Ray Buckner");
    await app.pressButton("Back");
    expect(
      await app.findByText("Camp still sees Dale Hutto as in."),
    ).toBeOnTheScreen();

    app.phone.network.setOffline(false);
    await expectOpenCheckIns(testLease, []);
  });
});
