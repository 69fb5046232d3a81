import { randomUUID } from "node:crypto";
import { act } from "@testing-library/react-native";

import { createFakeLocation } from "../../../fixtures/phone/fake-location";
import { renderLease, type RenderedApp } from "../../../fixtures/render-app";
import {
  fetchBody,
  getSnapshot,
  sendAcceptedMutation,
  signUpUser,
  type TestUser,
} from "../../../fixtures/test-api";
import {
  addStand,
  createTestLease,
  type TestLease,
} from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { layOutMap, pressPlainMap, renderMap } from "./map-actions";

const server = setUpTestServer();
const topLeft = { x: 100, y: 100 };
const topRight = { x: 300, y: 100 };
const bottomLeft = { x: 100, y: 400 };
const bottomRight = { x: 300, y: 400 };

async function drawBoundary(
  { manager, lease }: TestLease,
  points: { x: number; y: number }[],
) {
  const app = await renderMap(manager, lease.id);
  await app.pressButton("Draw boundary");
  await layOutMap(app);
  for (const point of points) await pressPlainMap(app, point);
  return app;
}

async function getSyncedRecords(
  app: RenderedApp,
  user: TestUser,
  leaseId: string,
) {
  await waitUntilQueueIsEmpty(app.phone);
  return (await getSnapshot(user, leaseId)).records;
}

test("a new lease with location denied gets its first stand from a long-press", async () => {
  const manager = await signUpUser(server);
  const lease = {
    id: randomUUID(),
    name: "Post Oak",
    state: "TX",
    timeZone: "America/Chicago",
  };
  await fetchBody(manager, "POST", "/leases", lease);
  const location = createFakeLocation();
  location.permission = "denied";
  const app = await renderMap(manager, lease.id, { location });
  await app.findByText("No stands yet — add your first on the map");

  await pressPlainMap(app, bottomLeft, "longPress");
  await app.pressControl("radio", "Tower");
  await app.enterText("Name", "Pipeline");
  await app.pressButton("Save stand");

  expect(await app.findByLabelText("Pipeline, Tower")).toBeOnTheScreen();
});

test("saving two corners explains the minimum and keeps them", async () => {
  const app = await drawBoundary(await createTestLease(server), [
    topLeft,
    topRight,
  ]);

  await app.pressButton("Save boundary");

  expect(
    app.getByText("A boundary needs at least three corners."),
  ).toBeOnTheScreen();
  expect(app.getAllByLabelText(/^Corner/)).toHaveLength(2);
});

test("a boundary that crosses itself is saved after Undo repairs it", async () => {
  const testLease = await createTestLease(server);
  const app = await drawBoundary(testLease, [
    topLeft,
    topRight,
    bottomLeft,
    bottomRight,
  ]);
  await app.pressButton("Save boundary");
  await app.findByText("The boundary crosses itself. Move or undo a corner.");

  await app.pressButton("Undo");
  await app.findByText(/^\d+ acres$/);
  await app.pressButton("Save boundary");
  await app.findByText("Boundary saved");

  const { properties } = await getSyncedRecords(
    app,
    testLease.member,
    testLease.lease.id,
  );
  expect(properties[0]?.boundary).toHaveLength(3);
});

test("a drawing stays on its property when another property gets its first stand", async () => {
  const testLease = await createTestLease(server, { plan: "ranch" });
  const { lease, manager, property } = testLease;
  const app = await drawBoundary(testLease, [topLeft, topRight, bottomLeft]);
  const otherProperty = { id: randomUUID(), name: "Apple Tract" };
  await sendAcceptedMutation(
    manager,
    lease.id,
    "property.create",
    otherProperty,
  );
  await addStand({ ...testLease, property: otherProperty });
  await act(() => app.phone.getUserServices().syncNow());

  await app.pressButton("Save boundary");

  const { properties } = await getSyncedRecords(app, manager, lease.id);
  expect(
    properties.filter(({ boundary }) => boundary.length > 0),
  ).toMatchObject([{ id: property.id }]);
});

test("leaving an unsaved drawing asks first", async () => {
  const app = await drawBoundary(await createTestLease(server), [topLeft]);

  await app.pressButton("Back");

  expect(await app.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a manager removes the boundary after confirming", async () => {
  const testLease = await createTestLease(server);
  const { lease, manager, property } = testLease;
  const boundary = [
    { lat: 30.74, lng: -99.24 },
    { lat: 30.76, lng: -99.24 },
    { lat: 30.75, lng: -99.22 },
  ];
  await sendAcceptedMutation(manager, lease.id, "property.update", {
    id: property.id,
    boundary,
  });
  const app = await drawBoundary(testLease, []);

  await app.pressButton("Remove boundary");
  await app.pressButton("Remove");
  await app.findByText("Boundary removed");

  const { properties } = await getSyncedRecords(app, manager, lease.id);
  expect(properties).toMatchObject([{ boundary: [] }]);
});

test("a tap above a stand's pin moves the stand north", async () => {
  const { lease, manager, stand } = await createTestLease(server);
  const app = await renderMap(manager, lease.id);
  await app.pressButton("Creek Bottom, Ladder stand");
  await app.pressButton(/^Open Creek Bottom/);
  await app.pressButton(/Move/);
  await layOutMap(app);

  await pressPlainMap(app, { x: 200, y: 100 });
  await app.pressButton("Save position");
  await app.findByText("Moved Creek Bottom");

  const { stands } = await getSyncedRecords(app, manager, lease.id);
  expect(stands[0]?.lat).toBeGreaterThan(stand.lat);
  expect(stands[0]?.lng).toBeCloseTo(stand.lng, 6);
});

test("a manager on the Ranch plan adds a property", async () => {
  const { lease, manager } = await createTestLease(server, { plan: "ranch" });
  const app = await renderLease(manager, lease.id);
  await app.openLeaseMenu("Properties");

  await app.pressButton("Add property");
  await app.enterText("Property name", "River Tract");
  await app.pressButton("Save");

  expect(
    await app.findByRole("heading", { name: "River Tract" }),
  ).toBeOnTheScreen();
});

test("a trial explains the one-property limit in place of Add property", async () => {
  const { lease, manager } = await createTestLease(server);
  const app = await renderLease(manager, lease.id);
  await app.openTab("Lease");

  await app.pressButton(/Properties/);

  expect(
    await app.findByText(/This plan covers one property/),
  ).toBeOnTheScreen();
  expect(app.queryByLabelText("Add property")).toBeNull();
});
