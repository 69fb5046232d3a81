import { getSnapshot, sendMutation } from "../fixtures/test-api";
import { addPayment, setDues } from "../fixtures/test-dues";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

function updateLease(payload: object, user = testLease.manager) {
  return sendMutation(user, testLease.lease.id, "lease.update", payload);
}

async function fetchMemberRecords() {
  return (await getSnapshot(testLease.member, testLease.lease.id)).records;
}

test("a manager's change to each setting reaches members", async () => {
  const settings = {
    name: "Pine Ridge",
    state: "GA",
    timeZone: "America/New_York",
    seasonStart: "2027-09-01",
    seasonEnd: "2028-02-28",
    bookingWindowDays: 0,
    weeklyHuntLimit: 2,
    canGuestsReserve: true,
    checkoutReminderMinutesAfterSunset: 45,
  };

  await updateLease(settings);

  expect((await fetchMemberRecords()).leases).toMatchObject([settings]);
});

test("two managers' changes to different settings merge", async () => {
  const secondManager = await addMember(testLease, { role: "manager" });

  await updateLease({ bookingWindowDays: 14 });
  await updateLease({ weeklyHuntLimit: 3 }, secondManager);

  expect((await fetchMemberRecords()).leases).toMatchObject([
    { bookingWindowDays: 14, weeklyHuntLimit: 3 },
  ]);
});

test("an update ignores fields that are not settings", async () => {
  await updateLease({
    plan: "ranch",
    ownerId: testLease.member.id,
    season: "2030-31",
  });

  expect((await fetchMemberRecords()).leases).toEqual([testLease.lease]);
});

test.each([
  [{ name: " " }, "The lease name is required."],
  [{ state: "Texas" }, "Choose a state, such as TX."],
  [{ timeZone: "Central" }, "Choose a time zone, such as America/Chicago."],
  [{ bookingWindowDays: 366 }, "The booking window must be 0–365 days."],
  [{ weeklyHuntLimit: 0 }, "The weekly limit must be 1–14 hunts."],
  [
    { checkoutReminderMinutesAfterSunset: 241 },
    "Dark time must be 0–240 minutes after sunset.",
  ],
  [{ seasonEnd: "2027-08-01" }, "The season must end after it starts."],
])("%j is rejected with its rule", async (payload, expectedReason) => {
  expect(await updateLease(payload)).toMatchObject({
    reason: expect.stringContaining(expectedReason),
  });
});

test("editing the season's dates keeps its dues and payments together", async () => {
  await setDues(testLease, 30_000);
  await addPayment(testLease, { date: "2027-08-15" });

  await updateLease({ seasonStart: "2028-01-01", seasonEnd: "2028-12-31" });

  expect(await fetchMemberRecords()).toMatchObject({
    leases: [{ season: "2027-28", seasonStart: "2028-01-01" }],
    dues: [{ season: "2027-28" }],
    payments: [{ season: "2027-28" }],
  });
});

test("a member does not receive the amount that others are billed", async () => {
  await setDues(testLease, 30_000);

  expect((await fetchMemberRecords()).leases).toMatchObject([
    { seasonDuesCents: null },
  ]);
});
