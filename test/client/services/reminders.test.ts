import { randomUUID } from "node:crypto";
import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";

import { getInstant, getLocalTime } from "@shared/lib/local-time";

import { sendAcceptedMutation } from "../../fixtures/test-api";
import { addCheckIn, fetchCheckIns } from "../../fixtures/test-check-ins";
import { addStand } from "../../fixtures/test-lease";
import {
  createSignedInPhone,
  waitUntilQueueIsEmpty,
  type TestPhone,
} from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";
import { waitUntil } from "../../fixtures/wait-until";
import {
  createLeaseWithPhone,
  getOwnCheckIn,
  queueCheckIn,
  queueMutation,
  removeMember,
} from "./phone-actions";

const TIME_ZONE = "America/Chicago";
const server = setUpTestServer();

/** Dark time on this date is 19:47. */
function getTestInstant(time: string) {
  return getInstant("2027-11-03", time, TIME_ZONE);
}

function listScheduledTimes(phone: TestPhone) {
  return phone.notifications
    .listScheduled()
    .flatMap(({ at }) => at?.toISOString() ?? [])
    .sort()
    .map((instant) => getLocalTime(instant, TIME_ZONE));
}

/** Compares the first three scheduled times. */
function expectNextTimes(phone: TestPhone, expected: string[]) {
  return waitForAssertion(async () =>
    expect(listScheduledTimes(phone).slice(0, 3)).toEqual(expected),
  );
}

async function createCheckedInPhone() {
  const context = await createLeaseWithPhone(server);
  const id = await queueCheckIn(context.phone, context.stand);
  await waitUntilQueueIsEmpty(context.phone);
  await waitUntil(() => listScheduledTimes(context.phone).length === 24);
  return { ...context, id };
}

describe("check-out reminders", () => {
  test("are scheduled with no signal, at dark time and hourly after it", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);

    await queueCheckIn(phone, stand);

    await expectNextTimes(phone, ["19:47", "20:47", "21:47"]);
  });

  test("gain one at the Back by time and lose none", async () => {
    const { phone, lease, id } = await createCheckedInPhone();

    await queueMutation(phone, lease.id, "checkIn.update", {
      id,
      expectedOutAt: getTestInstant("20:30"),
    });

    await expectNextTimes(phone, ["19:47", "20:30", "20:47"]);
  });

  test("follow a change to the lease's dark time", async () => {
    const { phone, lease, manager } = await createCheckedInPhone();

    await sendAcceptedMutation(manager, lease.id, "lease.update", {
      checkoutReminderMinutesAfterSunset: 30,
    });
    await phone.getUserServices().syncNow();

    await expectNextTimes(phone, ["19:17", "20:17", "21:17"]);
  });

  test("stop at a check-out that is still pending", async () => {
    const { phone, lease, id } = await createCheckedInPhone();
    phone.network.setOffline(true);

    await queueMutation(phone, lease.id, "checkIn.close", { id });

    await expectNextTimes(phone, []);
  });

  test("stop at a move to a camp", async () => {
    const context = await createCheckedInPhone();
    const camp = await addStand(context, { type: "camp" });
    await context.phone.getUserServices().syncNow();

    await queueCheckIn(context.phone, camp);

    await expectNextTimes(context.phone, []);
  });

  test("stop when a manager closes the check-in", async () => {
    const { phone, lease, manager, id } = await createCheckedInPhone();

    await sendAcceptedMutation(manager, lease.id, "checkIn.close", { id });
    await phone.getUserServices().syncNow();

    await expectNextTimes(phone, []);
  });

  test("are restored on a replacement phone", async () => {
    const { lease, member } = await createCheckedInPhone();

    const replacementPhone = await createSignedInPhone(member, lease.id);

    await expectNextTimes(replacementPhone, ["19:47", "20:47", "21:47"]);
  });

  test("are extended by a launch after the series has ended", async () => {
    const { phone } = await createCheckedInPhone();
    server.setNow(getInstant("2027-11-05", "09:00", TIME_ZONE));

    await phone.restartApp();

    await expectNextTimes(phone, ["09:47", "10:47", "11:47"]);
  });

  test("prompt for the permission at the first check-in and not before", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    phone.notifications.permission = "undetermined";
    await phone.getUserServices().rescheduleReminders();
    expect(phone.notifications.permission).toBe("undetermined");

    await queueCheckIn(phone, stand);

    await waitForAssertion(async () =>
      expect(phone.notifications.permission).toBe("granted"),
    );
  });

  test("are scheduled again after the system refuses one", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    jest
      .spyOn(phone.notifications, "scheduleNotification")
      .mockRejectedValueOnce(new Error("Injected scheduling fault"));

    await queueCheckIn(phone, stand);

    await expectNextTimes(phone, ["19:47", "20:47", "21:47"]);
  });
});

