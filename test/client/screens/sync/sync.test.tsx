import { randomUUID } from "node:crypto";

import { createNetworkError } from "../../../fixtures/phone/test-network";
import { renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { createTestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();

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
