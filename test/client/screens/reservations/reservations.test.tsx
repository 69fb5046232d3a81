import { randomUUID } from "node:crypto";

import * as reservationHooks from "@/screens/reservations/use-reservations";

import { relaunchApp, renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { addStand, createTestLease } from "../../../fixtures/test-lease";
import { addReservation } from "../../../fixtures/test-reservations";
import { setUpTestServer } from "../../../fixtures/test-server";
import { openStandDetail } from "../stands/stand-actions";
import { renderGrid } from "./reservation-actions";

const TODAY = "2027-11-01";
const TOMORROW = "2027-11-02";
const MORNING = "Creek Bottom, Tomorrow, Morning";
const ONE_HOUR_AGO = "2027-11-01T13:00:00.000Z";

const server = setUpTestServer();

function createLease() {
  return createTestLease(server, {
    today: TODAY,
    plan: "ranch",
    settings: { weeklyHuntLimit: 3 },
  });
}

describe("the grid", () => {
  test("reserves an open slot with one tap", async () => {
    const { lease, member } = await createLease();
    const app = await renderGrid(member, lease.id);

    await app.pressButton(`${MORNING}, open`);

    expect(await app.findByLabelText(`${MORNING}, yours`)).toBeOnTheScreen();
    expect(app.getByText("1 of 3 hunts this week")).toBeOnTheScreen();
  });

  test("renders only one stand's row for an incoming reservation", async () => {
    const testLease = await createLease();
    const { lease, manager, member, stand } = testLease;
    await addStand(testLease);
    const app = await renderGrid(member, lease.id);
    // Each render of a row calls this hook once, with its stand's id.
    const rowHookSpy = jest.spyOn(reservationHooks, "useStandReservations");

    await addReservation(manager, stand, TOMORROW, "am");
    await app.findByLabelText(`${MORNING}, taken by Ray Buckner`);

    expect(rowHookSpy.mock.calls).toEqual([[stand.id]]);
  });

  test("shows a breach with no signal", async () => {
    const { lease, manager, member, stand } = await createLease();
    await addReservation(manager, stand, TOMORROW, "am");
    const app = await renderGrid(member, lease.id);
    app.phone.network.setOffline(true);

    await app.pressButton("Creek Bottom, Tomorrow, All day, unavailable");

    expect(await app.findByText("Stand already taken.")).toBeOnTheScreen();
  });

  test("tells a guest why a slot is unavailable", async () => {
    const { lease, guest } = await createLease();
    const app = await renderGrid(guest, lease.id);

    await app.pressButton(`${MORNING}, unavailable`);

    expect(
      await app.findByText("Guests can't reserve stands on this lease."),
    ).toBeOnTheScreen();
  });

  test("shows the stands of the chosen property", async () => {
    const testLease = await createLease();
    const { lease, manager } = testLease;
    const propertyId = randomUUID();
    await sendAcceptedMutation(manager, lease.id, "property.create", {
      id: propertyId,
      name: "West Pasture",
    });
    await addStand(testLease, { name: "Windmill", propertyId });
    const app = await renderGrid(manager, lease.id);

    await app.pressButton(/switch property$/);
    await app.pressControl("radio", "West Pasture");

    expect(await app.findByText("Windmill")).toBeOnTheScreen();
    expect(app.queryByText("Creek Bottom")).toBeNull();
  });

  test("puts a stand first when opened with its Reserve button", async () => {
    const testLease = await createLease();
    await addStand(testLease, { name: "Windmill" });
    const app = await renderLease(testLease.member, testLease.lease.id);
    await openStandDetail(app, "Windmill");

    await app.pressButton("Reserve");

    const [firstSlot] = await app.findAllByLabelText(/, Today, Morning/);
    expect(firstSlot).toHaveAccessibleName(/^Windmill/);
  });
});

describe("cancelling", () => {
  test("a member cancels from My reservations", async () => {
    const { lease, member, stand } = await createLease();
    await addReservation(member, stand, TOMORROW, "am");
    const app = await renderGrid(member, lease.id);

    await app.pressButton("My reservations");
    await app.pressButton("Tomorrow · Morning");
    await app.pressButton("Cancel reservation");
    await app.pressButton("Cancel it");

    expect(await app.findByText("No hunts coming up")).toBeOnTheScreen();
  });

  test("a member gets no button for someone else's reservation", async () => {
    const { lease, manager, member, stand } = await createLease();
    await addReservation(manager, stand, TOMORROW, "am");
    const app = await renderGrid(member, lease.id);

    await app.pressButton(`${MORNING}, taken by Ray Buckner`);

    expect(await app.findByText("Has this stand")).toBeOnTheScreen();
    expect(app.queryByText("Cancel reservation")).toBeNull();
  });

  test("a manager frees a member's slot", async () => {
    const { lease, manager, member, stand } = await createLease();
    await addReservation(member, stand, TOMORROW, "am");
    const app = await renderGrid(manager, lease.id);

    await app.pressButton(`${MORNING}, taken by Dale Hutto`);
    await app.pressButton("Cancel reservation");
    await app.pressButton("Cancel it");

    expect(await app.findByLabelText(`${MORNING}, open`)).toBeOnTheScreen();
  });

  test("the holder sees a manager's cancellation until they dismiss it", async () => {
    const { lease, manager, member, stand } = await createLease();
    const id = await addReservation(member, stand, TOMORROW, "am");
    await sendAcceptedMutation(manager, lease.id, "reservation.cancel", { id });
    const app = await renderLease(member, lease.id);
    await app.findByText(
      "Creek Bottom · Tomorrow · Morning A manager canceled it.",
    );

    await app.pressButton("Dismiss");
    const relaunchedApp = await relaunchApp(app.phone);

    await relaunchedApp.findByText("Live");
    expect(relaunchedApp.queryByText("Reservation canceled.")).toBeNull();
  });
});

describe("an offline reservation", () => {
  async function reserveOffline() {
    const testLease = await createLease();
    const app = await renderGrid(testLease.member, testLease.lease.id);
    app.phone.network.setOffline(true);
    await app.findByText(/^No signal/);
    await app.pressButton(`${MORNING}, open`);
    await app.findByLabelText(`${MORNING}, pending`);
    return { ...testLease, app };
  }

  test("is pending until the phone reconnects", async () => {
    const { app } = await reserveOffline();

    app.phone.network.setOffline(false);

    expect(await app.findByLabelText(`${MORNING}, yours`)).toBeOnTheScreen();
  });

  test("that is rejected shows one banner on Who's In", async () => {
    const { app, manager, stand } = await reserveOffline();
    await addReservation(manager, stand, TOMORROW, "am");

    app.phone.network.setOffline(false);
    await app.findByLabelText(`${MORNING}, taken by Ray Buckner`);
    await app.openTab("Who's In");

    expect(await app.findAllByText("Stand already taken.")).toHaveLength(1);
  });

  test("that is displaced while the app is closed shows one banner at launch", async () => {
    const { app, manager, stand } = await reserveOffline();
    app.phone.network.setOffline(false);
    await app.findByLabelText(`${MORNING}, yours`);
    app.phone.stopApp();

    await addReservation(manager, stand, TOMORROW, "am", {
      createdOfflineAt: ONE_HOUR_AGO,
    });
    const relaunchedApp = await relaunchApp(app.phone);

    expect(
      await relaunchedApp.findAllByText("Stand already taken."),
    ).toHaveLength(1);
  });
});
