import {
  addStand,
  createTestLease,
  type TestLease,
} from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { addTask, fetchTasks } from "../../../fixtures/test-tasks";
import { openTasks } from "./task-actions";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

test("a task that a manager creates offline reaches the server after reconnecting", async () => {
  const app = await openTasks(testLease, "manager");
  await app.findByText("No tasks");
  app.phone.network.setOffline(true);

  await app.pressButton("Add task");
  await app.pressControl("radio", "Repair");
  await app.enterText("Title", "Replace the straps");
  await app.pressButton(/^Stand/);
  await app.pressControl("radio", "Creek Bottom");
  await app.pickDate("Due date", "2027-11-13");
  await app.pressButton(/^Assign to/);
  await app.pressControl("radio", "Dale Hutto");
  await app.enterText("Repeat every", "90");
  await app.pressButton("Save task");
  expect(
    await app.findByRole("button", { name: /Replace the straps/ }),
  ).toHaveTextContent(/Pending/);
  app.phone.network.setOffline(false);
  await waitUntilQueueIsEmpty(app.phone);

  expect(await fetchTasks(testLease)).toMatchObject([
    {
      type: "repair",
      standId: testLease.stand.id,
      dueDate: "2027-11-13",
      assigneeId: testLease.member.id,
      repeatDays: 90,
    },
  ]);
});

test("a feeder task with a blank title is named after its feeder", async () => {
  await addStand(testLease, { name: "North Feeder", type: "feeder" });
  const app = await openTasks(testLease, "manager");

  await app.pressButton("Add task");
  await app.pressButton(/^Stand/);
  await app.pressControl("radio", "North Feeder");
  await app.pressButton("Save task");
  await waitUntilQueueIsEmpty(app.phone);

  expect(await fetchTasks(testLease)).toMatchObject([
    { title: "Fill North Feeder" },
  ]);
});

test("a repair task needs a title", async () => {
  const app = await openTasks(testLease, "manager");

  await app.pressButton("Add task");
  await app.pressControl("radio", "Repair");
  await app.pressButton("Save task");

  expect(await app.findByText("The title is required.")).toBeOnTheScreen();
});

test("a manager's edit moves the due date", async () => {
  await addTask(testLease, { dueDate: "2027-11-01" });
  const app = await openTasks(testLease, "manager");

  await app.pressButton(/Fill the feeder/);
  await app.pressButton("Edit");
  await app.pickDate("Due date", "2027-11-02");
  await app.pressButton("Save task");

  expect(await app.findByText("Due tomorrow")).toBeOnTheScreen();
});
