import { sendAcceptedMutation, sendMutation } from "../fixtures/test-api";
import {
  addFlaggedBuck,
  addHarvest,
  approveHarvest,
  fetchHarvest,
} from "../fixtures/test-harvests";
import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-20" });
});

test.each([
  [{ points: -1 }, "Points must be 0–40."],
  [{ points: 41 }, "Points must be 0–40."],
  [{ points: 8.5 }, "Points must be a whole number."],
  [{ spreadIn: -0.5 }, "Spread must be 0–40 in."],
  [{ spreadIn: 40.5 }, "Spread must be 0–40 in."],
  [{ weightLb: 0.5 }, "Weight must be 1–500 lb."],
  [{ weightLb: 501 }, "Weight must be 1–500 lb."],
  [{ points: null }, "Points are required for a whitetail buck."],
])("rejects a whitetail buck with %j: %s", async (fields, reason) => {
  await expect(
    addHarvest(testLease, { sex: "m", points: 8, ...fields }),
  ).rejects.toThrow(reason);
});

test.each([
  { points: 0, spreadIn: 0, weightLb: 1 },
  { points: 40, spreadIn: 40, weightLb: 500 },
])("stores the boundary values %j", async (fields) => {
  const id = await addHarvest(testLease, { sex: "m", ...fields });

  expect(await fetchHarvest(testLease, id)).toMatchObject(fields);
});

test("a mule deer buck needs no points", async () => {
  const id = await addHarvest(testLease, { species: "mule", sex: "m" });

  expect(await fetchHarvest(testLease, id)).toMatchObject({ points: null });
});

test("rejects a date that has begun in UTC but not in the lease's time zone", async () => {
  server.setNow("2027-11-21T02:00:00.000Z");

  await expect(addHarvest(testLease, { date: "2027-11-21" })).rejects.toThrow(
    "future_date",
  );
});

test("accepts a tag number that is already used", async () => {
  await addHarvest(testLease, { tagNumber: "00123" });

  const id = await addHarvest(testLease, { tagNumber: "00123" });

  expect(await fetchHarvest(testLease, id)).toMatchObject({
    tagNumber: "00123",
  });
});

test("changing a buck to a doe clears its points and spread", async () => {
  const { member, lease } = testLease;
  const id = await addHarvest(testLease, { sex: "m", points: 8, spreadIn: 15 });

  await sendAcceptedMutation(member, lease.id, "harvest.update", {
    id,
    sex: "f",
  });

  expect(await fetchHarvest(testLease, id)).toMatchObject({
    points: null,
    spreadIn: null,
  });
});

test("a manager's edit keeps the hunter", async () => {
  const { manager, member, lease } = testLease;
  const id = await addHarvest(testLease);

  await sendAcceptedMutation(manager, lease.id, "harvest.update", {
    id,
    weightLb: 95,
  });

  expect(await fetchHarvest(testLease, id)).toMatchObject({
    userId: member.id,
    weightLb: 95,
  });
});

describe.each(["harvest.update", "harvest.delete"] as const)("%s", (type) => {
  function sendChange(role: "manager" | "member", id: string) {
    return sendMutation(testLease[role], testLease.lease.id, type, { id });
  }

  test("rejects the author of a flagged harvest", async () => {
    const id = await addFlaggedBuck(testLease);

    expect(await sendChange("member", id)).toMatchObject({ code: "forbidden" });
  });

  test("rejects the author of an approved harvest", async () => {
    const id = await addFlaggedBuck(testLease);
    await approveHarvest(testLease, id);

    expect(await sendChange("member", id)).toMatchObject({ code: "forbidden" });
  });

  test("accepts a manager for a flagged harvest", async () => {
    const id = await addFlaggedBuck(testLease);

    expect(await sendChange("manager", id)).toMatchObject({
      status: "accepted",
    });
  });
});
