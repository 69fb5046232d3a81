import { randomUUID } from "node:crypto";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
  type TestUser,
} from "../fixtures/test-api";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

async function getMembership({ lease, manager }: TestLease, user: TestUser) {
  const { records } = await getSnapshot(manager, lease.id);
  return records.memberships.find(({ userId }) => userId === user.id);
}

/** Removes the fixture's member, and returns the records that the manager then sees. */
async function removeMember({ lease, manager, member }: TestLease) {
  await sendAcceptedMutation(manager, lease.id, "membership.remove", {
    userId: member.id,
  });
  return (await getSnapshot(manager, lease.id)).records;
}

async function createClaimedTask({ lease, manager, member }: TestLease) {
  const id = randomUUID();
  await sendAcceptedMutation(manager, lease.id, "task.create", {
    id,
    type: "road",
    title: "Clear the north lane",
    dueDate: "2027-11-06",
  });
  await sendAcceptedMutation(member, lease.id, "task.claim", { id });
  return id;
}

describe("a removal", () => {
  test("closes the member's check-in and records the manager in closedBy", async () => {
    const testLease = await createTestLease(server);
    const { lease, manager, member, stand } = testLease;
    await sendAcceptedMutation(member, lease.id, "checkIn.create", {
      id: randomUUID(),
      standId: stand.id,
    });

    const { checkIns } = await removeMember(testLease);

    expect(checkIns).toMatchObject([
      { outAt: expect.any(String), closedBy: manager.id },
    ]);
  });

  test("leaves another hunter's check-in open", async () => {
    const testLease = await createTestLease(server);
    const { lease, guest, stand } = testLease;
    await sendAcceptedMutation(guest, lease.id, "checkIn.create", {
      id: randomUUID(),
      standId: stand.id,
    });

    const { checkIns } = await removeMember(testLease);

    expect(checkIns).toMatchObject([{ outAt: null }]);
  });

  test.each([
    ["2027-11-01", "active"],
    ["2027-11-02", "cancelled"],
    ["2027-11-03", "cancelled"],
  ])("on 2027-11-02 leaves a reservation for %s %s", async (date, status) => {
    const testLease = await createTestLease(server, { today: "2027-11-01" });
    const { lease, member, stand } = testLease;
    await sendAcceptedMutation(member, lease.id, "reservation.create", {
      id: randomUUID(),
      standId: stand.id,
      date,
      slot: "pm",
    });
    server.setNow("2027-11-02T15:00:00.000Z");

    const { reservations } = await removeMember(testLease);

    expect(reservations).toMatchObject([{ status }]);
  });

  test("reopens a task that the member claimed", async () => {
    const testLease = await createTestLease(server);
    await createClaimedTask(testLease);

    const { tasks } = await removeMember(testLease);

    expect(tasks).toMatchObject([{ assigneeId: null, status: "open" }]);
  });

  test("keeps a task that the member completed", async () => {
    const testLease = await createTestLease(server);
    const { lease, member } = testLease;
    const id = await createClaimedTask(testLease);
    await sendAcceptedMutation(member, lease.id, "task.complete", {
      id,
      mediaId: randomUUID(),
    });

    const { tasks } = await removeMember(testLease);

    expect(tasks).toMatchObject([{ completedBy: member.id, status: "done" }]);
  });

  test("keeps the member's name and erases their e-mail address", async () => {
    const testLease = await createTestLease(server);

    await removeMember(testLease);

    expect(await getMembership(testLease, testLease.member)).toMatchObject({
      displayName: "Dale Hutto",
      email: null,
    });
  });

  test("is allowed on an expired plan", async () => {
    const testLease = await createTestLease(server, { plan: "expired" });

    await removeMember(testLease);

    expect(await getMembership(testLease, testLease.member)).toMatchObject({
      status: "removed",
    });
  });
});

describe("a role change", () => {
  test("is refused on an expired plan", async () => {
    const { lease, manager, guest } = await createTestLease(server, {
      plan: "expired",
    });

    const result = await sendMutation(
      manager,
      lease.id,
      "membership.changeRole",
      { userId: guest.id, role: "member" },
    );

    expect(result).toMatchObject({ status: "rejected", code: "plan_expired" });
  });

  test("from guest to member bills the season's dues", async () => {
    const { lease, manager, guest } = await createTestLease(server);
    await sendAcceptedMutation(manager, lease.id, "dues.bulkUpdate", {
      season: lease.season,
      amountCents: 30_000,
    });

    await sendMutation(manager, lease.id, "membership.changeRole", {
      userId: guest.id,
      role: "member",
    });

    const { records } = await getSnapshot(guest, lease.id);
    expect(records.dues).toMatchObject([{ amountCents: 30_000 }]);
  });
});

describe("the owner", () => {
  test("can leave after transferring ownership", async () => {
    const { lease, manager: owner } = await createTestLease(server);
    const otherManager = await addMember(
      { lease, manager: owner },
      { role: "manager" },
    );
    await sendAcceptedMutation(
      owner,
      lease.id,
      "membership.transferOwnership",
      { userId: otherManager.id },
    );

    const result = await sendMutation(owner, lease.id, "membership.remove", {
      userId: owner.id,
    });

    expect(result.status).toBe("accepted");
  });

  test("cannot transfer ownership to a member", async () => {
    const { lease, manager: owner, member } = await createTestLease(server);

    const result = await sendMutation(
      owner,
      lease.id,
      "membership.transferOwnership",
      { userId: member.id },
    );

    expect(result).toMatchObject({
      status: "rejected",
      code: "manager_required",
    });
  });
});
