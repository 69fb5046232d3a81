import { randomUUID } from "node:crypto";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
} from "../fixtures/test-api";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();
const expectedOutAt = "2027-11-03T16:00:00.000Z";

async function createLeaseWithCheckIn(plan: "trial" | "expired" = "trial") {
  const { lease, stand, member, manager } = await createTestLease(server, {
    today: "2027-11-03",
    plan,
  });
  const id = randomUUID();
  await sendAcceptedMutation(member, lease.id, "checkIn.create", {
    id,
    standId: stand.id,
    expectedOutAt,
    note: "with Eli",
  });
  const fetchCheckIn = async () =>
    (await getSnapshot(member, lease.id)).records.checkIns[0];
  return { lease, member, manager, id, fetchCheckIn };
}

test("changing the note keeps the Back by time", async () => {
  const { lease, member, id, fetchCheckIn } = await createLeaseWithCheckIn();

  await sendMutation(member, lease.id, "checkIn.update", {
    id,
    note: "tracking",
  });

  expect(await fetchCheckIn()).toMatchObject({
    expectedOutAt,
    note: "tracking",
  });
});

test("a null expectedOutAt clears the Back by time", async () => {
  const { lease, member, id, fetchCheckIn } = await createLeaseWithCheckIn();

  await sendMutation(member, lease.id, "checkIn.update", {
    id,
    expectedOutAt: null,
  });

  expect(await fetchCheckIn()).toMatchObject({
    expectedOutAt: null,
    note: "with Eli",
  });
});

test("an update that arrives after the check-out changes nothing", async () => {
  const { lease, member, id, fetchCheckIn } = await createLeaseWithCheckIn();
  await sendAcceptedMutation(member, lease.id, "checkIn.close", { id });

  await sendAcceptedMutation(member, lease.id, "checkIn.update", {
    id,
    note: "tracking",
  });

  expect(await fetchCheckIn()).toMatchObject({ note: "with Eli" });
});

test("an expired lease accepts an update", async () => {
  const { lease, member, id } = await createLeaseWithCheckIn("expired");

  const result = await sendMutation(member, lease.id, "checkIn.update", {
    id,
    note: "tracking",
  });

  expect(result.status).toBe("accepted");
});
