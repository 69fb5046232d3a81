import { sendAcceptedMutation } from "../fixtures/test-api";
import {
  addHarvest,
  fetchHarvest,
  setHarvestRule,
} from "../fixtures/test-harvests";
import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-20" });
});

async function fetchFlags(id: string) {
  return (await fetchHarvest(testLease, id))?.flags;
}

function sendManagerMutation(
  type: "harvest.update" | "harvest.delete",
  payload: object,
) {
  return sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    type,
    payload,
  );
}

test("a new minimum does not flag an existing buck", async () => {
  const id = await addHarvest(testLease, { sex: "m", points: 6 });

  await setHarvestRule(testLease, { minPoints: 8 });

  expect(await fetchFlags(id)).toEqual([]);
});

test.each([
  ["whitetail", 0, ["below minimum"]],
  ["whitetail", 7, ["below minimum"]],
  ["whitetail", 8, []],
  ["mule", 7, []],
] as const)(
  "with minPoints 8, a %s buck with %i points has the flags %j",
  async (species, points, expectedFlags) => {
    await setHarvestRule(testLease, { minPoints: 8 });

    const id = await addHarvest(testLease, { species, sex: "m", points });

    expect(await fetchFlags(id)).toEqual(expectedFlags);
  },
);

test("a doe quota of 0 flags the first doe", async () => {
  await setHarvestRule(testLease, { doeQuotaPerMember: 0 });

  const id = await addHarvest(testLease);

  expect(await fetchFlags(id)).toEqual(["over doe quota"]);
});

describe("with a doe quota of 1 and a whitetail doe on 10 November", () => {
  let firstId: string;

  beforeEach(async () => {
    await setHarvestRule(testLease, { doeQuotaPerMember: 1 });
    firstId = await addHarvest(testLease, { date: "2027-11-10" });
  });

  test.each([
    ["whitetail", ["over doe quota"]],
    ["mule", ["over doe quota"]],
    ["hog", []],
    ["turkey", []],
  ] as const)(
    "a later female %s has the flags %j",
    async (species, expectedFlags) => {
      const id = await addHarvest(testLease, { species, date: "2027-11-12" });

      expect(await fetchFlags(id)).toEqual(expectedFlags);
    },
  );

  test("an earlier sow does not count against the quota", async () => {
    await addHarvest(testLease, { species: "hog", date: "2027-11-05" });

    expect(await fetchFlags(firstId)).toEqual([]);
  });

  test("a doe of the previous season does not count against the quota", async () => {
    await addHarvest(testLease, { date: "2027-07-31" });
    await sendManagerMutation("harvest.update", { id: firstId, weightLb: 90 });

    expect(await fetchFlags(firstId)).toEqual([]);
  });

  test("another hunter has their own quota", async () => {
    const id = await addHarvest(
      testLease,
      { date: "2027-11-12" },
      testLease.guest,
    );

    expect(await fetchFlags(id)).toEqual([]);
  });

  test("of two does on one date, the later entry is flagged", async () => {
    server.setNow("2027-11-20T18:00:00.000Z");

    const id = await addHarvest(testLease, { date: "2027-11-10" });

    expect(await fetchFlags(firstId)).toEqual([]);
    expect(await fetchFlags(id)).toEqual(["over doe quota"]);
  });

  test("a backdated doe flags the existing one", async () => {
    const id = await addHarvest(testLease, { date: "2027-11-05" });

    expect(await fetchFlags(id)).toEqual([]);
    expect(await fetchFlags(firstId)).toEqual(["over doe quota"]);
  });

  test("deleting the first doe clears the flag of the second", async () => {
    const id = await addHarvest(testLease, { date: "2027-11-12" });

    await sendManagerMutation("harvest.delete", { id: firstId });

    expect(await fetchHarvest(testLease, id)).toMatchObject({
      flags: [],
      reviewStatus: "none",
    });
  });

  test.each([
    { species: "hog" },
    { date: "2027-11-15" },
    { date: "2026-12-01" },
  ])(
    "updating the first doe with %j clears the flag of the second",
    async (fields) => {
      const id = await addHarvest(testLease, { date: "2027-11-12" });

      await sendManagerMutation("harvest.update", { id: firstId, ...fields });

      expect(await fetchFlags(id)).toEqual([]);
    },
  );
});
