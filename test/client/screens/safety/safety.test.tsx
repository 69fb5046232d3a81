import { randomUUID } from "node:crypto";

import { Linking, Platform } from "react-native";

import type { PermissionStatus } from "@/adapters/permission";

import { createNetworkError } from "../../../fixtures/phone/test-network";
import { renderApp, renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { addStand, createTestLease } from "../../../fixtures/test-lease";
import { createSignedInPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();

describe("Emergency", () => {
  test("calls 911 with no signal on an expired plan", async () => {
    const { lease, guest } = await createTestLease(server, { plan: "expired" });
    const app = await renderLease(guest, lease.id);
    app.phone.network.setOffline(true);

    await app.pressButton("Emergency");
    await app.pressButton("Call 911");

    expect(app.phone.sharing.callNumber).toHaveBeenCalledWith("911");
  });

  test("shows what a dispatcher asks for with no signal", async () => {
    const testLease = await createTestLease(server);
    await addStand(testLease, {
      type: "camp",
      attributes: {
        streetAddress: "4180 CR 412",
        firstAidLocation: "Cook shack",
      },
    });
    await addStand(testLease, {
      name: "North Gate",
      type: "gate",
      attributes: { isEmergencyEntrance: true },
    });
    const app = await renderLease(testLease.member, testLease.lease.id);
    app.phone.network.setOffline(true);
    app.phone.location.setFix({ lat: 30.75, lng: -99.23, accuracyMeters: 5 });

    await app.pressButton("Emergency");

    for (const text of [
      "30.75000",
      "-99.23000",
      "GPS, within 5 yd",
      "4180 CR 412",
      "Cook shack",
      /^North Gate/,
    ])
      expect(await app.findByText(text)).toBeOnTheScreen();
  });

  test("falls back to the checked-in stand when location is denied", async () => {
    const { lease, stand, member } = await createTestLease(server);
    await sendAcceptedMutation(member, lease.id, "checkIn.create", {
      id: randomUUID(),
      standId: stand.id,
    });
    const phone = await createSignedInPhone(member, lease.id);
    phone.location.permission = "denied";
    const app = await renderApp(phone);

    await app.pressButton("Emergency");
    await app.pressButton("Text 911");

    expect(phone.sharing.composeTextMessage).toHaveBeenCalledWith(
      ["911"],
      "Dale Hutto needs help. Location: 30.74890, -99.23060 (Checked in at Creek Bottom, not from GPS).",
    );
  });

  test("calls a manager", async () => {
    const { lease, manager, member } = await createTestLease(server);
    await server.runSql(
      "update memberships set phone = '325-555-0142' where user_id = $1",
      [manager.id],
    );
    const app = await renderLease(member, lease.id);

    await app.pressButton("Emergency");
    await app.pressButton("Call Ray Buckner");

    expect(app.phone.sharing.callNumber).toHaveBeenCalledWith("325-555-0142");
  });
});

describe("Sync", () => {
  /** The phone's timers never fire, so only "Send now" retries. */
  async function renderUnsentCheckIn() {
    const { lease, stand, member } = await createTestLease(server);
    const app = await renderLease(member, lease.id, {
      clock: { getNow: server.getNow, startTimer: () => () => {} },
    });
    await app.findByText("Live");
    app.phone.network.interceptRequests(() =>
      Promise.reject(createNetworkError()),
    );
    await app.phone
      .getUserServices()
      .enqueueMutation(lease.id, "checkIn.create", {
        id: randomUUID(),
        standId: stand.id,
      });
    await app.openLeaseMenu("1 change waiting");
    await app.findByText("Creek Bottom · Just now");
    return app;
  }

  async function renderRejectedReservation() {
    const { lease, stand, manager, member } = await createTestLease(server, {
      today: "2027-11-01",
    });
    const reservation = {
      standId: stand.id,
      date: "2027-11-06",
      slot: "pm",
    } as const;
    const app = await renderLease(member, lease.id);
    app.phone.network.setOffline(true);
    await app.phone
      .getUserServices()
      .enqueueMutation(lease.id, "reservation.create", {
        ...reservation,
        id: randomUUID(),
      });
    await sendAcceptedMutation(manager, lease.id, "reservation.create", {
      ...reservation,
      id: randomUUID(),
    });
    app.phone.network.setOffline(false);
    await app.openLeaseMenu("1 refused");
    return app;
  }

  test('"Send now" sends an unsent check-in', async () => {
    const app = await renderUnsentCheckIn();
    app.phone.network.interceptRequests(null);

    await app.pressButton("Send now");

    expect(await app.findByText("Nothing is waiting")).toBeOnTheScreen();
  });

  test('"Send now" reports a failed attempt', async () => {
    const app = await renderUnsentCheckIn();

    await app.pressButton("Send now");

    expect(await app.findByText(/^Couldn't get through/)).toBeOnTheScreen();
  });

  test("shows a rejection's reason with the entered values", async () => {
    const app = await renderRejectedReservation();

    for (const text of [
      "Stand already taken.",
      "Stand: Creek Bottom",
      "Date: Sat, Nov 6",
      "Hunt: Evening",
    ])
      expect(app.getByText(text)).toBeOnTheScreen();
  });

  test("dismisses a rejection", async () => {
    const app = await renderRejectedReservation();

    await app.pressButton("Dismiss: Reservation");

    expect(await app.findByText("Nothing is waiting")).toBeOnTheScreen();
  });
});

describe("Reminders", () => {
  async function renderReminders(permission: PermissionStatus) {
    const { lease, member } = await createTestLease(server);
    const phone = await createSignedInPhone(member, lease.id);
    phone.notifications.permission = permission;
    await phone.restartApp();
    const app = await renderApp(phone);
    await app.openLeaseMenu("Reminders");
    return app;
  }

  test('"Test my reminder" presents a notification 10 seconds later', async () => {
    const app = await renderReminders("granted");

    await app.pressButton("Test my reminder");
    app.phone.clock.advanceBy(10_000);

    expect(app.phone.notifications.listDisplayed()).toMatchObject([
      { title: "Test reminder" },
    ]);
  });

  test("requests a permission that is undetermined", async () => {
    const app = await renderReminders("undetermined");

    await app.pressButton("Allow notifications");

    expect(await app.findByText("Turned on")).toBeOnTheScreen();
  });

  test("detects a permission granted in the system settings", async () => {
    const app = await renderReminders("denied");

    await app.pressButton("Open Settings");
    app.phone.notifications.permission = "granted";
    app.phone.lifecycle.setForeground(true);

    expect(await app.findByText("Turned on")).toBeOnTheScreen();
  });

  if (Platform.OS === "android") {
    test("opens the exact-alarm setting on Android 14", async () => {
      jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
      jest.mocked(Linking.sendIntent).mockResolvedValue();
      const app = await renderReminders("granted");

      await app.pressButton(/^Alarms & reminders/);

      expect(Linking.sendIntent).toHaveBeenCalledWith(
        "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      );
    });
  }
});
