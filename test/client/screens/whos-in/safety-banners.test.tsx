import { millisecondsInHour } from "date-fns/constants";

import { renderApp, renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import { createTestLease } from "../../../fixtures/test-lease";
import { createSignedInPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import {
  expectOpenCheckIns,
  getTodayInstant,
  setLeaseTime,
  today,
} from "./whos-in-actions";

const server = setUpTestServer();
const expectedOutAt = getTodayInstant("11:00");

test("another tab names an overdue hunter and opens their check-in", async () => {
  const { lease, manager, member, stand } = await createTestLease(server, {
    today,
  });
  await addCheckIn(member, stand, { expectedOutAt });
  const app = await renderLease(manager, lease.id);
  await app.openTab("Tasks");
  await setLeaseTime(server, app, "11:30");

  await app.pressButton(/^Dale Hutto is overdue/);

  expect(
    await app.findByRole("button", { name: "Check out for them" }),
  ).toBeOnTheScreen();
});

test("another tab counts several overdue hunters", async () => {
  const { lease, manager, member, guest, stand } = await createTestLease(
    server,
    { today },
  );
  await addCheckIn(member, stand, { expectedOutAt });
  await addCheckIn(guest, stand, { expectedOutAt });
  const app = await renderLease(manager, lease.id);
  await app.openTab("Tasks");

  await setLeaseTime(server, app, "11:30");

  expect(await app.findByText("2 hunters are overdue")).toBeOnTheScreen();
});

test("a hunter is told when someone else checks in at their stand", async () => {
  const { lease, manager, member, stand } = await createTestLease(server, {
    today,
  });
  await addCheckIn(member, stand);
  const app = await renderLease(member, lease.id);

  await addCheckIn(manager, stand);

  expect(
    await app.findByText("Ray Buckner is in Creek Bottom too"),
  ).toBeOnTheScreen();
});

test("a phone whose clock falls behind with no signal warns of it", async () => {
  const { lease, member } = await createTestLease(server, { today });
  const phone = await createSignedInPhone(member, lease.id);
  phone.network.setOffline(true);
  phone.clock.advanceBy(-millisecondsInHour);
  await phone.restartApp();

  const app = await renderApp(phone);

  expect(await app.findByText("This phone's clock is slow")).toBeOnTheScreen();
});

test("a hunter whom another phone checked out is told, and checks in again", async () => {
  const testLease = await createTestLease(server, { today });
  const { lease, member, stand } = testLease;
  const { id } = await addCheckIn(member, stand);
  const app = await renderLease(member, lease.id);
  await sendAcceptedMutation(member, lease.id, "checkIn.close", { id });
  await app.findByText("Camp no longer sees you");

  await app.pressButton("Check in");
  await app.pressButton(/^Creek Bottom,/);

  await expectOpenCheckIns(testLease, [{ standId: stand.id }]);
  expect(app.queryByText("Camp no longer sees you")).toBeNull();
});

test("a hunter with no phone number is offered the profile form", async () => {
  const { lease, member } = await createTestLease(server, { today });
  const app = await renderLease(member, lease.id);

  await app.pressButton(/^Add your phone number/);

  expect(
    await app.findByRole("heading", { name: "Edit profile" }),
  ).toBeOnTheScreen();
});
