import * as leaseHooks from "@/hooks/use-lease";

import { renderApp, renderLease } from "../../../fixtures/render-app";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import { addStand, createTestLease } from "../../../fixtures/test-lease";
import { createSignedInPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { getTodayInstant, setLeaseTime, today } from "./whos-in-actions";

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
