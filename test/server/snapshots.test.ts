import { randomUUID } from "node:crypto";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutations,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { buildMessage } from "./server-actions";

const server = setUpTestServer();

test.each([
  ["2027-11-15", 1],
  ["2027-11-16", 0],
])(
  "on %s a snapshot holds %i check-ins closed on 1 November",
  async (date, expectedCount) => {
    const { lease, stand, member } = await createTestLease(server, {
      today: "2027-11-01",
    });
    const { id } = await addCheckIn(member, stand, {
      createdAt: "2027-10-01T12:00:00Z",
    });
    await sendAcceptedMutation(member, lease.id, "checkIn.close", { id });

    server.setNow(`${date}T12:00:00Z`);

    const { records } = await getSnapshot(member, lease.id);
    expect(records.checkIns).toHaveLength(expectedCount);
  },
);

test("holds reservations from this Monday on", async () => {
  const { lease, stand, member } = await createTestLease(server, {
    today: "2027-10-30",
  });
  for (const date of ["2027-10-31", "2027-11-01"])
    await sendAcceptedMutation(member, lease.id, "reservation.create", {
      id: randomUUID(),
      standId: stand.id,
      date,
      slot: "am",
    });

  server.setNow("2027-11-04T12:00:00Z");

  const { records } = await getSnapshot(member, lease.id);
  expect(records.reservations).toMatchObject([{ date: "2027-11-01" }]);
});

test("holds an old reservation that a manager cancelled, until its holder dismisses it", async () => {
  const { lease, stand, manager, member } = await createTestLease(server, {
    today: "2027-10-01",
  });
  const id = randomUUID();
  await sendAcceptedMutation(member, lease.id, "reservation.create", {
    id,
    standId: stand.id,
    date: "2027-10-02",
    slot: "am",
  });
  await sendAcceptedMutation(manager, lease.id, "reservation.cancel", { id });
  server.setNow("2027-10-20T12:00:00Z");

  const undismissedSnapshot = await getSnapshot(member, lease.id);
  await sendAcceptedMutation(
    member,
    lease.id,
    "reservation.dismissCancellation",
    { id },
  );
  const dismissedSnapshot = await getSnapshot(member, lease.id);

  expect(undismissedSnapshot.records.reservations).toMatchObject([{ id }]);
  expect(dismissedSnapshot.records.reservations).toEqual([]);
});

test("holds the newest 200 messages of each channel, and older reported ones", async () => {
  const { lease, manager, member } = await createTestLease(server, {
    today: "2027-11-01",
  });
  const reportedMessage = buildMessage(lease.id, "Reported");
  await sendMutations(manager, [
    reportedMessage,
    buildMessage(lease.id, "Old"),
    buildMessage(lease.id, "Announcement", "announce"),
  ]);
  await sendAcceptedMutation(member, lease.id, "message.report", {
    id: reportedMessage.payload.id,
  });
  server.setNow("2027-11-02T12:00:00Z");
  await sendMutations(
    member,
    Array.from({ length: 200 }, () => buildMessage(lease.id, "New")),
  );

  const { records } = await getSnapshot(manager, lease.id);

  expect(records.messages.map(({ text }) => text).sort()).toEqual([
    "Announcement",
    ...Array(200).fill("New"),
    "Reported",
  ]);
});

test("holds last season's tasks past 180 days only if they are open", async () => {
  const { lease, manager } = await createTestLease(server, {
    today: "2027-07-30",
  });
  const task = {
    type: "road",
    title: "Grade the creek road",
    dueDate: "2027-07-30",
  };
  const [openId, doneId] = [randomUUID(), randomUUID()];
  await sendAcceptedMutation(manager, lease.id, "task.create", {
    ...task,
    id: openId,
  });
  await sendAcceptedMutation(manager, lease.id, "task.create", {
    ...task,
    id: doneId,
  });
  await sendAcceptedMutation(manager, lease.id, "task.complete", {
    id: doneId,
    mediaId: randomUUID(),
  });
  server.setNow("2027-08-20T12:00:00Z");

  await sendAcceptedMutation(manager, lease.id, "lease.startNextSeason", {
    currentSeason: lease.season,
  });
  server.setNow("2028-02-20T12:00:00Z");

  const { records } = await getSnapshot(manager, lease.id);
  expect(records.tasks).toMatchObject([{ id: openId }]);
});

test("holds last season's harvests only if they await review", async () => {
  const { lease, manager } = await createTestLease(server, {
    today: "2027-11-01",
  });
  await sendAcceptedMutation(manager, lease.id, "harvestRule.update", {
    minPoints: 8,
    doeQuotaPerMember: null,
  });
  for (const points of [6, 10])
    await sendAcceptedMutation(manager, lease.id, "harvest.create", {
      id: randomUUID(),
      species: "whitetail",
      sex: "m",
      date: "2026-12-05",
      points,
    });

  const { records } = await getSnapshot(manager, lease.id);

  expect(records.harvests).toMatchObject([
    { points: 6, reviewStatus: "flagged" },
  ]);
});
