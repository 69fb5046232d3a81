import { randomUUID } from "node:crypto";

import { act } from "@testing-library/react-native";

import type { LocationPermission } from "@/adapters/location";

import {
  renderApp,
  renderLease,
  type RenderedApp,
} from "../../../fixtures/render-app";
import { getSnapshot, sendAcceptedMutation } from "../../../fixtures/test-api";
import { createTestLease, type TestLease } from "../../../fixtures/test-lease";
import {
  createSignedInPhone,
  waitUntilQueueIsEmpty,
} from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { waitUntil } from "../../../fixtures/wait-until";
import { openStandDetail, openStandForm } from "./stand-actions";
import { STAND_TYPE_CASES } from "./stand-type-cases";

const POSITION = { lat: 30.7491, lng: -99.2304 };

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

async function renderNewStandForm(
  typeLabel = "Tower",
  permission: LocationPermission = "granted",
) {
  const phone = await createSignedInPhone(
    testLease.manager,
    testLease.lease.id,
  );
  phone.location.permission = permission;
  const app = await renderApp(phone);
  await openStandForm(app);
  await app.pressControl("radio", typeLabel);
  await app.enterText("Name", "Windmill");
  return app;
}

function emitFix(app: RenderedApp, accuracyMeters: number) {
  return act(async () =>
    app.phone.location.setFix({ ...POSITION, accuracyMeters }),
  );
}

async function getSavedStand(app: RenderedApp) {
  await app.findByText(/^Stand (added|saved)$/);
  await waitUntilQueueIsEmpty(app.phone);
  const { records } = await getSnapshot(testLease.member, testLease.lease.id);
  return records.stands.find(({ name }) => name === "Windmill");
}

test.each(STAND_TYPE_CASES)(
  "a $label and its attributes reach a second phone",
  async ({ label, type, reservable, attributes, enterAttributes }) => {
    const { lease, member } = testLease;
    const secondPhone = await createSignedInPhone(member, lease.id);
    const app = await renderNewStandForm(label);

    await app.enterText("Coordinates", "N30°44.946' W099°13.824'");
    await enterAttributes(app);
    await app.pressButton("Save stand");

    const stand = await waitUntil(() =>
      secondPhone
        .getView(lease.id)
        ?.records.stands.find(({ name }) => name === "Windmill"),
    );
    expect(stand).toEqual(
      expect.objectContaining({ ...POSITION, type, reservable, attributes }),
    );
  },
);

test("saves a precise fix and shows its accuracy", async () => {
  const app = await renderNewStandForm();

  await emitFix(app, 4.6);
  await app.findByText("Accurate to 5 yd");
  await app.pressButton("Save stand");

  expect(await getSavedStand(app)).toMatchObject(POSITION);
});

test("refuses to save an approximate fix", async () => {
  const app = await renderNewStandForm();

  await emitFix(app, 90);
  await app.findByText(/Only accurate to 98 yd/);
  await app.pressButton("Save stand");

  expect(
    await app.findByText("Use your location or paste coordinates."),
  ).toBeOnTheScreen();
});

test("a late fix does not replace pasted coordinates", async () => {
  const app = await renderNewStandForm();

  await app.enterText("Coordinates", "30.75000, -99.24000");
  await emitFix(app, 4);

  expect(app.getByLabelText("Coordinates")).toHaveDisplayValue(
    "30.75000, -99.24000",
  );
});

test("closes without a question when only the location was filled in", async () => {
  const app = await renderLease(testLease.manager, testLease.lease.id);
  await openStandForm(app);
  await emitFix(app, 4);
  await app.findByText("Pinned at your location");

  await app.pressButton("Back");

  expect(app.queryByLabelText("Coordinates")).toBeNull();
});

test("names the alternatives when location is denied", async () => {
  const app = await renderNewStandForm("Tower", "denied");

  expect(
    await app.findByText(
      /paste coordinates, or go back and long-press the map/,
    ),
  ).toBeOnTheScreen();
});

test("asks before saving a point more than 50 miles from the property", async () => {
  const app = await renderNewStandForm();

  await app.enterText("Coordinates", "31.4900, -99.2306");
  await app.pressButton("Save stand");
  await app.findByText("That's 51 mi from the rest of the property");
  await app.pressButton("Save anyway");

  expect(await getSavedStand(app)).toMatchObject({ lat: 31.49 });
});

test("an invalid attribute of a previously chosen type does not block the save", async () => {
  const app = await renderNewStandForm("Tower");
  await emitFix(app, 4);
  await app.enterText("Height", "99");
  await app.pressButton("Save stand");
  await app.findByText("Height must be 1–60 ft.");

  await app.pressControl("radio", "Gate");
  await app.pressButton("Save stand");

  expect(await getSavedStand(app)).toMatchObject({ type: "gate" });
});

test("asks before an edit cancels a reservation", async () => {
  const { lease, manager, member, stand } = testLease;
  await sendAcceptedMutation(member, lease.id, "reservation.create", {
    id: randomUUID(),
    standId: stand.id,
    date: "2027-11-03",
    slot: "am",
  });
  const app = await renderLease(manager, lease.id);
  await openStandDetail(app, stand.name);
  await app.pressButton(/^Edit/);

  await app.pressControl("switch", "Can be reserved");
  await app.pressButton("Save stand");

  expect(
    await app.findByText("This cancels 1 upcoming reservation."),
  ).toBeOnTheScreen();
});

test("an edit keeps a change that arrived while the form was open", async () => {
  const { lease, manager, stand } = testLease;
  const app = await renderLease(manager, lease.id);
  await openStandDetail(app, stand.name);
  await app.pressButton(/^Edit/);
  await app.enterText("Name", "Windmill");
  await app.enterText("Seats", "2");

  await sendAcceptedMutation(manager, lease.id, "stand.update", {
    id: stand.id,
    notes: "Wasps",
    attributes: { heightFt: 16 },
  });
  await waitUntil(() => app.phone.getView(lease.id)?.records.stands[0]?.notes);
  await app.pressButton("Save stand");

  expect(await getSavedStand(app)).toMatchObject({
    notes: "Wasps",
    attributes: { heightFt: 16, seatCount: 2 },
  });
});
