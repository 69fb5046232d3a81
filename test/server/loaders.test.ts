import { randomUUID } from "node:crypto";

import {
  sendAcceptedMutation,
  sendMutation,
  sendMutations,
  type TestUser,
} from "../fixtures/test-api";
import { addStand, createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { buildMessage, createCheckIn, listItems } from "./server-actions";

// Each test needs a stored row that its mutation's payload does not name.

const server = setUpTestServer();

beforeEach(() => server.setNow("2027-11-01T15:00:00Z"));

function reserveStand(
  user: TestUser,
  stand: { id: string; leaseId: string },
  fields = {},
  createdAt?: string,
) {
  const payload = {
    id: randomUUID(),
    standId: stand.id,
    date: "2027-11-01",
    slot: "all",
    ...fields,
  };
  return sendMutation(user, stand.leaseId, "reservation.create", payload, {
    createdAt,
  });
}

test("a reservation sees another member's on the same stand", async () => {
  const { stand, manager, member } = await createTestLease(server);
  await reserveStand(manager, stand);

  expect(await reserveStand(member, stand)).toMatchObject({
    code: "stand_taken",
  });
});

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

test("an earlier offline reservation displaces a stored one", async () => {
  const { stand, manager, member } = await createTestLease(server);
  await reserveStand(manager, stand, { isCreatedOffline: true });

  const result = await reserveStand(
    member,
    stand,
    { isCreatedOffline: true },
    "2027-11-01T12:00:00Z",
  );

  expect(result).toMatchObject({ status: "accepted" });
});

test("a displacement sees the holder's check-in", async () => {
  const { stand, manager, member } = await createTestLease(server);
  await reserveStand(manager, stand, { isCreatedOffline: true });
  await createCheckIn(manager, stand);

  const result = await reserveStand(
    member,
    stand,
    { isCreatedOffline: true },
    "2027-11-01T12:00:00Z",
  );

  expect(result).toMatchObject({ code: "stand_taken" });
});

test("a cancellation sees the holder's check-in", async () => {
  const { lease, stand, member } = await createTestLease(server);
  const id = randomUUID();
  await reserveStand(member, stand, { id });
  await createCheckIn(member, stand);

  expect(
    await sendMutation(member, lease.id, "reservation.cancel", { id }),
  ).toMatchObject({ code: "forbidden" });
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

test("a removal sees the member's reservations", async () => {
  const { lease, stand, manager, member } = await createTestLease(server);
  await reserveStand(member, stand, { date: "2027-11-05" });

  await sendAcceptedMutation(manager, lease.id, "membership.remove", {
    userId: member.id,
  });

  expect(await listItems(manager, lease.id, "reservations")).toMatchObject([
    { cancellationReason: "membership_ended" },
  ]);
});

describe("with a task assigned to the member", () => {
  async function createLeaseWithTask() {
    const { lease, manager, member } = await createTestLease(server);
    const id = randomUUID();
    await sendAcceptedMutation(manager, lease.id, "task.create", {
      id,
      type: "road",
      title: "Grade",
      dueDate: "2027-11-05",
      assigneeId: member.id,
    });
    return { lease, manager, member, id };
  }

  test("a removal sees the task", async () => {
    const { lease, manager, member } = await createLeaseWithTask();

    await sendAcceptedMutation(manager, lease.id, "membership.remove", {
      userId: member.id,
    });

    expect(await listItems(manager, lease.id, "tasks")).toMatchObject([
      { assigneeId: null },
    ]);
  });

  test("a claim sees the assignee", async () => {
    const { lease, manager, id } = await createLeaseWithTask();

    expect(
      await sendMutation(manager, lease.id, "task.claim", { id }),
    ).toMatchObject({ code: "task_taken" });
  });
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
