import { sendAcceptedMutation } from "../../../fixtures/test-api";
import {
  addStand,
  createTestLease,
  type TestLease,
} from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { addDoneTask, addTask, fetchTasks } from "../../../fixtures/test-tasks";
import { openTasks } from "./task-actions";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

test("Mine lists only the task that the member claimed", async () => {
  await addTask(testLease, { title: "Fill the north feeder" });
  await addTask(testLease, { title: "Fill the tank feeder" });
  const app = await openTasks(testLease, "member");

  await app.pressButton(/Fill the north feeder/);
  await app.pressButton("Claim task");
  await app.findByRole("button", { name: "Release task" });
  await app.pressButton("Back");
  await app.openTab("Mine");

  expect(app.getByText("Fill the north feeder")).toBeOnTheScreen();
  expect(app.queryByText("Fill the tank feeder")).toBeNull();
});

test("an empty feeder completion shows both missing fields", async () => {
  await addTask(testLease);
  const app = await openTasks(testLease, "member");

  await app.pressButton(/Fill the feeder/);
  await app.pressButton("Complete");
  await app.pressButton("Mark done");

  expect(
    await app.findByText("Add a photo of the finished work."),
  ).toBeOnTheScreen();
  expect(app.getByText("Enter the pounds of corn.")).toBeOnTheScreen();
});

test("a guest gets no way to take on a task", async () => {
  await addTask(testLease);
  const app = await openTasks(testLease, "guest");

  await app.pressButton(/Fill the feeder/);

  await app.findByText("Only members can take on tasks.");
  expect(app.queryByRole("button", { name: /Complete|Claim task/ })).toBeNull();
});

test("an expired lease offers a manager no action on a task", async () => {
  await addTask(testLease);
  server.setNow("2027-12-15T15:00:00.000Z");
  const app = await openTasks(testLease, "manager");

  await app.pressButton(/Fill the feeder/);

  await app.findByText("Assigned to");
  expect(
    app.queryByRole("button", { name: /Complete|Claim task|Edit|Delete/ }),
  ).toBeNull();
});

test("a manager's correction of the pounds changes the season total", async () => {
  await addDoneTask(testLease, { cornLbs: 1000 });
  const app = await openTasks(testLease, "manager");

  await app.openTab("Done");
  await app.pressButton(/^Fill the feeder/);
  await app.pressButton("Correct");
  await app.pressControl("radio", "2 bags");
  await app.pressButton("Save correction");
  await app.findByText("Done by");
  await app.pressButton("Back");

  expect(await app.findByRole("heading", { name: "100 lb" })).toBeOnTheScreen();
});

test("a manager deletes a task after confirming", async () => {
  await addTask(testLease);
  const app = await openTasks(testLease, "manager");

  await app.pressButton(/Fill the feeder/);
  await app.pressButton("Delete");
  await app.pressButton("Delete task");

  expect(await app.findByText("No tasks")).toBeOnTheScreen();
});

test("a task of an earlier season opens from Done", async () => {
  await addDoneTask(testLease, {
    title: "Spring fill",
    completedAt: "2027-03-06T18:00:00.000Z",
  });
  const app = await openTasks(testLease, "member");

  await app.openTab("Done");
  await app.pressButton("Show earlier seasons");
  await app.pressButton(/^Spring fill/);

  expect(
    await app.findByText("Done Mar 6, 2027 at 12:00 PM"),
  ).toBeOnTheScreen();
});

test("a fill logged offline at a feeder with no task shows the days of corn left", async () => {
  await addStand(testLease, {
    name: "North Feeder",
    type: "feeder",
    attributes: { capacityLbs: 300, dailyFeedLbs: 10 },
  });
  const app = await openTasks(testLease, "member");
  app.phone.network.setOffline(true);

  await app.pressButton("Feeders");
  await app.pressButton(/North Feeder/);
  await app.pressButton("Log a fill");
  await app.attachPhoto();
  await app.enterText("Pounds of corn", "200");
  await app.pressButton("Save fill");

  expect(await app.findByText("20 days of corn left")).toBeOnTheScreen();
});

test("a card pull logged at a camera completes its open task", async () => {
  const camera = await addStand(testLease, {
    name: "Crossing",
    type: "camera",
  });
  const id = await addTask(testLease, {
    type: "camera",
    title: "Swap the card",
    standId: camera.id,
  });
  const app = await openTasks(testLease, "member");

  await app.pressButton(/Swap the card/);
  await app.pressButton(/Crossing/);
  await app.pressButton("Log a card pull");
  await app.attachPhoto();
  await app.pressButton("Save card pull");
  await app.findByText("Today · You");
  await waitUntilQueueIsEmpty(app.phone);

  expect(await fetchTasks(testLease)).toMatchObject([{ id, status: "done" }]);
});

describe("when the next season was started early", () => {
  beforeEach(async () => {
    await sendAcceptedMutation(
      testLease.manager,
      testLease.lease.id,
      "lease.startNextSeason",
      { currentSeason: "2027-28" },
    );
  });

  test("the corn total names the day that it counts from", async () => {
    const app = await openTasks(testLease, "member");

    expect(await app.findByText("Counts from Aug 1, 2028")).toBeOnTheScreen();
  });

  test("Done lists today's work without loading earlier seasons", async () => {
    const app = await openTasks(testLease, "member");
    await app.openTab("Done");

    await addDoneTask(testLease, { title: "Winter fill" });

    expect(await app.findByText("Winter fill")).toBeOnTheScreen();
  });
});
