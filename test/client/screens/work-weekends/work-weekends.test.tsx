import { renderLease } from "../../../fixtures/render-app";
import type { TestUser } from "../../../fixtures/test-api";
import { createTestLease, type TestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";
import {
  addWorkWeekend,
  fetchWorkWeekends,
} from "../../../fixtures/test-work-weekends";
import { waitForAssertion } from "../../../fixtures/wait-for-assertion";

const server = setUpTestServer();
const today = "2027-11-06";
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today });
});

async function openWorkWeekends(user: TestUser) {
  const app = await renderLease(user, testLease.lease.id);
  await app.openLeaseMenu("Work Weekends");
  return app;
}

async function openNewWorkWeekend(user: TestUser, date: string) {
  await addWorkWeekend(testLease, date);
  const app = await openWorkWeekends(user);
  await app.pressButton(/Clear lanes/);
  return app;
}

function expectServerWorkWeekends(expectedWorkWeekends: object[]) {
  return waitForAssertion(async () =>
    expect(await fetchWorkWeekends(testLease)).toMatchObject(
      expectedWorkWeekends,
    ),
  );
}

test("a manager posts a work weekend", async () => {
  const app = await openWorkWeekends(testLease.manager);

  await app.pressButton("Add work weekend");
  await app.enterText("Title", "Plant oats");
  await app.pickDate("Date", "2027-11-20");
  await app.pressButton("Post work weekend");

  expect(await app.findByText("Nobody coming yet")).toBeOnTheScreen();
  await expectServerWorkWeekends([{ title: "Plant oats", date: "2027-11-20" }]);
});

test("a manager edits a work weekend", async () => {
  const app = await openNewWorkWeekend(testLease.manager, "2027-11-13");

  await app.pressButton("Edit");
  await app.enterText("Notes", "Bring a saw");
  await app.pressButton("Save changes");

  await expectServerWorkWeekends([
    { title: "Clear lanes", notes: "Bring a saw" },
  ]);
});

test("a manager cancels a work weekend", async () => {
  const app = await openNewWorkWeekend(testLease.manager, "2027-11-13");

  await app.pressButton("Cancel it");
  await app.pressButton("Cancel work weekend");

  await expectServerWorkWeekends([]);
});

test("a member's answer with no signal is pending and then sent", async () => {
  const app = await openNewWorkWeekend(testLease.member, "2027-11-13");
  app.phone.network.setOffline(true);

  await app.pressControl("radio", "Yes");

  expect(await app.findByText("Coming · 1")).toBeOnTheScreen();
  expect(app.getByText("Pending")).toBeOnTheScreen();
  app.phone.network.setOffline(false);
  await expectServerWorkWeekends([{ rsvps: { [testLease.member.id]: "yes" } }]);
});

test.each([
  ["a manager before the date", "manager", "2027-11-07"],
  ["a member on the date", "member", today],
] as const)(
  "%s cannot open the checklist",
  async (_description, role, date) => {
    const app = await openNewWorkWeekend(testLease[role], date);
    await app.findByText("No answer · 3");

    expect(app.queryByText("Mark attendance")).toBeNull();
  },
);

test("checking a member off counts toward their season", async () => {
  const app = await openNewWorkWeekend(testLease.manager, today);

  await app.pressButton("Mark attendance");
  await app.pressControl("checkbox", /Dale Hutto/);
  await app.findByText("1 of 3 came");
  await app.pressButton("Back");
  await app.pressButton("Back");
  await app.pressButton("Season attendance");

  expect(await app.findByText("1 of 1")).toBeOnTheScreen();
  await expectServerWorkWeekends([{ attended: [testLease.member.id] }]);
});