describe('the "Check out" action', () => {
  test("closes the check-in of its reminder", async () => {
    const { phone, lease, member } = await createCheckedInPhone();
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
    const { phone, lease, id } = await createCheckedInPhone();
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
    const { phone, lease, stand, id } = await createCheckedInPhone();
    const laterId = await queueCheckIn(phone, stand);

    phone.notifications.pressCheckOutAction({
      leaseId: lease.id,
      checkInId: id,
    });
    await waitUntilQueueIsEmpty(phone);

    expect(getOwnCheckIn(phone)?.checkIn.id).toBe(laterId);
  });
});

describe('"Camp no longer sees you"', () => {
  function expectNotification(phone: TestPhone, cause: string) {
    return waitForAssertion(async () =>
      expect(phone.notifications.listDisplayed()).toMatchObject([
        {
          title: "Camp no longer sees you",
          body: expect.stringContaining(cause),
        },
      ]),
    );
  }

  test("is presented when a manager closes the check-in", async () => {
    const { phone, lease, manager, id } = await createCheckedInPhone();

    await sendAcceptedMutation(manager, lease.id, "checkIn.close", { id });
    await phone.getUserServices().syncNow();

    await expectNotification(phone, "A manager checked you out.");
  });

  test("is presented when the hunter is removed", async () => {
    const context = await createCheckedInPhone();

    await removeMember(context);
    await context.phone.getUserServices().syncNow();

    await expectNotification(context.phone, "You're no longer on that lease");
  });

  test("is presented when the server rejects the check-in", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    await server.runSql("update stands set id = $2 where id = $1", [
      stand.id,
      randomUUID(),
    ]);

    await queueCheckIn(phone, stand);

    await expectNotification(phone, "Your check-in didn't go through.");
  });

  test("is not presented when the hunter checks out on another phone", async () => {
    const { phone, lease, member, id } = await createCheckedInPhone();

    await sendAcceptedMutation(member, lease.id, "checkIn.close", { id });
    await phone.getUserServices().syncNow();

    expect(phone.notifications.listDisplayed()).toEqual([]);
  });
});

describe("a reminder to check on a hunter", () => {
  async function createWatchingPhone() {
    const context = await createLeaseWithPhone(server, "manager");
    const { phone, lease, member, stand } = context;
    const { id } = await addCheckIn(member, stand);
    await phone.getUserServices().syncNow();
    await phone.getUserServices().preferencesStore.updateState(() => ({
      [lease.id]: { watchedCheckInIds: [id] },
    }));
    await waitUntil(() => listScheduledTimes(phone).length === 1);
    server.setNow(getTestInstant("10:00"));
    return { ...context, id };
  }

  test("is scheduled for the overdue time", async () => {
    const { phone } = await createWatchingPhone();

    expect(listScheduledTimes(phone)).toEqual(["20:17"]);
  });

  test("follows the hunter's Back by time", async () => {
    const { phone, lease, member, id } = await createWatchingPhone();

    await sendAcceptedMutation(member, lease.id, "checkIn.update", {
      id,
      expectedOutAt: getTestInstant("11:00"),
    });
    await phone.getUserServices().syncNow();

    await expectNextTimes(phone, ["11:30"]);
  });

  test("follows the hunter to another stand", async () => {
    const context = await createWatchingPhone();

    await addCheckIn(
      context.member,
      await addStand(context, { name: "Oat Patch" }),
    );
    await context.phone.getUserServices().syncNow();

    await waitForAssertion(async () =>
      expect(context.phone.notifications.listScheduled()).toMatchObject([
        {
          title: "Check on Dale Hutto",
          body: expect.stringContaining("Oat Patch"),
        },
      ]),
    );
  });

  test("does not resume when the hunter leaves camp again", async () => {
    const context = await createWatchingPhone();

    await addCheckIn(context.member, await addStand(context, { type: "camp" }));
    server.setNow(getTestInstant("15:00"));
    await addCheckIn(context.member, context.stand);
    await context.phone.getUserServices().syncNow();

    await expectNextTimes(context.phone, []);
  });

  test("is cancelled when the check-out arrives", async () => {
    const { phone, lease, member, id } = await createWatchingPhone();

    await sendAcceptedMutation(member, lease.id, "checkIn.close", { id });
    await phone.getUserServices().syncNow();

    await expectNextTimes(phone, []);
  });

  test("is presented at once when a late Back by time makes the hunter overdue", async () => {
    const { phone, lease, member, id } = await createWatchingPhone();
    phone.lifecycle.setForeground(false);

    await sendAcceptedMutation(member, lease.id, "checkIn.update", {
      id,
      expectedOutAt: getTestInstant("09:15"),
    });
    await phone.services.syncInBackground();

    expect(phone.notifications.listDisplayed()).toMatchObject([
      { title: "Check on Dale Hutto" },
    ]);
  });
});
