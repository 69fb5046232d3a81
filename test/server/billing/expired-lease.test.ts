import { randomUUID } from "node:crypto";

import { buildSampleMutations } from "../../fixtures/sample-mutations";
import { sendAcceptedMutation, sendMutation } from "../../fixtures/test-api";
import { createTestLease } from "../../fixtures/test-lease";
import { setUpTestServer } from "../../fixtures/test-server";

/** A trial that starts on this date ends on 1 December, and a paid plan on 1 November 2028. */
const START_DATE = "2027-11-01";

const TYPES_ALLOWED_AFTER_EXPIRY = [
  "checkIn.create",
  "checkIn.update",
  "checkIn.close",
  "reservation.dismissCancellation",
  "membership.remove",
  "membership.transferOwnership",
];

const server = setUpTestServer();

async function sendHarvest({
  createdAt,
  arrivesAt,
}: Record<"createdAt" | "arrivesAt", string>) {
  const { lease, member } = await createTestLease(server, {
    today: START_DATE,
  });
  server.setNow(arrivesAt);
  return sendMutation(
    member,
    lease.id,
    "harvest.create",
    { id: randomUUID(), species: "hog", sex: "m", date: "2027-11-30" },
    { createdAt },
  );
}

test("an expired lease rejects every mutation type but those for check-ins, ending access and dismissing a notice", async () => {
  const testLease = await createTestLease(server, {
    today: START_DATE,
    plan: "ranch",
  });
  const { lease, manager } = testLease;
  server.setNow("2028-11-01T16:00:00Z");
  const beforeExpiry = { createdAt: "2028-11-01T12:00:00.000Z" };

  for (const { type, payload } of buildSampleMutations(
    testLease,
    "2028-11-01",
  )) {
    const isAllowed = TYPES_ALLOWED_AFTER_EXPIRY.includes(type);

    const result = await sendMutation(manager, lease.id, type, payload);

    expect({ type, ...result }).toMatchObject(
      isAllowed ? { type, status: "accepted" } : { type, code: "plan_expired" },
    );
    // Later samples refer to this one's records.
    if (!isAllowed)
      await sendAcceptedMutation(
        manager,
        lease.id,
        type,
        payload,
        beforeExpiry,
      );
  }
});

test("a member can leave an expired lease", async () => {
  const { lease, member } = await createTestLease(server, { plan: "expired" });

  const result = await sendMutation(member, lease.id, "membership.remove", {
    userId: member.id,
  });

  expect(result.status).toBe("accepted");
});

test("a harvest logged offline before expiry is accepted after it", async () => {
  const result = await sendHarvest({
    createdAt: "2027-11-30T23:00:00.000Z",
    arrivesAt: "2027-12-04T12:00:00Z",
  });

  expect(result.status).toBe("accepted");
});

test("a harvest logged before expiry is rejected when it arrives over 14 days after it", async () => {
  const result = await sendHarvest({
    createdAt: "2027-11-30T23:00:00.000Z",
    arrivesAt: "2027-12-16T12:00:00Z",
  });

  expect(result).toMatchObject({ code: "plan_expired" });
});
