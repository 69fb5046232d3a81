import { renderLease } from "../fixtures/render-app";
import { createTestLease } from "../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../fixtures/test-phone";
import { setUpTestServer } from "../fixtures/test-server";
import { addDoneTask, addTask } from "../fixtures/test-tasks";

const server = setUpTestServer();

test("completing a 10-day feeder task with a photo and 50 lb opens a task due 10 days later and adds 50 lb to the corn total", async () => {
  const testLease = await createTestLease(server, { today: "2027-11-01" });
  await addDoneTask(testLease, { cornLbs: 200 });
  await addTask(testLease, {
    title: "Fill the north feeder",
    dueDate: "2027-10-30",
    repeatDays: 10,
  });
  const app = await renderLease(testLease.member, testLease.lease.id);
  await app.openTab("Tasks");
  await app.findByRole("heading", { name: "200 lb" });

  await app.pressButton(/Fill the north feeder/);
  await app.pressButton("Complete");
  await app.attachPhoto();
  await app.enterText("Pounds of corn", "50");
  await app.pressButton("Mark done");
  await app.findByText("Done by");
  await waitUntilQueueIsEmpty(app.phone);
  await app.pressButton("Back");

  expect(
    await app.findByRole("button", { name: /Fill the north feeder/ }),
  ).toHaveTextContent(/Due Thu, Nov 11/);
  expect(app.getByRole("heading", { name: "250 lb" })).toBeOnTheScreen();
});
