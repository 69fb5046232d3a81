import {
  getChanges,
  getSnapshot,
  sendAcceptedMutation,
  sendMutations,
} from "../fixtures/test-api";
import {
  addPayment,
  adjustDues,
  fetchDues,
  fetchPayments,
  setDues,
} from "../fixtures/test-dues";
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
  await setDues(testLease, 30_000);
});

function startNextSeason(user = testLease.manager) {
  return sendAcceptedMutation(
    user,
    testLease.lease.id,
    "lease.startNextSeason",
    { currentSeason: "2027-28" },
  );
}

function restorePreviousSeason() {
  return sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "lease.restorePreviousSeason",
    { currentSeason: "2028-29" },
  );
}

async function fetchLease() {
  const { records } = await getSnapshot(testLease.manager, testLease.lease.id);
  return records.leases[0];
}

describe("starting the next season", () => {
  test("moves the name and dates on a year", async () => {
    await startNextSeason();

    expect(await fetchLease()).toMatchObject({
      season: "2028-29",
      seasonStart: "2028-08-01",
      seasonEnd: "2029-07-31",
    });
  });

  test("from two managers at once moves one season", async () => {
    const secondManager = await addMember(testLease, { role: "manager" });

    await Promise.all([startNextSeason(), startNextSeason(secondManager)]);

    expect(await fetchLease()).toMatchObject({ season: "2028-29" });
  });

  test("keeps the earlier season's dues and adds none", async () => {
    await startNextSeason();

    expect(await fetchDues(testLease, testLease.member)).toMatchObject([
      { season: "2027-28", amountCents: 30_000 },
    ]);
  });

  test("stops billing new members the earlier amount", async () => {
    await startNextSeason();

    const newMember = await addMember(testLease);

    expect(await fetchDues(testLease, newMember)).toEqual([]);
  });

  test("leaves a payment that arrives late in its own season", async () => {
    await startNextSeason();

    await addPayment(testLease, { season: "2027-28" });

    expect(await fetchPayments(testLease)).toMatchObject([
      { season: "2027-28" },
    ]);
  });

  test("a second time restores the dues amount set the first time", async () => {
    await startNextSeason();
    await setDues(testLease, 35_000, "2028-29");
    await restorePreviousSeason();

    await startNextSeason();

    expect(await fetchLease()).toMatchObject({ seasonDuesCents: 35_000 });
  });
});

describe("going back a season", () => {
  test("restores the lease as it was", async () => {
    await adjustDues(testLease, 15_000);
    const expectedLease = await fetchLease();
    await startNextSeason();

    await restorePreviousSeason();

    expect(await fetchLease()).toEqual(expectedLease);
  });

  test("in the same request as the start restores the lease as it was", async () => {
    const leaseId = testLease.lease.id;
    const expectedLease = await fetchLease();

    await sendMutations(testLease.manager, [
      {
        leaseId,
        type: "lease.startNextSeason",
        payload: { currentSeason: "2027-28" },
      },
      {
        leaseId,
        type: "lease.restorePreviousSeason",
        payload: { currentSeason: "2028-29" },
      },
    ]);

    expect(await fetchLease()).toEqual(expectedLease);
  });

  test("twice moves one season", async () => {
    await startNextSeason();

    await restorePreviousSeason();
    await restorePreviousSeason();

    expect(await fetchLease()).toMatchObject({ season: "2027-28" });
  });

  test("bills a member who joined in between", async () => {
    await startNextSeason();
    const newMember = await addMember(testLease);

    await restorePreviousSeason();

    expect(await fetchDues(testLease, newMember)).toMatchObject([
      { season: "2027-28", amountCents: 30_000 },
    ]);
  });

  test("does not bill a member who joined after that season ended", async () => {
    await sendAcceptedMutation(
      testLease.manager,
      testLease.lease.id,
      "lease.update",
      { seasonEnd: "2027-10-31" },
    );
    await startNextSeason();
    const newMember = await addMember(testLease);

    await restorePreviousSeason();

    expect(await fetchDues(testLease, newMember)).toEqual([]);
  });

  test("sends phones a snapshot, which has the records that they pruned", async () => {
    const { version } = await startNextSeason();

    await restorePreviousSeason();

    expect(
      await getChanges(testLease.member, testLease.lease.id, version),
    ).toMatchObject({ isSnapshot: true });
  });
});
