import { randomUUID } from "node:crypto";

import {
  sendAcceptedMutation,
  sendMutation,
  sendMutations,
  type TestUser,
} from "../fixtures/test-api";
import { addStand, createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { buildMessage, listItems } from "./server-actions";

// Each test needs a stored row that its mutation's payload does not name.

const server = setUpTestServer();

beforeEach(() => server.setNow("2027-11-01T15:00:00Z"));

function reserveStand(
  user: TestUser,
  stand: { id: string; leaseId: string },
  fields = {},
) {
  const payload = {
    id: randomUUID(),
    standId: stand.id,
    date: "2027-11-01",
    slot: "all",
    ...fields,
  };
  return sendMutation(user, stand.leaseId, "reservation.create", payload);
}

test("a reservation sees the member's own on other stands that week", async () => {
  const testLease = await createTestLease(server, {
    settings: { weeklyHuntLimit: 1 },
  });
  await reserveStand(testLease.member, await addStand(testLease), {
    date: "2027-11-07",
  });

  expect(await reserveStand(testLease.member, testLease.stand)).toMatchObject({
    code: "weekly_limit_reached",
  });
});

test("archiving a stand sees today's reservations after midnight UTC", async () => {
  const { lease, stand, manager, member } = await createTestLease(server);
  await reserveStand(member, stand, { date: "2027-11-01" });
  server.setNow("2027-11-02T01:00:00Z");

  await sendAcceptedMutation(manager, lease.id, "stand.update", {
    id: stand.id,
    isArchived: true,
  });

  expect(await listItems(member, lease.id, "reservations")).toMatchObject([
    { cancellationReason: "stand_unavailable" },
  ]);
});

test("a manager's deletion of a doe sees the hunter's other does", async () => {
  const { lease, manager, member } = await createTestLease(server);
  const doe = {
    id: randomUUID(),
    species: "whitetail",
    sex: "f",
    date: "2027-10-02",
  };
  await sendAcceptedMutation(manager, lease.id, "harvestRule.update", {
    minPoints: null,
    doeQuotaPerMember: 1,
  });
  await sendAcceptedMutation(member, lease.id, "harvest.create", doe);
  await sendAcceptedMutation(member, lease.id, "harvest.create", {
    ...doe,
    id: randomUUID(),
    date: "2027-10-30",
  });
  expect(await listItems(member, lease.id, "harvests")).toMatchObject([
    { flags: ["over doe quota"] },
    { flags: [] },
  ]);

  await sendAcceptedMutation(manager, lease.id, "harvest.delete", {
    id: doe.id,
  });

  expect(await listItems(member, lease.id, "harvests")).toMatchObject([
    { flags: [] },
  ]);
});

test.each(["dues.bulkUpdate", "membership.changeRole"] as const)(
  "%s sees a member's adjusted dues",
  async (type) => {
    const { lease, manager, member } = await createTestLease(server);
    const fields = {
      season: lease.season,
      userId: member.id,
      role: "manager",
      amountCents: 30_000,
    };
    await sendAcceptedMutation(manager, lease.id, "dues.bulkUpdate", fields);
    await sendAcceptedMutation(manager, lease.id, "dues.adjust", {
      ...fields,
      amountCents: 5000,
    });

    await sendAcceptedMutation(manager, lease.id, type, fields);

    expect(await listItems(member, lease.id, "dues")).toContainEqual(
      expect.objectContaining({ userId: member.id, amountCents: 5000 }),
    );
  },
);

test("a create sees the tombstone whose id it reuses", async () => {
  const { lease, member } = await createTestLease(server);
  const message = buildMessage(lease.id);
  await sendMutations(member, [message]);
  await sendAcceptedMutation(member, lease.id, "message.delete", {
    id: message.payload.id,
  });

  expect(
    await sendMutation(member, lease.id, "message.create", message.payload),
  ).toMatchObject({ code: "duplicate_id" });
});
