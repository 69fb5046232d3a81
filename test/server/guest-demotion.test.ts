import { sendAcceptedMutation } from "../fixtures/test-api";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { addTask, fetchTask } from "../fixtures/test-tasks";

const server = setUpTestServer();

async function changeAssigneeRole(role: "guest" | "manager") {
  const testLease = await createTestLease(server);
  const { lease, manager, member } = testLease;
  const id = await addTask(testLease, { assigneeId: member.id });
  await sendAcceptedMutation(manager, lease.id, "membership.changeRole", {
    userId: member.id,
    role,
  });
  return { member, task: await fetchTask(testLease, id) };
}

test("a demotion to guest unassigns open tasks", async () => {
  const { task } = await changeAssigneeRole("guest");

  expect(task).toMatchObject({ assigneeId: null, status: "open" });
});

test("a promotion to manager keeps open tasks assigned", async () => {
  const { member, task } = await changeAssigneeRole("manager");

  expect(task).toMatchObject({ assigneeId: member.id });
});
