import { randomUUID } from "node:crypto";

import { findRecord } from "@shared/lib/record-lookup";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
  sendMutations,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { buildCheckIn } from "./server-actions";

const EARLIER_TIME = "2027-11-01T11:00:00.000Z";
const LATER_TIME = "2027-11-01T13:00:00.000Z";
const NOW = "2027-11-01T15:00:00.000Z";

const server = setUpTestServer();

beforeEach(() => server.setNow(NOW));

async function getCheckIn(
  { lease, manager }: Pick<TestLease, "lease" | "manager">,
  id: string,
) {
  const { records } = await getSnapshot(manager, lease.id);
  return findRecord(records.checkIns, id);
}

describe("a check-in is accepted", () => {
  test("on an occupied stand", async () => {
    const { stand, member, guest } = await createTestLease(server);
    await addCheckIn(member, stand);

    expect(await sendMutations(guest, [buildCheckIn(stand)])).toMatchObject([
      { status: "accepted" },
    ]);
  });

  test("on a stand that someone else reserved", async () => {
    const { lease, stand, member, guest } = await createTestLease(server);
    await sendAcceptedMutation(member, lease.id, "reservation.create", {
      id: randomUUID(),
      standId: stand.id,
      date: "2027-11-01",
      slot: "all",
    });

    expect(await sendMutations(guest, [buildCheckIn(stand)])).toMatchObject([
      { status: "accepted" },
    ]);
  });

  test("on an archived stand", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    await sendAcceptedMutation(manager, lease.id, "stand.update", {
      id: stand.id,
      isArchived: true,
    });

    expect(await sendMutations(member, [buildCheckIn(stand)])).toMatchObject([
      { status: "accepted" },
    ]);
  });

  test("on an expired lease", async () => {
    const { stand, member } = await createTestLease(server, {
      plan: "expired",
    });

    expect(await sendMutations(member, [buildCheckIn(stand)])).toMatchObject([
      { status: "accepted" },
    ]);
  });
});

describe("one open check-in per user", () => {
  test("a new check-in closes the previous one at its own inAt", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    const { id } = await addCheckIn(member, stand, {
      createdAt: EARLIER_TIME,
    });

    await addCheckIn(member, stand, { createdAt: LATER_TIME });

    expect(await getCheckIn({ lease, manager }, id)).toMatchObject({
      outAt: LATER_TIME,
      closedBy: member.id,
    });
  });

  test("one phone's queue order overrides a clock that moved back", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    await addCheckIn(member, stand, { createdAt: LATER_TIME });

    const { id } = await addCheckIn(member, stand, {
      createdAt: EARLIER_TIME,
    });

    expect(await getCheckIn({ lease, manager }, id)).toMatchObject({
      inAt: LATER_TIME,
      outAt: null,
    });
  });

  test("an older check-in from another phone is stored already closed", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    const newer = await addCheckIn(member, stand, { createdAt: LATER_TIME });
    await sendAcceptedMutation(member, lease.id, "checkIn.close", {
      id: newer.id,
    });

    const { id } = await addCheckIn(member, stand, {
      createdAt: EARLIER_TIME,
      deviceId: randomUUID(),
    });

    expect(await getCheckIn({ lease, manager }, id)).toMatchObject({
      inAt: EARLIER_TIME,
      outAt: LATER_TIME,
    });
  });

  test("a tie between two phones goes to the later arrival", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    await addCheckIn(member, stand, { deviceId: randomUUID() });

    const { id } = await addCheckIn(member, stand, {
      deviceId: randomUUID(),
    });

    expect(await getCheckIn({ lease, manager }, id)).toMatchObject({
      outAt: null,
    });
  });
});

describe("a check-out", () => {
  test("never closes a later check-in", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    const earlier = await addCheckIn(member, stand, {
      createdAt: EARLIER_TIME,
    });
    const later = await addCheckIn(member, stand, { createdAt: LATER_TIME });

    await sendAcceptedMutation(member, lease.id, "checkIn.close", {
      id: earlier.id,
    });

    expect(await getCheckIn({ lease, manager }, later.id)).toMatchObject({
      outAt: null,
    });
  });

  test("changes nothing the second time", async () => {
    const { lease, stand, member } = await createTestLease(server);
    const { id } = await addCheckIn(member, stand);
    const { version } = await sendAcceptedMutation(
      member,
      lease.id,
      "checkIn.close",
      { id },
    );

    expect(
      await sendMutation(member, lease.id, "checkIn.close", { id }),
    ).toMatchObject({ status: "accepted", version });
  });

  test("is never before inAt", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    const { id } = await addCheckIn(member, stand, {
      createdAt: LATER_TIME,
    });

    await sendAcceptedMutation(
      member,
      lease.id,
      "checkIn.close",
      { id },
      { createdAt: EARLIER_TIME },
    );

    expect(await getCheckIn({ lease, manager }, id)).toMatchObject({
      outAt: LATER_TIME,
    });
  });

  test("by a manager records who did it", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    const { id } = await addCheckIn(member, stand);

    await sendAcceptedMutation(manager, lease.id, "checkIn.close", { id });

    expect(await getCheckIn({ lease, manager }, id)).toMatchObject({
      outAt: NOW,
      closedBy: manager.id,
    });
  });

  test("never happens by itself", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    const { id } = await addCheckIn(member, stand);

    server.setNow("2028-06-01T00:00:00Z");

    expect(await getCheckIn({ lease, manager }, id)).toMatchObject({
      outAt: null,
    });
  });
});
