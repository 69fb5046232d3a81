import { randomUUID } from "node:crypto";

import { findRecord } from "@shared/lib/record-lookup";
import type { Stand } from "@shared/records/stand";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
  sendMutations,
} from "../fixtures/test-api";
import {
  addStand,
  createTestLease,
  type TestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

function buildStandPayload(fields: object = {}) {
  return {
    id: randomUUID(),
    propertyId: testLease.property.id,
    name: "Live Oak",
    type: "ladder",
    lat: 30.75,
    lng: -99.23,
    ...fields,
  };
}

function createStand(fields: object = {}, user = testLease.manager) {
  return sendMutation(
    user,
    testLease.lease.id,
    "stand.create",
    buildStandPayload(fields),
  );
}

/** Returns the stand as a member then receives it. */
async function updateStand({ id, leaseId }: Stand, changes: object) {
  await sendAcceptedMutation(testLease.manager, leaseId, "stand.update", {
    id,
    ...changes,
  });
  const { records } = await getSnapshot(testLease.member, leaseId);
  return findRecord(records.stands, id);
}

async function reserveStand({ id: standId, leaseId }: Stand, date: string) {
  const id = randomUUID();
  await sendAcceptedMutation(testLease.member, leaseId, "reservation.create", {
    id,
    standId,
    date,
    slot: "am",
  });
  return id;
}

async function getReservation(id: string) {
  const { records } = await getSnapshot(testLease.member, testLease.lease.id);
  return findRecord(records.reservations, id);
}

describe("attributes", () => {
  test.each([
    ["ladder", { heightFt: 61 }, "Height must be 1–60 ft."],
    ["box", { seatCount: 1.5 }, "Seats must be a whole number."],
    ["tower", { prohibitedShotDirections: ["NNE"] }, "eight compass points"],
    ["feeder", { feedTimes: ["25:00"] }, "Choose a feed time."],
    ["gate", { heightFt: 12 }, "don't apply to this type"],
  ])("a %s with %j is rejected", async (type, attributes, expectedReason) => {
    expect(await createStand({ type, attributes })).toMatchObject({
      status: "rejected",
      code: "invalid_payload",
      reason: expect.stringContaining(expectedReason),
    });
  });

  test("directions are stored once each, in compass order", async () => {
    const stand = await addStand(testLease, {
      attributes: { preferredWindDirections: ["NW", "N", "NW"] },
    });

    expect(stand.attributes).toEqual({ preferredWindDirections: ["N", "NW"] });
  });

  test("an update keeps the attributes that it omits", async () => {
    const stand = await addStand(testLease, { attributes: { heightFt: 16 } });

    const updatedStand = await updateStand(stand, {
      attributes: { seatCount: 2 },
    });

    expect(updatedStand?.attributes).toEqual({ heightFt: 16, seatCount: 2 });
  });

  test("null clears an attribute", async () => {
    const stand = await addStand(testLease, {
      attributes: { heightFt: 16, seatCount: 2 },
    });

    const updatedStand = await updateStand(stand, {
      attributes: { heightFt: null },
    });

    expect(updatedStand?.attributes).toEqual({ seatCount: 2 });
  });

  test("a change of type keeps only the attributes that both types have", async () => {
    const stand = await addStand(testLease, {
      type: "ladder",
      attributes: { heightFt: 16, seatCount: 2 },
    });

    const updatedStand = await updateStand(stand, { type: "box" });

    expect(updatedStand?.attributes).toEqual({ seatCount: 2 });
  });
});

describe("reservations", () => {
  test.each([
    ["ground", undefined, true],
    ["feeder", undefined, false],
    ["feeder", true, true],
    ["camera", true, false],
  ] as const)(
    "a %s created with reservable %s has reservable %s",
    async (type, reservable, expected) => {
      expect((await addStand(testLease, { type, reservable })).reservable).toBe(
        expected,
      );
    },
  );

  test.each([{ isArchived: true }, { reservable: false }, { type: "gate" }])(
    "an update of %j cancels a future reservation",
    async (changes) => {
      const reservationId = await reserveStand(testLease.stand, "2027-11-03");

      await updateStand(testLease.stand, changes);

      expect(await getReservation(reservationId)).toMatchObject({
        status: "cancelled",
        cancellationReason: "stand_unavailable",
      });
    },
  );

  test("archiving keeps a past reservation", async () => {
    const reservationId = await reserveStand(testLease.stand, "2027-11-01");
    server.setNow("2027-11-02T15:00:00.000Z");

    await updateStand(testLease.stand, { isArchived: true });

    expect(await getReservation(reservationId)).toMatchObject({
      status: "active",
    });
  });

  test("archiving keeps another stand's reservation", async () => {
    const reservationId = await reserveStand(
      await addStand(testLease),
      "2027-11-03",
    );

    await updateStand(testLease.stand, { isArchived: true });

    expect(await getReservation(reservationId)).toMatchObject({
      status: "active",
    });
  });

  test("a restored stand can be reserved again", async () => {
    await updateStand(testLease.stand, { isArchived: true });
    await updateStand(testLease.stand, { isArchived: false });

    const reservationId = await reserveStand(testLease.stand, "2027-11-03");

    expect(await getReservation(reservationId)).toMatchObject({
      status: "active",
    });
  });
});

test("accepts stand 1,000 and rejects stand 1,001 with the limit", async () => {
  const { lease, manager } = testLease;
  // The lease starts with one stand.
  const mutations = Array.from({ length: 998 }, () => ({
    leaseId: lease.id,
    type: "stand.create",
    payload: buildStandPayload(),
  }));
  while (mutations.length > 0)
    await sendMutations(manager, mutations.splice(0, 200));

  expect([await createStand(), await createStand()]).toMatchObject([
    { status: "accepted" },
    {
      code: "stand_limit_reached",
      reason: "A lease can have at most 1,000 stands.",
    },
  ]);
});
