import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";

import { createStorageFault } from "../../fixtures/phone/fake-storage";
import { fetchCheckIns } from "../../fixtures/test-check-ins";
import { waitUntilQueueIsEmpty } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";
import { waitUntil } from "../../fixtures/wait-until";
import { createCheckedInPhone } from "./checked-in-phone";
import { getOwnCheckIn, queueCheckIn, queueMutation } from "./phone-actions";

const server = setUpTestServer();

describe('the "Check out" action', () => {
  test("closes the check-in of its reminder", async () => {
    const { phone, lease, member } = await createCheckedInPhone(server);
    const target = await waitUntil(
      () => phone.notifications.listScheduled()[0]?.checkOutTarget,
    );

    phone.notifications.pressCheckOutAction(target);

    await waitForAssertion(async () =>
      expect(await fetchCheckIns(member, lease.id)).toMatchObject([
        { closedBy: member.id },
      ]),
    );
  });

  test("presents no further reminder when it opens the app after dark", async () => {
    const { phone, lease, id } = await createCheckedInPhone(server);
    phone.network.setOffline(true);
    phone.clock.advanceBy(hoursToMilliseconds(12));
    // On a phone, scheduling the series takes longer than storing the check-out.
    const scheduleNotification = jest
      .spyOn(phone.notifications, "scheduleNotification")
      .mockImplementation(async () => {
        await waitUntil(() => getOwnCheckIn(phone) === null);
      });

    phone.lifecycle.setForeground(true);
    phone.notifications.pressCheckOutAction({
      leaseId: lease.id,
      checkInId: id,
    });
    await phone.getUserServices().rescheduleReminders();

    expect(scheduleNotification).not.toHaveBeenCalledWith(
      expect.objectContaining({ at: null }),
    );
  });

  test("never closes a later check-in", async () => {
    const { phone, lease, stand, id } = await createCheckedInPhone(server);
    const laterId = await queueCheckIn(phone, stand);

    phone.notifications.pressCheckOutAction({
      leaseId: lease.id,
      checkInId: id,
    });
    await waitUntilQueueIsEmpty(phone);

    expect(getOwnCheckIn(phone)?.checkIn.id).toBe(laterId);
  });
});

describe('the "Check out" action with full storage', () => {
  async function pressCheckOutWithFullStorage() {
    const context = await createCheckedInPhone(server);
    const { phone, lease, id } = context;
    phone.storage.onWrite = createStorageFault(/./);
    phone.notifications.pressCheckOutAction({
      leaseId: lease.id,
      checkInId: id,
    });
    await waitUntil(() => phone.notifications.listDisplayed().length > 0);
    return context;
  }

  test("tells the hunter that they are still checked in", async () => {
    const { phone } = await pressCheckOutWithFullStorage();

    expect(phone.notifications.listDisplayed()).toMatchObject([
      {
        title: "You're still checked in",
        body: expect.stringContaining("Free up some space"),
      },
    ]);
  });

  test("has its notification removed by a later check-out", async () => {
    const { phone, lease, id } = await pressCheckOutWithFullStorage();
    phone.storage.onWrite = () => {};

    await queueMutation(phone, lease.id, "checkIn.close", { id });

    expect(phone.notifications.listDisplayed()).toEqual([]);
  });
});
