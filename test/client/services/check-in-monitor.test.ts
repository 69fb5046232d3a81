import { randomUUID } from "node:crypto";

import { sendAcceptedMutation } from "../../fixtures/test-api";
import { addCheckIn } from "../../fixtures/test-check-ins";
import { addStand } from "../../fixtures/test-lease";
import {
  waitUntilQueueIsEmpty,
  type TestPhone,
} from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";
import { createCheckedInPhone, getTestInstant } from "./checked-in-phone";
import {
  createLeaseWithPhone,
  queueCheckIn,
  queueMutation,
  removeMember,
} from "./phone-actions";

const server = setUpTestServer();

/** Requires both the notification and the banner. */
function expectNotice(phone: TestPhone, title: string, cause: string) {
  const text = expect.stringContaining(cause);
  return waitForAssertion(() => {
    expect(phone.notifications.listDisplayed()).toMatchObject([
      { title, body: text },
    ]);
    expect(phone.getUserServices().noticeStore.getState()).toEqual({
      title,
      message: text,
    });
  });
}

describe("the hunter is notified", () => {
  test("when a manager closes the check-in", async () => {
    const { phone, lease, manager, id } = await createCheckedInPhone(server);

    await sendAcceptedMutation(manager, lease.id, "checkIn.close", { id });
    await phone.getUserServices().syncNow();

    await expectNotice(
      phone,
      "Camp no longer sees you",
      "A manager checked you out.",
    );
  });

  test("when they are removed", async () => {
    const { phone, ...testLease } = await createCheckedInPhone(server);

    await removeMember(testLease);
    await phone.getUserServices().syncNow();

    await expectNotice(
      phone,
      "Camp no longer sees you",
      "You're no longer on that lease",
    );
  });

  test("when the server rejects the check-in", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    await server.runSql("update stands set id = $2 where id = $1", [
      stand.id,
      randomUUID(),
    ]);

    await queueCheckIn(phone, stand);

    await expectNotice(
      phone,
      "Camp no longer sees you",
      "Your check-in didn't go through.",
    );
  });

  test("when another of their phones checks out", async () => {
    const { phone, lease, member, id } = await createCheckedInPhone(server);

    await sendAcceptedMutation(member, lease.id, "checkIn.close", { id });
    await phone.getUserServices().syncNow();

    await expectNotice(phone, "Camp no longer sees you", "Another phone");
  });

  test("when another of their phones checks in", async () => {
    const { phone, ...testLease } = await createCheckedInPhone(server);

    await addCheckIn(testLease.member, await addStand(testLease));
    await phone.getUserServices().syncNow();

    await expectNotice(phone, "Check where camp sees you", "Another phone");
  });

  test("when a late check-in is stored already closed", async () => {
    const { phone, lease, member, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);
    await queueCheckIn(phone, stand);
    server.setNow(getTestInstant("15:00"));
    const { id } = await addCheckIn(member, stand);
    await sendAcceptedMutation(member, lease.id, "checkIn.close", { id });

    phone.network.setOffline(false);

    await expectNotice(phone, "Camp no longer sees you", "Another phone");
  });

  test("before the background task that sent a superseded check-in ends", async () => {
    const { phone, member, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);
    await queueCheckIn(phone, stand);
    phone.stopApp();
    server.setNow(getTestInstant("15:00"));
    await addCheckIn(member, stand);
    phone.lifecycle.setForeground(false);
    phone.network.setOffline(false);
    await phone.restartApp();

    await phone.services.syncInBackground();

    expect(phone.notifications.listDisplayed()).toMatchObject([
      { title: "Check where camp sees you" },
    ]);
  });
});

describe("the hunter is not notified", () => {
  test("of their own check-out", async () => {
    const { phone, lease, id } = await createCheckedInPhone(server);

    await queueMutation(phone, lease.id, "checkIn.close", { id });
    await waitUntilQueueIsEmpty(phone);

    expect(phone.notifications.listDisplayed()).toEqual([]);
  });

  test("of their own move", async () => {
    const { phone, stand } = await createCheckedInPhone(server);

    await queueCheckIn(phone, stand);
    await waitUntilQueueIsEmpty(phone);

    expect(phone.notifications.listDisplayed()).toEqual([]);
  });
});

test("checking in again withdraws the notification and the banner", async () => {
  const { phone, lease, manager, stand, id } =
    await createCheckedInPhone(server);
  await sendAcceptedMutation(manager, lease.id, "checkIn.close", { id });
  await phone.getUserServices().syncNow();

  await queueCheckIn(phone, stand);
  await waitUntilQueueIsEmpty(phone);

  expect(phone.notifications.listDisplayed()).toEqual([]);
  expect(phone.getUserServices().noticeStore.getState()).toBeNull();
});
