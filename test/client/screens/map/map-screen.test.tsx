import { randomUUID } from "node:crypto";

import { act } from "@testing-library/react-native";

import * as projection from "@/screens/map/projection";

import { getSnapshot, sendAcceptedMutation } from "../../../fixtures/test-api";
import { addStand, createTestLease } from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { waitUntil } from "../../../fixtures/wait-until";
import { layOutMap, renderMap } from "./map-actions";

const server = setUpTestServer();
const today = "2027-11-13";

test("one tap on a pin's card checks in with no signal, and camp sees it later", async () => {
  const { lease, member, manager, stand } = await createTestLease(server, {
    today,
  });
  const app = await renderMap(member, lease.id);
  await act(async () => app.phone.network.setOffline(true));

  await app.pressButton("Creek Bottom, Ladder stand");
  await app.pressButton("Check in here");
  await app.findByText("Camp can't see you yet.");
  await act(async () => app.phone.network.setOffline(false));
  await waitUntilQueueIsEmpty(app.phone);

  const { records } = await getSnapshot(manager, lease.id);
  expect(records.checkIns).toMatchObject([
    { userId: member.id, standId: stand.id, outAt: null },
  ]);
});

test("a double tap on a pin's card does not check out", async () => {
  const { lease, member } = await createTestLease(server, { today });
  const app = await renderMap(member, lease.id);
  await app.pressButton("Creek Bottom, Ladder stand");
  // Stopped timers keep the second tap within the double-tap interval on a slow machine.
  jest.spyOn(app.phone.clock, "startTimer").mockReturnValue(() => {});

  await app.pressButton("Check in here");
  await waitUntilQueueIsEmpty(app.phone);
  await app.pressButton("Check out");
  await waitUntilQueueIsEmpty(app.phone);

  const { records } = await getSnapshot(member, lease.id);
  expect(records.checkIns).toMatchObject([{ outAt: null }]);
});

test("a GPS fix renders the user's marker and no pin", async () => {
  const { lease, member, stand } = await createTestLease(server, { today });
  const app = await renderMap(member, lease.id);
  await waitUntil(app.phone.getUserServices().isLiveStore.getState);
  // Each render of a marker calls this function with its coordinate.
  const projectSpy = jest.spyOn(projection, "projectToWorld");
  const fix = { lat: stand.lat + 0.001, lng: stand.lng, accuracyMeters: 5 };

  await act(async () => app.phone.location.setFix(fix));

  const latitudes = projectSpy.mock.calls.map(([{ lat }]) => lat);
  expect(latitudes).toContain(fix.lat);
  expect(latitudes).not.toContain(stand.lat);
});

test("another hunter's check-in puts their initials on the pin", async () => {
  const { lease, member, manager, stand } = await createTestLease(server, {
    today,
  });
  const app = await renderMap(manager, lease.id);

  await sendAcceptedMutation(member, lease.id, "checkIn.create", {
    id: randomUUID(),
    standId: stand.id,
  });

  const pin = await app.findByRole("button", {
    name: "Creek Bottom, Ladder stand, Dale Hutto is in",
  });
  expect(pin).toHaveTextContent(/DH/);
});

test("an overdue pin's card offers a way to reach the hunter", async () => {
  const { lease, member, manager, stand } = await createTestLease(server, {
    today,
  });
  await sendAcceptedMutation(member, lease.id, "checkIn.create", {
    id: randomUUID(),
    standId: stand.id,
    expectedOutAt: "2027-11-13T17:00:00.000Z",
  });
  server.setNow("2027-11-13T17:31:00.000Z");
  const app = await renderMap(manager, lease.id);

  await app.pressButton(
    "Creek Bottom, Ladder stand, Dale Hutto is in, overdue",
  );

  expect(await app.findByText("Reach Dale")).toBeOnTheScreen();
});

test("a reserved pin's card names today's holder", async () => {
  const { lease, member, manager, stand } = await createTestLease(server, {
    today,
  });
  await sendAcceptedMutation(member, lease.id, "reservation.create", {
    id: randomUUID(),
    standId: stand.id,
    date: today,
    slot: "pm",
  });
  const app = await renderMap(manager, lease.id);

  await app.pressButton("Creek Bottom, Ladder stand, reserved today");

  expect(await app.findByText("Evening: Dale")).toBeOnTheScreen();
});

test("a stand under another's pin is reached through that pin", async () => {
  const testLease = await createTestLease(server);
  const { lat, lng } = testLease.stand;
  await addStand(testLease, { name: "Crossing", type: "camera", lat, lng });
  const app = await renderMap(testLease.member, testLease.lease.id);

  await app.pressButton("Creek Bottom, Ladder stand, and 1 more nearby");
  await app.pressButton(/Crossing/);

  expect(
    await app.findByRole("button", { name: /^Open Crossing/ }),
  ).toBeOnTheScreen();
});

test("the type filter leaves only the chosen type's pins", async () => {
  const testLease = await createTestLease(server);
  await addStand(testLease, { name: "North Feeder", type: "feeder" });
  const app = await renderMap(testLease.member, testLease.lease.id);

  await app.pressButton("Map options");
  await app.pressControl("checkbox", "Feeder");
  await app.pressButton("Done");

  expect(app.getByLabelText("North Feeder, Feeder")).toBeOnTheScreen();
  expect(app.queryByLabelText("Creek Bottom, Ladder stand")).toBeNull();
});

test("a manager finds an archived stand in the list", async () => {
  const { lease, manager, stand } = await createTestLease(server);
  await sendAcceptedMutation(manager, lease.id, "stand.update", {
    id: stand.id,
    isArchived: true,
  });
  const app = await renderMap(manager, lease.id);

  await app.pressButton("List stands");

  expect(
    await app.findByRole("button", { name: /Creek Bottom/ }),
  ).toHaveTextContent(/Archived/);
});

test("a member gets no editing controls", async () => {
  const { lease, member } = await createTestLease(server);

  const app = await renderMap(member, lease.id);

  expect(app.queryByLabelText(/Add stand|Draw boundary/)).toBeNull();
});

test("switching property replaces the pins", async () => {
  const testLease = await createTestLease(server, { plan: "ranch" });
  const property = { id: randomUUID(), name: "River Tract" };
  await sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "property.create",
    property,
  );
  await addStand({ ...testLease, property }, { name: "Sandbar" });
  const app = await renderMap(testLease.member, testLease.lease.id);

  await app.pressButton("Cedar Creek, switch property");
  await app.pressControl("radio", "River Tract");
  await app.findByLabelText("River Tract, switch property");
  await layOutMap(app);

  expect(app.getByLabelText("Sandbar, Ladder stand")).toBeOnTheScreen();
  expect(app.queryByLabelText("Creek Bottom, Ladder stand")).toBeNull();
});

test("a manager's map pans to a stand added outside the view", async () => {
  const testLease = await createTestLease(server, { today });
  const app = await renderMap(testLease.manager, testLease.lease.id);

  await addStand(testLease, { name: "Far Ridge", lat: 30.9, lng: -99.1 });

  expect(
    await app.findByRole("button", { name: "Far Ridge, Ladder stand" }),
  ).toBeOnTheScreen();
});
