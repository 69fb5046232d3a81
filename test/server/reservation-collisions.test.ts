import { getSnapshot, sendAcceptedMutation } from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { addMember, createTestLease } from "../fixtures/test-lease";
import {
  addReservation,
  listActiveReservations,
  sendReservation,
} from "../fixtures/test-reservations";
import { setUpTestServer } from "../fixtures/test-server";

const TODAY = "2027-11-01";
const OFFLINE_AT_5_AM = { createdOfflineAt: "2027-11-01T10:00:00.000Z" };
const OFFLINE_AT_6_AM = { createdOfflineAt: "2027-11-01T11:00:00.000Z" };
const OFFLINE_AT_7_AM = { createdOfflineAt: "2027-11-01T12:00:00.000Z" };
const STAND_TAKEN = { code: "stand_taken" };

const server = setUpTestServer();

function createLease(weeklyHuntLimit: number | null = null) {
  return createTestLease(server, {
    today: TODAY,
    plan: "ranch",
    settings: { weeklyHuntLimit },
  });
}

describe("parallel requests", () => {
  test("from 40 members for one slot leave one holder", async () => {
    const testLease = await createLease();
    const { lease, manager, stand } = testLease;
    const members = await Promise.all(
      Array.from({ length: 40 }, () => addMember(testLease)),
    );

    const results = await Promise.all(
      members.map((member) => sendReservation(member, stand, TODAY, "pm")),
    );

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject(
      Array(39).fill(STAND_TAKEN),
    );
    expect(await listActiveReservations(manager, lease.id)).toHaveLength(1);
  });

  test("from one member for 7 days stop at a weekly limit of 2", async () => {
    const { lease, member, stand } = await createLease(2);

    await Promise.all(
      [1, 2, 3, 4, 5, 6, 7].map((day) =>
        sendReservation(member, stand, `2027-11-0${day}`, "pm"),
      ),
    );

    expect(await listActiveReservations(member, lease.id)).toHaveLength(2);
  });
});

describe("an offline reservation", () => {
  test.each([
    ["an earlier offline one", OFFLINE_AT_5_AM],
    ["an offline one from the same instant", OFFLINE_AT_6_AM],
    ["a later online one", {}],
  ])("loses to %s", async (_name, heldOptions) => {
    const { manager, member, stand } = await createLease();
    await addReservation(member, stand, TODAY, "am", heldOptions);

    expect(
      await sendReservation(manager, stand, TODAY, "am", OFFLINE_AT_6_AM),
    ).toMatchObject(STAND_TAKEN);
  });

  test("loses to a later offline one whose holder has checked in", async () => {
    const { manager, member, stand } = await createLease();
    await addReservation(member, stand, TODAY, "am", OFFLINE_AT_7_AM);
    await addCheckIn(member, stand);

    expect(
      await sendReservation(manager, stand, TODAY, "am", OFFLINE_AT_6_AM),
    ).toMatchObject(STAND_TAKEN);
  });

  test("for all day loses when it precedes only one of two halves", async () => {
    const { manager, member, stand } = await createLease();
    await addReservation(member, stand, TODAY, "am", OFFLINE_AT_5_AM);
    await addReservation(member, stand, TODAY, "pm", OFFLINE_AT_7_AM);

    expect(
      await sendReservation(manager, stand, TODAY, "all", OFFLINE_AT_6_AM),
    ).toMatchObject(STAND_TAKEN);
  });

  test("for all day displaces two later halves", async () => {
    const { lease, manager, member, stand } = await createLease();
    await addReservation(member, stand, TODAY, "am", OFFLINE_AT_6_AM);
    await addReservation(member, stand, TODAY, "pm", OFFLINE_AT_7_AM);

    const id = await addReservation(
      manager,
      stand,
      TODAY,
      "all",
      OFFLINE_AT_5_AM,
    );

    expect(await listActiveReservations(member, lease.id)).toMatchObject([
      { id },
    ]);
  });
});

describe("a displaced reservation", () => {
  async function createDisplacement() {
    const testLease = await createLease(1);
    const { manager, member, stand } = testLease;
    const displacedId = await addReservation(
      member,
      stand,
      TODAY,
      "pm",
      OFFLINE_AT_7_AM,
    );
    const winningId = await addReservation(
      manager,
      stand,
      TODAY,
      "pm",
      OFFLINE_AT_6_AM,
    );
    return { ...testLease, displacedId, winningId };
  }

  test("carries the reason for its holder", async () => {
    const { lease, member, displacedId } = await createDisplacement();

    const { records } = await getSnapshot(member, lease.id);

    expect(records.reservations).toContainEqual(
      expect.objectContaining({
        id: displacedId,
        cancellationReason: "displaced",
      }),
    );
  });

  test("no longer counts toward the weekly limit", async () => {
    const { member, stand } = await createDisplacement();

    expect(
      await sendReservation(member, stand, "2027-11-02", "am"),
    ).toMatchObject({ status: "accepted" });
  });

  test("is not restored when the winner cancels", async () => {
    const { lease, manager, winningId } = await createDisplacement();

    await sendAcceptedMutation(manager, lease.id, "reservation.cancel", {
      id: winningId,
    });

    expect(await listActiveReservations(manager, lease.id)).toEqual([]);
  });
});
