import { addCheckIn } from "../../../fixtures/test-check-ins";
import {
  addHarvest,
  fetchHarvests,
  setHarvestRule,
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

test("a harvest logged offline reaches the server with today's date and the hunter's stand", async () => {
  await addCheckIn(testLease.member, testLease.stand);
  const app = await openHarvests(testLease, "member");
  app.phone.network.setOffline(true);

  await app.pressButton("Log harvest");
  await app.pressControl("radio", "Buck");
  await app.enterText("Points", "10");
  await app.enterText("Spread", "17 1/2");
  await app.attachPhoto();
  await app.pressButton("Save harvest");
  expect(
    await app.findByRole("button", { name: /^10-point whitetail buck/ }),
  ).toHaveTextContent(/Pending/);
  app.phone.network.setOffline(false);
  await waitUntilQueueIsEmpty(app.phone);

  expect(await fetchHarvests(testLease)).toMatchObject([
    {
      points: 10,
      spreadIn: 17.5,
      date: "2027-11-20",
      standId: testLease.stand.id,
      mediaId: expect.any(String),
    },
  ]);
});

test("the form names the range of each invalid measurement", async () => {
  const app = await openHarvests(testLease, "member");

  await app.pressButton("Log harvest");
  await app.pressControl("radio", "Buck");
  await app.enterText("Points", "41");
  await app.enterText("Spread", "41");
  await app.enterText("Weight", "501");
  await app.pressButton("Save harvest");

  expect(await app.findByText("Points must be 0–40.")).toBeOnTheScreen();
  expect(app.getByText("Spread must be 0–40 in.")).toBeOnTheScreen();
  expect(app.getByText("Weight must be 1–500 lb.")).toBeOnTheScreen();
});

test("invalid points do not block a save once the animal is not a buck", async () => {
  const app = await openHarvests(testLease, "member");
  await app.pressButton("Log harvest");
  await app.pressControl("radio", "Buck");
  await app.enterText("Points", "99");

  await app.pressControl("radio", "Hog");
  await app.pressButton("Save harvest");

  expect(await app.findByText("1 boar")).toBeOnTheScreen();
});

test("the form shows the rules and the does left", async () => {
  await setHarvestRule(testLease, { minPoints: 8, doeQuotaPerMember: 3 });
  await addHarvest(testLease);
  const app = await openHarvests(testLease, "member");

  await app.pressButton("Log harvest");

  expect(
    await app.findByText(
      "Whitetail bucks need 8 or more points. 2 of 3 does left this season.",
    ),
  ).toBeOnTheScreen();
});

test("the form warns about a tag that is already used", async () => {
  await addHarvest(testLease, { tagNumber: "00123", date: "2027-11-10" });
  const app = await openHarvests(testLease, "manager");

  await app.pressButton("Log harvest");
  await app.enterText("Tag or MLD number", "00123");

  expect(
    await app.findByText(/Dale Hutto used it on Wed, Nov 10/),
  ).toBeOnTheScreen();
});
