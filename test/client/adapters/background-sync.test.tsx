import { randomUUID } from "node:crypto";

import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";

import { registerBackgroundSync } from "@/adapters/phone/background-sync";
import { createServices } from "@/services/create-services";

import { getSnapshot } from "../../fixtures/test-api";
import { createTestLease } from "../../fixtures/test-lease";
import {
  createSignedInPhone,
  createTestPhone,
} from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const { defineTask } = jest.requireMock("expo-task-manager");
const server = setUpTestServer();

function runBackgroundTask() {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

test("registers the task with a 15-minute interval", () => {
  registerBackgroundSync(createTestPhone(server).services);

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, {
    minimumInterval: 15,
  });
});

test("a background launch sends a check-in that an earlier launch queued", async () => {
  const { lease, stand, manager, member } = await createTestLease(server);
  const phone = await createSignedInPhone(member, lease.id);
  phone.network.setOffline(true);
  await phone.getUserServices().enqueueMutation(lease.id, "checkIn.create", {
    id: randomUUID(),
    standId: stand.id,
  });
  phone.stopApp();
  phone.lifecycle.setForeground(false);
  phone.network.setOffline(false);

  phone.services = createServices(phone.adapters);
  registerBackgroundSync(phone.services);
  await runBackgroundTask();

  const { records } = await getSnapshot(manager, lease.id);
  expect(records.checkIns).toMatchObject([{ userId: member.id, outAt: null }]);
});

test("a background launch with no session succeeds", async () => {
  registerBackgroundSync(createTestPhone(server).services);

  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
});
