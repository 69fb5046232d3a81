import { randomUUID } from "node:crypto";

import { renderLease } from "../../../fixtures/render-app";
import {
  sendAcceptedMutation,
  type TestUser,
} from "../../../fixtures/test-api";
import {
  addStand,
  createTestLease,
  type TestLease,
} from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";
import { openStandDetail } from "./stand-actions";
import { STAND_TYPE_CASES } from "./stand-type-cases";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

async function renderStandDetail(user: TestUser, stand = testLease.stand) {
  const app = await renderLease(user, stand.leaseId);
  await openStandDetail(app, stand.name);
  return app;
}

test.each(STAND_TYPE_CASES)(
  "a member reads the attributes of a $label",
  async ({ type, attributes, expectedTexts }) => {
    const stand = await addStand(testLease, { type, attributes });

    const app = await renderStandDetail(testLease.member, stand);

    for (const text of expectedTexts)
      expect(app.getByText(text)).toBeOnTheScreen();
  },
);

test("a member gets no manager actions", async () => {
  const app = await renderStandDetail(testLease.member);

  expect(
    app.queryAllByRole("button", {
      name: /^(Edit|Move|Archive|Mark checked today)/,
    }),
  ).toEqual([]);
});

test("a check-in without signal shows as pending", async () => {
  const app = await renderStandDetail(testLease.member);
  app.phone.network.setOffline(true);

  await app.pressButton("Check in here");

  expect(await app.findByText(/Camp can't see you yet/)).toBeOnTheScreen();
});

test("a manager's strap check clears the warning", async () => {
  const stand = await addStand(testLease, {
    attributes: { inspectedOn: "2026-09-01" },
  });
  const app = await renderStandDetail(testLease.manager, stand);

  await app.pressButton("Mark checked today");
  await app.findByText("Nov 1, 2027");

  expect(app.queryByText(/Straps last checked/)).toBeNull();
});

test("finds the last hunt on the server when it is older than the cache", async () => {
  const { lease, member, manager, stand } = testLease;
  const id = randomUUID();
  await sendAcceptedMutation(member, lease.id, "checkIn.create", {
    id,
    standId: stand.id,
  });
  await sendAcceptedMutation(member, lease.id, "checkIn.close", { id });
  server.setNow("2027-11-21T15:00:00.000Z");

  const app = await renderStandDetail(manager);

  expect(await app.findByText("20 days ago")).toBeOnTheScreen();
});

test("archiving asks first and counts the reservations that it cancels", async () => {
  const { lease, member, manager, stand } = testLease;
  await sendAcceptedMutation(member, lease.id, "reservation.create", {
    id: randomUUID(),
    standId: stand.id,
    date: "2027-11-03",
    slot: "am",
  });
  const app = await renderStandDetail(manager);

  await app.pressButton(/^Archive/);

  expect(
    await app.findByText(/This cancels 1 upcoming reservation\./),
  ).toBeOnTheScreen();
});

test("a manager restores a stand after archiving it", async () => {
  const app = await renderStandDetail(testLease.manager);
  await app.pressButton(/^Archive/);
  await app.pressButton("Archive stand");

  await app.pressButton("Restore");
  await app.findByText("Creek Bottom restored");

  expect(app.queryByText("Archived")).toBeNull();
});
