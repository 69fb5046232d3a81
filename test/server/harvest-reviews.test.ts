import {
  getChanges,
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
  type TestUser,
} from "../fixtures/test-api";
import {
  addFlaggedBuck,
  addHarvest,
  approveHarvest,
  fetchHarvest,
  setHarvestRule,
} from "../fixtures/test-harvests";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../fixtures/test-lease";
import { createSignedInPhone } from "../fixtures/test-phone";
import { setUpTestServer } from "../fixtures/test-server";
import { openLeaseSocket } from "../fixtures/test-socket";
import { listItems } from "./server-actions";

const NOTE = "Old cull buck";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-20" });
});

function updateHarvest(payload: object) {
  return sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "harvest.update",
    payload,
  );
}

test("a hunter cannot review their own harvest", async () => {
  const id = await addFlaggedBuck(testLease);

  const result = await sendMutation(
    testLease.member,
    testLease.lease.id,
    "harvest.review",
    { id, reviewStatus: "approved" },
  );

  expect(result).toMatchObject({ code: "forbidden" });
});

test("an unflagged harvest cannot be reviewed", async () => {
  const id = await addHarvest(testLease);

  await expect(approveHarvest(testLease, id)).rejects.toThrow(
    "harvest_not_flagged",
  );
});

test("a review persists through an edit that keeps the flags", async () => {
  const id = await addFlaggedBuck(testLease);
  await approveHarvest(testLease, id, NOTE);

  await updateHarvest({ id, points: 7 });

  expect(await fetchHarvest(testLease, id)).toMatchObject({
    reviewStatus: "approved",
    reviewNote: NOTE,
  });
});

test("a doe's review persists when the hunter logs another doe", async () => {
  await setHarvestRule(testLease, { doeQuotaPerMember: 0 });
  const id = await addHarvest(testLease, { date: "2027-11-10" });
  await approveHarvest(testLease, id, NOTE);

  await addHarvest(testLease, { date: "2027-11-05" });

  expect(await fetchHarvest(testLease, id)).toMatchObject({
    reviewStatus: "approved",
    reviewNote: NOTE,
  });
});

test("an edit that removes the flag clears the review", async () => {
  const id = await addFlaggedBuck(testLease);
  await approveHarvest(testLease, id, NOTE);

  await updateHarvest({ id, points: 8 });

  expect(await fetchHarvest(testLease, id)).toMatchObject({
    reviewStatus: "none",
    reviewNote: "",
  });
});

test("an edit that replaces the flag needs a new review", async () => {
  await setHarvestRule(testLease, { minPoints: 8, doeQuotaPerMember: 0 });
  const id = await addHarvest(testLease, { sex: "m", points: 6 });
  await approveHarvest(testLease, id, NOTE);

  await updateHarvest({ id, sex: "f" });

  expect(await fetchHarvest(testLease, id)).toMatchObject({
    flags: ["over doe quota"],
    reviewStatus: "flagged",
    reviewNote: "",
  });
});

describe("a review note", () => {
  /** Reviews the member's buck and returns the read paths on which `viewer` receives the note. */
  async function listPathsWithNote(viewer: TestUser) {
    const leaseId = testLease.lease.id;
    const id = await addFlaggedBuck(testLease);
    const socket = await openLeaseSocket(viewer, leaseId);
    const { version } = await approveHarvest(testLease, id, NOTE);
    await socket.waitForVersion(version);
    socket.close();

    return Object.entries({
      page: await listItems(viewer, leaseId, "harvests"),
      snapshot: await getSnapshot(viewer, leaseId),
      catchUp: await getChanges(viewer, leaseId, version - 1),
      socket: socket.events,
    })
      .filter(([, response]) => JSON.stringify(response).includes(NOTE))
      .map(([path]) => path);
  }

  const ALL_PATHS = ["page", "snapshot", "catchUp", "socket"];

  test("reaches the hunter on every path", async () => {
    expect(await listPathsWithNote(testLease.member)).toEqual(ALL_PATHS);
  });

  test("reaches another manager on every path", async () => {
    const manager = await addMember(testLease, { role: "manager" });

    expect(await listPathsWithNote(manager)).toEqual(ALL_PATHS);
  });

  test.each(["member", "guest"] as const)(
    "reaches another %s on no path",
    async (role) => {
      const viewer = await addMember(testLease, { role });

      expect(await listPathsWithNote(viewer)).toEqual([]);
    },
  );

  test("is removed from a demoted manager's stored cache", async () => {
    const { lease, manager: owner } = testLease;
    await approveHarvest(testLease, await addFlaggedBuck(testLease), NOTE);
    const manager = await addMember(testLease, { role: "manager" });
    const phone = await createSignedInPhone(manager, lease.id);

    await sendAcceptedMutation(owner, lease.id, "membership.changeRole", {
      userId: manager.id,
      role: "member",
    });
    await phone.getUserServices().syncNow();
    phone.network.setOffline(true);
    await phone.restartApp();

    expect(phone.getView(lease.id)?.records.harvests).toMatchObject([
      { reviewStatus: "approved", reviewNote: "" },
    ]);
  });
});
