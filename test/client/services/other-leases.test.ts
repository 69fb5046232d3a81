import { millisecondsInHour } from "date-fns/constants";

import { createNetworkError } from "../../fixtures/phone/test-network";
import { fetchCheckIns } from "../../fixtures/test-check-ins";
import { addMember, createTestLease } from "../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { sendAcceptedMutation } from "../../fixtures/test-api";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";
import {
  createLeaseWithPhone,
  getOwnCheckIn,
  queueCheckIn,
  queueMutation,
} from "./phone-actions";

const server = setUpTestServer();

/** Returns a phone whose user is checked in on `other`, which is not the open lease. */
async function createPhoneWithOtherCheckIn() {
  const context = await createLeaseWithPhone(server);
  const { phone, member } = context;
  const other = await createTestLease(server);
  await addMember(other, { user: member });
  await phone.getUserServices().refreshLeases();
  const otherCheckInId = await queueCheckIn(phone, other.stand);
  await waitUntilQueueIsEmpty(phone);
  await phone.getUserServices().syncNow();
  return { ...context, other, otherCheckInId };
}

test("a check-in on another lease is the user's own check-in", async () => {
  const { phone, otherCheckInId } = await createPhoneWithOtherCheckIn();

  expect(getOwnCheckIn(phone)).toMatchObject({
    checkIn: { id: otherCheckInId },
    isPending: false,
  });
});

test("a check-out on another lease is sent and confirmed", async () => {
  const { phone, member, other, otherCheckInId } =
    await createPhoneWithOtherCheckIn();

  await queueMutation(phone, other.lease.id, "checkIn.close", {
    id: otherCheckInId,
  });
  await waitUntilQueueIsEmpty(phone);

  expect(await fetchCheckIns(other.manager, other.lease.id)).toMatchObject([
    { closedBy: member.id },
  ]);
});

test("a new check-in closes the cached one on another lease", async () => {
  const { phone, stand, other } = await createPhoneWithOtherCheckIn();

  await queueCheckIn(phone, stand);

  await waitForAssertion(() =>
    expect(phone.getView(other.lease.id)?.records.checkIns).toMatchObject([
      { outAt: expect.any(String) },
    ]),
  );
});

test("foregrounding brings a manager's check-out on another lease", async () => {
  const { phone, other, otherCheckInId } = await createPhoneWithOtherCheckIn();
  await sendAcceptedMutation(other.manager, other.lease.id, "checkIn.close", {
    id: otherCheckInId,
  });

  phone.lifecycle.setForeground(true);

  await waitForAssertion(() => expect(getOwnCheckIn(phone)).toBeNull());
});

test.each([-3, 0, 3])(
  "a pending check-in replaces the one on another lease after the clock moves %d hours",
  async (hourCount) => {
    const { phone, stand } = await createPhoneWithOtherCheckIn();
    phone.network.setOffline(true);
    phone.clock.advanceBy(hourCount * millisecondsInHour);

    const id = await queueCheckIn(phone, stand);

    expect(getOwnCheckIn(phone)).toMatchObject({
      checkIn: { id },
      isPending: true,
    });
  },
);

test("a pending check-out does not bring back the check-in on another lease", async () => {
  const { phone, lease, stand } = await createPhoneWithOtherCheckIn();
  phone.network.setOffline(true);
  const id = await queueCheckIn(phone, stand);

  await queueMutation(phone, lease.id, "checkIn.close", { id });

  expect(getOwnCheckIn(phone)).toBeNull();
});

test("a confirmed check-in stays the user's own while an earlier one on another lease awaits its catch-up", async () => {
  const { phone, stand, other } = await createPhoneWithOtherCheckIn();
  phone.network.setOffline(true);
  await queueCheckIn(phone, other.stand);
  server.setNow("2027-11-03T21:00:00Z");
  const id = await queueCheckIn(phone, stand);
  phone.network.interceptRequests((request, sendRequest) =>
    request.url?.includes(other.lease.id)
      ? Promise.reject(createNetworkError())
      : sendRequest(),
  );

  phone.network.setOffline(false);
  await phone.getUserServices().flushQueue();
  await phone.getUserServices().syncNow();

  expect(getOwnCheckIn(phone)?.checkIn.id).toBe(id);
});
