import * as leaseHooks from "@/hooks/use-lease";

import { renderApp, renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import { addStand, createTestLease } from "../../../fixtures/test-lease";
import { createSignedInPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { waitForAssertion } from "../../../fixtures/wait-for-assertion";
import {
  expectOpenCheckIns,
  getTodayInstant,
  setLeaseTime,
  today,
} from "./whos-in-actions";

const server = setUpTestServer();

describe("the live list", () => {
  test("words each check-in by its stand type, and lists camp apart", async () => {
    const testLease = await createTestLease(server, { today });
    const { lease, manager, member, guest } = testLease;
    await addCheckIn(
      member,
      await addStand(testLease, { name: "North Feeder", type: "feeder" }),
    );
    await addCheckIn(
      guest,
      await addStand(testLease, { name: "East Gate", type: "gate" }),
    );
    await addCheckIn(
      manager,
      await addStand(testLease, { name: "Main Camp", type: "camp" }),
    );

    const app = await renderLease(manager, lease.id);

    for (const text of [
      "In the woods · 2",
      "Working at North Feeder",
      "On the property · East Gate",
      "At camp · 1",
    ])
      expect(await app.findByText(text)).toBeOnTheScreen();
  });

  test("moves a hunter to the top 30 minutes past the due time, with no signal", async () => {
    const { lease, manager, member, stand } = await createTestLease(server, {
      today,
    });
    await addCheckIn(member, stand, {
      expectedOutAt: getTodayInstant("11:00"),
    });
    await addCheckIn(manager, stand);
    const app = await renderLease(manager, lease.id);
    const getFirstRow = () =>
      app.getAllByRole("button", { name: /^(You|Dale Hutto)$/ })[0];
    app.phone.network.setOffline(true);

    await setLeaseTime(server, app, "11:29");
    expect(getFirstRow()).toHaveTextContent(/You.*2h 29m/);

    await setLeaseTime(server, app, "11:30");
    expect(getFirstRow()).toHaveTextContent(/Dale Hutto.*Overdue 30m/);
  });

  test("says how old it is once the signal is lost", async () => {
    const { lease, member } = await createTestLease(server, { today });
    const app = await renderLease(member, lease.id);
    await app.findByText("Live");

    app.phone.network.setOffline(true);
    await app.findByText(/^No signal/);
    await setLeaseTime(server, app, "10:00");

    expect(app.getByText("No signal · as of 9:00 AM")).toBeOnTheScreen();
    expect(app.getByText(/^As of 9:00 AM/)).toBeOnTheScreen();
  });

  test("renders only the new row for an incoming check-in", async () => {
    const { lease, manager, member, guest, stand } = await createTestLease(
      server,
      { today },
    );
    await addCheckIn(manager, stand);
    await addCheckIn(member, stand);
    const app = await renderLease(manager, lease.id);
    await app.findByText("Live");
    // Each render of a row calls this hook once, with its check-in's id.
    const rowHookSpy = jest.spyOn(leaseHooks, "useIsPending");

    const { id } = await addCheckIn(guest, stand);
    await app.findByText("Tess Moreno");

    expect(rowHookSpy.mock.calls).toEqual([[id]]);
  });

  test("sends a manager with no stands to the map", async () => {
    const { lease, manager, stand } = await createTestLease(server, { today });
    await server.runSql("delete from stands where id = $1", [stand.id]);
    const app = await renderLease(manager, lease.id);
    await app.findByText("No stands yet — add your first on the map");

    await app.pressButton("Open the map");

    expect(
      await app.findByRole("tab", { name: /^Map/, selected: true }),
    ).toBeOnTheScreen();
  });

  test("warns that reminders are off, and leads to the setting", async () => {
    const { lease, member } = await createTestLease(server, { today });
    const phone = await createSignedInPhone(member, lease.id);
    phone.notifications.permission = "denied";
    await phone.restartApp();
    const app = await renderApp(phone);
    await app.findByText("Check-out reminders are off");

    await app.pressButton("Turn on");

    expect(
      await app.findByRole("button", { name: "Open Settings" }),
    ).toBeOnTheScreen();
  });
});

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
