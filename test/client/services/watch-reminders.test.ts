import { sendAcceptedMutation } from "../../fixtures/test-api";
import { addCheckIn } from "../../fixtures/test-check-ins";
import { addStand } from "../../fixtures/test-lease";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";
import { waitUntil } from "../../fixtures/wait-until";
import {
  expectNextTimes,
  getTestInstant,
  listScheduledTimes,
} from "./checked-in-phone";
import { createLeaseWithPhone } from "./phone-actions";

const server = setUpTestServer();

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

  async function checkOutAndInAgain(
    closerRole: "member" | "manager",
    inTime: string,
  ) {
    const context = await createWatchingPhone();
    const { phone, lease, member, stand, id } = context;
    await sendAcceptedMutation(context[closerRole], lease.id, "checkIn.close", {
      id,
    });
    server.setNow(getTestInstant(inTime));
    await addCheckIn(member, stand);
    await phone.services.syncInBackground();
    return phone;
  }

  test("resumes when the hunter undoes a check-out", async () => {
    const phone = await checkOutAndInAgain("member", "10:01");

    expect(listScheduledTimes(phone)).toEqual(["20:17"]);
  });

  test("does not resume for the hunter's next hunt", async () => {
    const phone = await checkOutAndInAgain("member", "15:00");

    expect(listScheduledTimes(phone)).toEqual([]);
  });

  test("resumes when a hunter whom a manager checked out checks in again", async () => {
    const phone = await checkOutAndInAgain("manager", "15:00");

    expect(listScheduledTimes(phone)).toEqual(["20:17"]);
  });

  test("does not resume after a manager's check-out once its time has passed", async () => {
    const phone = await checkOutAndInAgain("manager", "21:00");

    expect(listScheduledTimes(phone)).toEqual([]);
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
