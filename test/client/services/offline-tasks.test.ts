import { deriveId } from "@shared/lib/derived-id";

import { CAMERA_URI } from "../../fixtures/phone/fake-photos";
import { createTestLease } from "../../fixtures/test-lease";
import {
  createSignedInPhone,
  waitUntilQueueIsEmpty,
  type TestPhone,
} from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { addTask, fetchTasks } from "../../fixtures/test-tasks";
import { waitUntil } from "../../fixtures/wait-until";

const server = setUpTestServer();

async function completeTaskOffline(
  phone: TestPhone,
  leaseId: string,
  fields: { id: string; cornLbs: number },
) {
  const { addPhoto, enqueueMutation } = phone.getUserServices();
  phone.network.setOffline(true);
  await enqueueMutation(leaseId, "task.complete", {
    ...fields,
    mediaId: await addPhoto(leaseId, CAMERA_URI),
  });
}

async function reconnectPhone(phone: TestPhone) {
  phone.network.setOffline(false);
  await waitUntilQueueIsEmpty(phone);
}

test("two offline completions of a repeating task keep both members' work and leave one next task", async () => {
  const testLease = await createTestLease(server);
  const { lease, manager, member } = testLease;
  const id = await addTask(testLease, { repeatDays: 10 });
  const memberPhone = await createSignedInPhone(member, lease.id);
  const managerPhone = await createSignedInPhone(manager, lease.id);
  await completeTaskOffline(memberPhone, lease.id, { id, cornLbs: 50 });
  await completeTaskOffline(managerPhone, lease.id, { id, cornLbs: 100 });

  await Promise.all([memberPhone, managerPhone].map(reconnectPhone));
  await waitUntil(
    async () =>
      (await fetchTasks(testLease)).filter((task) => task.photoUrl).length ===
      2,
  );

  const tasks = await fetchTasks(testLease);
  expect(
    tasks.sort((first, second) => (first.cornLbs ?? 0) - (second.cornLbs ?? 0)),
  ).toMatchObject([
    { status: "open", id: deriveId(id) },
    { status: "done", completedBy: member.id, cornLbs: 50 },
    { status: "done", completedBy: manager.id, cornLbs: 100 },
  ]);
});

test("a phone can complete a successor that the server has yet to create", async () => {
  const testLease = await createTestLease(server);
  const { lease, member } = testLease;
  const id = await addTask(testLease, { repeatDays: 1 });
  const phone = await createSignedInPhone(member, lease.id);
  await completeTaskOffline(phone, lease.id, { id, cornLbs: 50 });
  await completeTaskOffline(phone, lease.id, {
    id: deriveId(id),
    cornLbs: 100,
  });

  await reconnectPhone(phone);

  const statuses = (await fetchTasks(testLease)).map((task) => task.status);
  expect(statuses.sort()).toEqual(["done", "done", "open"]);
});
