import { randomUUID } from "node:crypto";

import { deriveId } from "@shared/lib/derived-id";

import { sendMutation, type TestUser } from "../fixtures/test-api";
import {
  addStand,
  createTestLease,
  type TestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import {
  addDoneTask,
  addTask,
  fetchTask,
  fetchTasks,
} from "../fixtures/test-tasks";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

function completeTask(user: TestUser, fields: object) {
  return sendMutation(user, testLease.lease.id, "task.complete", {
    mediaId: randomUUID(),
    ...fields,
  });
}

function logTask(user: TestUser, fields: object) {
  return sendMutation(user, testLease.lease.id, "task.log", {
    id: randomUUID(),
    mediaId: randomUUID(),
    ...fields,
  });
}

describe("task.complete", () => {
  test("credits the member who did the work, whoever was assigned", async () => {
    const id = await addTask(testLease, { assigneeId: testLease.manager.id });

    await completeTask(testLease.member, { id, cornLbs: 50 });

    expect(await fetchTasks(testLease)).toMatchObject([
      { status: "done", completedBy: testLease.member.id, cornLbs: 50 },
    ]);
  });

  test("requires a photo", async () => {
    const id = await addTask(testLease);

    const result = await completeTask(testLease.member, {
      id,
      cornLbs: 50,
      mediaId: null,
    });

    expect(result).toMatchObject({
      reason: "Add a photo of the finished work.",
    });
  });

  test("requires cornLbs for a feeder task", async () => {
    const id = await addTask(testLease, { type: "feeder" });

    expect(await completeTask(testLease.member, { id })).toMatchObject({
      reason: "Enter the pounds of corn.",
    });
  });

  test("ignores cornLbs for another type", async () => {
    const id = await addDoneTask(testLease, { type: "plot", cornLbs: 50 });

    expect(await fetchTask(testLease, id)).toMatchObject({ cornLbs: null });
  });

  test("keeps the work on a task that was deleted meanwhile, with no successor", async () => {
    const id = await addTask(testLease, { repeatDays: 10 });
    await sendMutation(testLease.manager, testLease.lease.id, "task.delete", {
      id,
    });

    await completeTask(testLease.member, { id, cornLbs: 50 });

    expect(await fetchTasks(testLease)).toMatchObject([
      { status: "done", cornLbs: 50 },
    ]);
  });

  test("counts a repeated completion with the same photo once", async () => {
    const completion = {
      id: await addTask(testLease),
      mediaId: randomUUID(),
      cornLbs: 50,
    };

    await completeTask(testLease.member, completion);
    await completeTask(testLease.member, completion);

    expect(await fetchTasks(testLease)).toHaveLength(1);
  });
});

describe("the successor of a repeating task", () => {
  test("is due repeatDays after the lease-local date of completedAt", async () => {
    // 9:30 PM on October 30 in Chicago.
    const id = await addDoneTask(testLease, {
      repeatDays: 10,
      completedAt: "2027-10-31T02:30:00.000Z",
    });

    expect(await fetchTask(testLease, deriveId(id))).toMatchObject({
      dueDate: "2027-11-09",
    });
  });

  test("is open and keeps the assignee, stand and interval", async () => {
    const fields = {
      repeatDays: 10,
      assigneeId: testLease.manager.id,
      standId: testLease.stand.id,
    };

    const id = await addDoneTask(testLease, fields);

    expect(await fetchTask(testLease, deriveId(id))).toMatchObject({
      ...fields,
      status: "open",
      mediaId: null,
      cornLbs: null,
    });
  });
});

describe("task.log", () => {
  test.each([
    { type: "feeder", title: "Feeder fill", cornLbs: 200 },
    { type: "camera", title: "Card pull", cornLbs: null },
  ] as const)(
    "records a done task at a $type",
    async ({ type, title, cornLbs }) => {
      const { id: standId } = await addStand(testLease, { type });

      await logTask(testLease.member, { standId, cornLbs });

      expect(await fetchTasks(testLease)).toMatchObject([
        { status: "done", type, title, standId, cornLbs },
      ]);
    },
  );

  test("requires cornLbs at a feeder", async () => {
    const feeder = await addStand(testLease, { type: "feeder" });

    expect(
      await logTask(testLease.member, { standId: feeder.id }),
    ).toMatchObject({ reason: "Enter the pounds of corn." });
  });

  test("rejects a ladder stand", async () => {
    expect(
      await logTask(testLease.member, { standId: testLease.stand.id }),
    ).toMatchObject({ code: "not_found" });
  });
});
