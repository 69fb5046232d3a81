import { getInstant } from "@shared/lib/local-time";

import { sendAcceptedMutation } from "../../fixtures/test-api";
import { addStand } from "../../fixtures/test-lease";
import { createSignedInPhone } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";
import {
  createCheckedInPhone,
  expectNextTimes,
  getTestInstant,
  TIME_ZONE,
} from "./checked-in-phone";
import {
  createLeaseWithPhone,
  queueCheckIn,
  queueMutation,
} from "./phone-actions";

const server = setUpTestServer();

describe("check-out reminders", () => {
  test("are scheduled with no signal, at dark time and hourly after it", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);

    await queueCheckIn(phone, stand);

    await expectNextTimes(phone, ["19:47", "20:47", "21:47"]);
  });

  test("gain one at the Back by time and lose none", async () => {
    const { phone, lease, id } = await createCheckedInPhone(server);

    await queueMutation(phone, lease.id, "checkIn.update", {
      id,
      expectedOutAt: getTestInstant("20:30"),
    });

    await expectNextTimes(phone, ["19:47", "20:30", "20:47"]);
  });

  test("follow a change to the lease's dark time", async () => {
    const { phone, lease, manager } = await createCheckedInPhone(server);

    await sendAcceptedMutation(manager, lease.id, "lease.update", {
      checkoutReminderMinutesAfterSunset: 30,
    });
    await phone.getUserServices().syncNow();

    await expectNextTimes(phone, ["19:17", "20:17", "21:17"]);
  });

  test("stop at a check-out that is still pending", async () => {
    const { phone, lease, id } = await createCheckedInPhone(server);
    phone.network.setOffline(true);

    await queueMutation(phone, lease.id, "checkIn.close", { id });

    await expectNextTimes(phone, []);
  });

  test("stop at a move to a camp", async () => {
    const context = await createCheckedInPhone(server);
    const camp = await addStand(context, { type: "camp" });
    await context.phone.getUserServices().syncNow();

    await queueCheckIn(context.phone, camp);

    await expectNextTimes(context.phone, []);
  });

  test("stop when a manager closes the check-in", async () => {
    const { phone, lease, manager, id } = await createCheckedInPhone(server);

    await sendAcceptedMutation(manager, lease.id, "checkIn.close", { id });
    await phone.getUserServices().syncNow();

    await expectNextTimes(phone, []);
  });

  test("are restored on a replacement phone", async () => {
    const { lease, member } = await createCheckedInPhone(server);

    const replacementPhone = await createSignedInPhone(member, lease.id);

    await expectNextTimes(replacementPhone, ["19:47", "20:47", "21:47"]);
  });

  test("are extended by a launch after the series has ended", async () => {
    const { phone } = await createCheckedInPhone(server);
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
