import {
  buildCheckInTextMessage,
  describePendingCheckIn,
  findPendingCheckIn,
} from "@/screens/whos-in/pending-check-in";
import { listUnsentMutations } from "@/stores/queue-store";

import { addCheckIn } from "../../../fixtures/test-check-ins";
import { addStand } from "../../../fixtures/test-lease";
import type { TestPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import {
  createLeaseWithPhone,
  getQueue,
  queueCheckIn,
  queueMutation,
} from "../../services/phone-actions";

const server = setUpTestServer();

function getPendingTexts(phone: TestPhone, leaseId: string) {
  const view = phone.getView(leaseId);
  const pendingCheckIn =
    view && findPendingCheckIn(view, listUnsentMutations(getQueue(phone)));
  if (!pendingCheckIn) return null;
  return {
    banner: describePendingCheckIn(pendingCheckIn),
    textMessage: buildCheckInTextMessage(
      view,
      pendingCheckIn,
      phone.clock.getNow(),
    ),
  };
}

/** The member is confirmed at Creek Bottom, and their phone has since lost signal. */
async function createOfflineHunter() {
  const context = await createLeaseWithPhone(server);
  const otherStand = await addStand(context, { name: "Oat Patch" });
  const { id } = await addCheckIn(context.member, context.stand);
  await context.phone.getUserServices().syncNow();
  context.phone.network.setOffline(true);
  server.setNow("2027-11-03T10:30:00-05:00");
  return { ...context, otherStand, id };
}

test("a confirmed check-in is not pending without signal", async () => {
  const { phone, lease } = await createOfflineHunter();

  expect(getPendingTexts(phone, lease.id)).toBeNull();
});

test("an unsent move names the stand that camp still sees", async () => {
  const { phone, lease, otherStand } = await createOfflineHunter();

  await queueCheckIn(phone, otherStand);

  expect(getPendingTexts(phone, lease.id)?.banner).toBe(
    "Camp still sees you at Creek Bottom.",
  );
});

test("an unsent Back by time and note are pending, and go into the text message", async () => {
  const { phone, lease, id } = await createOfflineHunter();

  await queueMutation(phone, lease.id, "checkIn.update", {
    id,
    expectedOutAt: "2027-11-03T12:00:00-05:00",
    note: "with Eli",
  });

  expect(getPendingTexts(phone, lease.id)).toEqual({
    banner: "Camp can't see your change yet.",
    textMessage:
      "Dale Hutto checked in at Creek Bottom (30.74890, -99.23060), 9:00 AM. Back by 12:00 PM. Note: with Eli",
  });
});

test("the text message of an unsent check-out gives its time", async () => {
  const { phone, lease, id } = await createOfflineHunter();

  await queueMutation(phone, lease.id, "checkIn.close", { id });

  expect(getPendingTexts(phone, lease.id)?.textMessage).toBe(
    "Dale Hutto checked out of Creek Bottom (30.74890, -99.23060), 10:30 AM.",
  );
});

test("a check-out of an unsent check-in does not claim that camp sees the hunter", async () => {
  const { phone, lease, stand } = await createLeaseWithPhone(server);
  phone.network.setOffline(true);
  const id = await queueCheckIn(phone, stand);

  await queueMutation(phone, lease.id, "checkIn.close", { id });

  expect(getPendingTexts(phone, lease.id)?.banner).toBe(
    "Camp can't see your check-out yet.",
  );
});
