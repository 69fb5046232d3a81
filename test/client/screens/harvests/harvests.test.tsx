import { randomUUID } from "node:crypto";

import { sendMutations } from "../../../fixtures/test-api";
import {
  addFlaggedBuck,
  addHarvest,
  approveHarvest,
  fetchHarvest,
} from "../../../fixtures/test-harvests";
import { createTestLease, type TestLease } from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { openHarvests } from "./harvest-actions";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-20" });
});

test("an author's edit shows on the detail screen", async () => {
  await addHarvest(testLease, { weightLb: 90 });
  const app = await openHarvests(testLease, "member");

  await app.pressButton(/^Whitetail doe/);
  await app.pressButton("Edit");
  await app.enterText("Weight", "109");
  await app.pressButton("Save harvest");

  expect(await app.findByText("109")).toBeOnTheScreen();
});

test("an author's deletion removes the harvest from the log", async () => {
  await addHarvest(testLease);
  const app = await openHarvests(testLease, "member");

  await app.pressButton(/^Whitetail doe/);
  await app.pressButton("Delete");
  await app.pressButton("Delete harvest");

  expect(await app.findByText("No harvests yet")).toBeOnTheScreen();
});

test("the author of a flagged harvest has no control to change it", async () => {
  await addFlaggedBuck(testLease);
  const app = await openHarvests(testLease, "member");

  await app.pressButton(/^6-point/);

  await app.findByText(/Only a manager can change a flagged harvest/);
  expect(app.queryByRole("button", { name: /Edit|Delete|Approve/ })).toBeNull();
});

test("a manager changes an approval to an upheld flag with a new note", async () => {
  const id = await addFlaggedBuck(testLease);
  await approveHarvest(testLease, id, "Cull buck");
  const app = await openHarvests(testLease, "manager");

  await app.pressButton("Review");
  await app.openTab("Reviewed");
  await app.pressButton("Change review");
  await app.pressControl("radio", /^Uphold/);
  await app.enterText("Note", "Not on the cull list");
  await app.pressButton("Save review");
  await app.findByText("Flag upheld");
  await waitUntilQueueIsEmpty(app.phone);

  expect(await fetchHarvest(testLease, id)).toMatchObject({
    reviewStatus: "upheld",
    reviewNote: "Not on the cull list",
  });
});

test("an approved harvest leaves the review queue", async () => {
  await addFlaggedBuck(testLease);
  const app = await openHarvests(testLease, "manager");

  await app.pressButton(/^Review/);
  await app.pressButton("Approve");
  await app.pressButton("Save review");

  expect(await app.findByText("Nothing to review")).toBeOnTheScreen();
});

test("a past season's tally covers all of its pages and no other season", async () => {
  await addHarvest(testLease, { date: "2027-08-01" });
  await addHarvest(testLease, { date: "2026-07-31" });
  await sendMutations(
    testLease.member,
    Array.from({ length: 51 }, () => ({
      leaseId: testLease.lease.id,
      type: "harvest.create",
      payload: {
        id: randomUUID(),
        species: "whitetail",
        sex: "f",
        date: "2026-12-01",
      },
    })),
  );
  const app = await openHarvests(testLease, "member");

  await app.pressButton("Previous season");

  expect(await app.findByText("51 does")).toBeOnTheScreen();
});

test("a past season that failed to load offline loads on retry", async () => {
  await addHarvest(testLease, { date: "2026-12-01" });
  const app = await openHarvests(testLease, "member");
  app.phone.network.setOffline(true);
  await app.pressButton("Previous season");
  await app.findByText("The 2026-27 season didn't load");

  app.phone.network.setOffline(false);
  await app.pressButton("Try again");

  expect(await app.findByText("1 doe")).toBeOnTheScreen();
});

test("a manager shares the season's log as a CSV file", async () => {
  await addHarvest(testLease, {
    date: "2027-11-10",
    weightLb: 96,
    standId: testLease.stand.id,
  });
  const app = await openHarvests(testLease, "manager");

  await app.pressButton("Share CSV");

  expect(app.phone.sharing.shareCsvFile).toHaveBeenCalledWith(
    "Cedar-Creek-harvests-2027-28.csv",
    expect.stringContaining(
      "2027-11-10,Dale Hutto,Whitetail,Doe,,,96,Creek Bottom,",
    ),
  );
});

test("an expired lease offers a manager no action on a harvest", async () => {
  await addFlaggedBuck(testLease);
  server.setNow("2028-01-15T15:00:00.000Z");
  const app = await openHarvests(testLease, "manager");

  await app.pressButton(/^6-point/);

  await app.findByText("Waiting for review");
  expect(app.queryByRole("button", { name: /Edit|Delete|Approve/ })).toBeNull();
});
