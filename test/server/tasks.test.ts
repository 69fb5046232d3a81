import { randomUUID } from "node:crypto";

import type { MutationType } from "@shared/mutations/mutation";

import { sendMutation, type TestUser } from "../fixtures/test-api";
import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import {
  addDoneTask,
  addTask,
  fetchTask,
  fetchTasks,
} from "../fixtures/test-tasks";
import { listItems } from "./server-actions";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

function sendTaskMutation(user: TestUser, type: MutationType, payload: object) {
  return sendMutation(user, testLease.lease.id, type, payload);
}

function createTask(user: TestUser, fields: object = {}) {
  return sendTaskMutation(user, "task.create", {
    id: randomUUID(),
    type: "road",
    title: "Clear the lane",
    dueDate: "2027-11-05",
    ...fields,
  });
}

describe("task.create", () => {
  test("stores an assigned task as open", async () => {
    const assigneeId = testLease.member.id;

    await createTask(testLease.manager, { assigneeId });

    expect(await fetchTasks(testLease)).toMatchObject([
      { status: "open", assigneeId },
    ]);
  });

  test("rejects a guest as the assignee", async () => {
    const result = await createTask(testLease.manager, {
      assigneeId: testLease.guest.id,
    });

    expect(result).toMatchObject({ reason: "Only members can take on tasks." });
  });

  test.each([0, 366])("rejects repeatDays of %d", async (repeatDays) => {
    expect(await createTask(testLease.manager, { repeatDays })).toMatchObject({
      reason: "The repeat must be 1–365 days.",
    });
  });
});

describe("task.claim", () => {
  test("assigns an unassigned task to the member", async () => {
    const id = await addTask(testLease);

    await sendTaskMutation(testLease.member, "task.claim", { id });

    expect(await fetchTask(testLease, id)).toMatchObject({
      status: "claimed",
      assigneeId: testLease.member.id,
    });
  });

  test("rejects the second claim and names the holder", async () => {
    const id = await addTask(testLease);
    await sendTaskMutation(testLease.member, "task.claim", { id });

    const result = await sendTaskMutation(testLease.manager, "task.claim", {
      id,
    });

    expect(result).toMatchObject({
      reason: "Dale Hutto already has that task.",
    });
  });

  test("rejects a done task", async () => {
    const id = await addDoneTask(testLease);

    expect(
      await sendTaskMutation(testLease.member, "task.claim", { id }),
    ).toMatchObject({ code: "task_done" });
  });
});

describe("task.release", () => {
  test.each(["member", "manager"] as const)(
    "lets the %s reopen the member's claim",
    async (role) => {
      const id = await addTask(testLease);
      await sendTaskMutation(testLease.member, "task.claim", { id });

      await sendTaskMutation(testLease[role], "task.release", { id });

      expect(await fetchTask(testLease, id)).toMatchObject({
        status: "open",
        assigneeId: null,
      });
    },
  );

  test("rejects a done task", async () => {
    const id = await addDoneTask(testLease);

    expect(
      await sendTaskMutation(testLease.manager, "task.release", { id }),
    ).toMatchObject({ code: "task_done" });
  });
});

describe("task.update", () => {
  test("keeps the fields that it omits", async () => {
    const id = await addTask(testLease, { repeatDays: 10 });

    await sendTaskMutation(testLease.manager, "task.update", {
      id,
      title: "Top it off",
    });

    expect(await fetchTask(testLease, id)).toMatchObject({
      title: "Top it off",
      repeatDays: 10,
    });
  });

  test("ends a claim when the assignee changes", async () => {
    const id = await addTask(testLease);
    const assigneeId = testLease.manager.id;
    await sendTaskMutation(testLease.member, "task.claim", { id });

    await sendTaskMutation(testLease.manager, "task.update", {
      id,
      assigneeId,
    });

    expect(await fetchTask(testLease, id)).toMatchObject({
      status: "open",
      assigneeId,
    });
  });

  test("corrects cornLbs of a done feeder task", async () => {
    const id = await addDoneTask(testLease, { cornLbs: 500 });

    await sendTaskMutation(testLease.manager, "task.update", {
      id,
      cornLbs: 50,
    });

    expect(await fetchTask(testLease, id)).toMatchObject({ cornLbs: 50 });
  });

  test("rejects cornLbs on an open task", async () => {
    const id = await addTask(testLease);

    expect(
      await sendTaskMutation(testLease.manager, "task.update", {
        id,
        cornLbs: 50,
      }),
    ).toMatchObject({ code: "invalid_payload" });
  });

  test("rejects a new repeatDays on a done task", async () => {
    const id = await addDoneTask(testLease, { repeatDays: 10 });

    expect(
      await sendTaskMutation(testLease.manager, "task.update", {
        id,
        repeatDays: 14,
      }),
    ).toMatchObject({ code: "task_done" });
  });
});

describe("task.delete", () => {
  test("removes a repeating task and leaves no successor", async () => {
    const id = await addTask(testLease, { repeatDays: 10 });

    await sendTaskMutation(testLease.manager, "task.delete", { id });

    expect(await fetchTasks(testLease)).toEqual([]);
  });
});

test("completedBefore limits a page to the tasks done before it", async () => {
  const id = await addDoneTask(testLease, {
    completedAt: "2027-07-31T12:00:00.000Z",
  });
  await addDoneTask(testLease, { completedAt: "2027-08-01T05:00:00.000Z" });
  await addTask(testLease);

  const items = await listItems(
    testLease.member,
    testLease.lease.id,
    "tasks?completedBefore=2027-08-01T05:00:00.000Z",
  );

  expect(items).toMatchObject([{ id }]);
});
