import { act, fireEvent } from "@testing-library/react-native";

import { renderLease, type RenderedApp } from "../../fixtures/render-app";
import { getSnapshot } from "../../fixtures/test-api";
import { addCheckIn } from "../../fixtures/test-check-ins";
import { createTestLease, type TestLease } from "../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { addTask, fetchTasks } from "../../fixtures/test-tasks";
import { renderMap } from "./map/map-actions";
import { openTasks } from "./tasks/task-actions";
import { expectOpenCheckIns, today } from "./whos-in/whos-in-actions";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today, plan: "ranch" });
});

describe("a second tap on the button that replaces the first", () => {
  async function pressInSuccession(
    app: RenderedApp,
    first: string,
    second: string,
  ) {
    // Stopped timers keep the second tap within the double-tap interval on a slow machine.
    jest.spyOn(app.phone.clock, "startTimer").mockReturnValue(() => {});
    for (const name of [first, second]) {
      await app.pressButton(name);
      await waitUntilQueueIsEmpty(app.phone);
    }
  }

  async function openTask(assigneeId: string | null) {
    await addTask(testLease, { assigneeId });
    const app = await openTasks(testLease, "member");
    await app.pressButton(/Fill the feeder/);
    return app;
  }

  test("does not release a task after Claim task", async () => {
    const app = await openTask(null);

    await pressInSuccession(app, "Claim task", "Release task");

    expect(await fetchTasks(testLease)).toMatchObject([
      { assigneeId: testLease.member.id },
    ]);
  });

  test("does not claim a task after Release task", async () => {
    const app = await openTask(testLease.member.id);

    await pressInSuccession(app, "Release task", "Claim task");

    expect(await fetchTasks(testLease)).toMatchObject([{ assigneeId: null }]);
  });

  test("does not check in after Check out", async () => {
    const { lease, member, stand } = testLease;
    await addCheckIn(member, stand);
    const app = await renderMap(member, lease.id);
    await app.pressButton(/^Creek Bottom, Ladder stand/);

    await pressInSuccession(app, "Check out", "Check in here");

    await expectOpenCheckIns(testLease, []);
  });

  test("counts once the double-tap interval has passed", async () => {
    const app = await openTask(null);
    await app.pressButton("Claim task");
    await waitUntilQueueIsEmpty(app.phone);
    await act(async () => app.phone.clock.advanceBy(500));

    await app.pressButton("Release task");
    await waitUntilQueueIsEmpty(app.phone);

    expect(await fetchTasks(testLease)).toMatchObject([{ assigneeId: null }]);
  });
});

describe("a second tap before the button renders as busy", () => {
  async function pressTwice(app: RenderedApp, name: string) {
    const button = await app.findByRole("button", { name });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await waitUntilQueueIsEmpty(app.phone);
  }

  test("saves one task", async () => {
    const app = await openTasks(testLease, "manager");
    await app.pressButton("Add task");
    await app.enterText("Title", "Replace the straps");

    await pressTwice(app, "Save task");

    expect(await fetchTasks(testLease)).toHaveLength(1);
  });

  test("adds one property", async () => {
    const { lease, manager } = testLease;
    const app = await renderLease(manager, lease.id);
    await app.openLeaseMenu("Properties", "Add property");
    await app.enterText("Property name", "River Tract");

    await pressTwice(app, "Save");

    const { properties } = (await getSnapshot(manager, lease.id)).records;
    expect(
      properties.filter(({ name }) => name === "River Tract"),
    ).toHaveLength(1);
  });
});
