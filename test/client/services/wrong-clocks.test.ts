import { randomUUID } from "node:crypto";

import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import type { Stand } from "@shared/records/stand";

import { sendAcceptedMutation } from "../../fixtures/test-api";
import { addCheckIn } from "../../fixtures/test-check-ins";
import {
  waitUntilQueueIsEmpty,
  type TestPhone,
} from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import {
  createLeaseWithPhone,
  getOwnCheckIn,
  queueCheckIn,
} from "./phone-actions";

const server = setUpTestServer();

test.each([-9000, -3, 3, 9000])(
  "a check-in queued on a clock that is %d hours off gets its true time",
  async (hourCount) => {
    const { phone, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);
    phone.clock.advanceBy(hourCount * millisecondsInHour);
    server.setNow("2027-11-03T20:00:00.000Z");
    await queueCheckIn(phone, stand);

    server.setNow("2027-11-03T22:00:00.000Z");
    phone.network.setOffline(false);
    await waitUntilQueueIsEmpty(phone);

    expect(getOwnCheckIn(phone)?.checkIn.inAt).toBe("2027-11-03T20:00:00.000Z");
  },
);

test("the later of two check-ins stays open when the clock moves back between them", async () => {
  const { phone, stand } = await createLeaseWithPhone(server);
  phone.network.setOffline(true);
  await queueCheckIn(phone, stand);
  phone.clock.advanceBy(-3 * millisecondsInHour);
  const id = await queueCheckIn(phone, stand);

  phone.network.setOffline(false);
  await waitUntilQueueIsEmpty(phone);

  expect(getOwnCheckIn(phone)?.checkIn.id).toBe(id);
});

test("on a slow clock, a pending check-in replaces the one from the user's other phone", async () => {
  const { phone, member, stand } = await createLeaseWithPhone(server);
  await addCheckIn(member, stand);
  await phone.getUserServices().syncNow();
  phone.network.setOffline(true);
  phone.clock.advanceBy(-3 * millisecondsInHour);

  const id = await queueCheckIn(phone, stand);

  expect(getOwnCheckIn(phone)).toMatchObject({
    checkIn: { id },
    isPending: true,
  });
});

describe("a check-in queued on a slow clock that is corrected before sending", () => {
  async function sendCheckInAfterCorrection(phone: TestPhone, stand: Stand) {
    phone.network.setOffline(true);
    phone.clock.advanceBy(-2 * millisecondsInDay);
    await phone.restartApp();
    const id = await queueCheckIn(phone, stand);
    phone.clock.advanceBy(2 * millisecondsInDay);
    phone.network.setOffline(false);
    await waitUntilQueueIsEmpty(phone);
    return id;
  }

  test("is dated no earlier than the phone's last response from the server", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    server.setNow("2027-11-03T19:00:00.000Z");
    await phone.getUserServices().syncNow();
    server.setNow("2027-11-03T20:00:00.000Z");

    await sendCheckInAfterCorrection(phone, stand);

    expect(getOwnCheckIn(phone)?.checkIn.inAt).toBe("2027-11-03T19:00:00.000Z");
  });

  test("replaces another phone's check-in that this phone had received", async () => {
    const { phone, member, stand } = await createLeaseWithPhone(server);
    server.setNow("2027-11-03T19:00:00.750Z");
    await addCheckIn(member, stand);
    await phone.getUserServices().syncNow();
    server.setNow("2027-11-03T20:00:00.000Z");

    const id = await sendCheckInAfterCorrection(phone, stand);

    expect(getOwnCheckIn(phone)?.checkIn.id).toBe(id);
  });
});

test("a clock that is a year ahead drops no current reservation from the cache", async () => {
  const { phone, lease, stand, manager } = await createLeaseWithPhone(server);
  const reservation = {
    id: randomUUID(),
    standId: stand.id,
    date: "2027-11-04",
    slot: "am",
  };
  await sendAcceptedMutation(
    manager,
    lease.id,
    "reservation.create",
    reservation,
  );
  phone.clock.advanceBy(365 * millisecondsInDay);
  await phone.getUserServices().syncNow();

  await phone.restartApp();

  expect(phone.getView(lease.id)?.records.reservations).toMatchObject([
    reservation,
  ]);
});
