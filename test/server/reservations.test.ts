import { randomUUID } from "node:crypto";

import type { MutationPayload } from "@shared/mutations/mutation";
import type { Role } from "@shared/records/membership";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { addStand, createTestLease } from "../fixtures/test-lease";
import {
  addReservation,
  listActiveReservations,
  sendReservation,
} from "../fixtures/test-reservations";
import { setUpTestServer } from "../fixtures/test-server";

const MONDAY = "2027-11-01";
const TUESDAY = "2027-11-02";
const ACCEPTED = { status: "accepted" };

const server = setUpTestServer();

function createLease(settings?: MutationPayload<"lease.update">) {
  return createTestLease(server, { today: MONDAY, plan: "ranch", settings });
}

describe("a stand", () => {
  test.each([
    ["am", "am"],
    ["pm", "pm"],
    ["all", "am"],
    ["all", "pm"],
    ["am", "all"],
    ["pm", "all"],
  ] as const)("that is held for %s is taken for %s", async (heldSlot, slot) => {
    const { manager, member, stand } = await createLease();
    await addReservation(manager, stand, TUESDAY, heldSlot);

    expect(await sendReservation(member, stand, TUESDAY, slot)).toMatchObject({
      reason: "Stand already taken.",
    });
  });

  test("that is held for the morning is open for the evening", async () => {
    const { manager, member, stand } = await createLease();
    await addReservation(manager, stand, TUESDAY, "am");

    expect(await sendReservation(member, stand, TUESDAY, "pm")).toMatchObject(
      ACCEPTED,
    );
  });

  test("that is not reservable is refused by name", async () => {
    const testLease = await createLease();
    const gate = await addStand(testLease, { name: "East Gate", type: "gate" });

    expect(
      await sendReservation(testLease.member, gate, TUESDAY, "am"),
    ).toMatchObject({ reason: "East Gate can't be reserved." });
  });
});

test("a member cannot hold two stands for overlapping slots", async () => {
  const testLease = await createLease();
  const { member, stand } = testLease;
  await addReservation(member, await addStand(testLease), TUESDAY, "all");

  expect(await sendReservation(member, stand, TUESDAY, "pm")).toMatchObject({
    code: "overlapping_reservation",
  });
});

describe("a guest", () => {
  test("cannot reserve by default", async () => {
    const { guest, stand } = await createLease();

    expect(await sendReservation(guest, stand, TUESDAY, "am")).toMatchObject({
      code: "forbidden",
    });
  });

  test("can reserve when canGuestsReserve is on", async () => {
    const { guest, stand } = await createLease({ canGuestsReserve: true });

    expect(await sendReservation(guest, stand, TUESDAY, "am")).toMatchObject(
      ACCEPTED,
    );
  });
});

describe("the weekly limit", () => {
  test("counts an all-day slot as one hunt", async () => {
    const { member, stand } = await createLease({ weeklyHuntLimit: 2 });
    await addReservation(member, stand, MONDAY, "all");

    expect(await sendReservation(member, stand, TUESDAY, "all")).toMatchObject(
      ACCEPTED,
    );
  });

  test("applies to a manager", async () => {
    const { manager, stand } = await createLease({ weeklyHuntLimit: 1 });
    await addReservation(manager, stand, MONDAY, "am");

    expect(await sendReservation(manager, stand, TUESDAY, "am")).toMatchObject({
      reason: "You've reached the weekly limit of 1 hunt.",
    });
  });

  test("counts hunts on every property", async () => {
    const testLease = await createLease({ weeklyHuntLimit: 1 });
    const { lease, manager, member, stand } = testLease;
    const propertyId = randomUUID();
    await sendAcceptedMutation(manager, lease.id, "property.create", {
      id: propertyId,
      name: "West Pasture",
    });
    await addReservation(
      member,
      await addStand(testLease, { propertyId }),
      MONDAY,
      "am",
    );

    expect(await sendReservation(member, stand, TUESDAY, "am")).toMatchObject({
      code: "weekly_limit_reached",
    });
  });

  test("does not count a cancelled reservation", async () => {
    const { lease, member, stand } = await createLease({ weeklyHuntLimit: 1 });
    const id = await addReservation(member, stand, MONDAY, "pm");
    await sendAcceptedMutation(member, lease.id, "reservation.cancel", { id });

    expect(await sendReservation(member, stand, TUESDAY, "am")).toMatchObject(
      ACCEPTED,
    );
  });
});

test("tightening the rules keeps existing reservations", async () => {
  const { lease, manager, member, stand } = await createLease();
  await addReservation(member, stand, TUESDAY, "am");
  await addReservation(member, stand, TUESDAY, "pm");

  await sendAcceptedMutation(manager, lease.id, "lease.update", {
    bookingWindowDays: 0,
    weeklyHuntLimit: 1,
  });

  expect(await listActiveReservations(member, lease.id)).toHaveLength(2);
});

describe("cancelling", () => {
  async function createReservedLease(slot: "am" | "pm" = "am") {
    const testLease = await createLease();
    const { lease, member, stand } = testLease;
    const id = await addReservation(member, stand, MONDAY, slot);
    return {
      ...testLease,
      id,
      sendCancellation: (role: Role, createdAt?: string) =>
        sendMutation(
          testLease[role],
          lease.id,
          "reservation.cancel",
          { id },
          { createdAt },
        ),
    };
  }

  test.each([
    ["member", "holder"],
    ["manager", "manager"],
  ] as const)(
    'by the %s records the reason "%s"',
    async (role, cancellationReason) => {
      const { lease, member, sendCancellation } = await createReservedLease();

      await sendCancellation(role);

      const { records } = await getSnapshot(member, lease.id);
      expect(records.reservations).toMatchObject([
        { status: "cancelled", cancellationReason },
      ]);
    },
  );

  test.each([
    ["member", "rejected"],
    ["manager", "accepted"],
  ] as const)(
    "by the %s is %s when it arrives after the day",
    async (role, status) => {
      const { sendCancellation } = await createReservedLease();
      server.setNow("2027-11-02T14:00:00.000Z");

      expect(
        await sendCancellation(role, "2027-11-01T15:00:00.000Z"),
      ).toMatchObject({ status });
    },
  );

  test.each([
    ["member", "rejected"],
    ["manager", "accepted"],
  ] as const)(
    "by the %s is %s once the holder has checked in",
    async (role, status) => {
      const { member, stand, sendCancellation } = await createReservedLease();
      await addCheckIn(member, stand);

      expect(await sendCancellation(role)).toMatchObject({ status });
    },
  );

  test("the evening is accepted while the holder is in the stand at 9:00 AM", async () => {
    const { member, stand, sendCancellation } = await createReservedLease("pm");
    await addCheckIn(member, stand);

    expect(await sendCancellation("member")).toMatchObject(ACCEPTED);
  });

  test("leaves a notice that only the holder can dismiss", async () => {
    const { lease, manager, id, sendCancellation } =
      await createReservedLease();
    await sendCancellation("manager");

    expect(
      await sendMutation(manager, lease.id, "reservation.dismissCancellation", {
        id,
      }),
    ).toMatchObject({ code: "forbidden" });
  });
});
