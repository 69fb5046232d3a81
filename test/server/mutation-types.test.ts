import { randomUUID } from "node:crypto";

import { mutationSchema, type MutationType } from "@shared/mutations/mutation";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutations,
} from "../fixtures/test-api";
import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { expectEventsToMatchSnapshot } from "../fixtures/test-socket";

const TODAY = "2027-11-01";

const server = setUpTestServer();

/** One mutation of each type, in an order in which the lease's owner can make them all. */
function buildMutations({ lease, stand, member, guest }: TestLease) {
  // Ids are unique per collection, so one serves them all.
  const id = randomUUID();
  const { season } = lease;
  const userId = member.id;
  const payloads: Record<MutationType, object> = {
    "lease.update": { weeklyHuntLimit: 3 },
    "property.create": { id, name: "River Tract" },
    "property.update": {
      id,
      boundary: [
        { lat: 30, lng: -99 },
        { lat: 30.1, lng: -99 },
        { lat: 30, lng: -99.1 },
      ],
    },
    "stand.create": {
      id,
      propertyId: id,
      name: "North Feeder",
      type: "feeder",
      lat: 30.01,
      lng: -99.01,
      reservable: true,
    },
    "checkIn.create": { id, standId: stand.id },
    "checkIn.update": { id, note: 'With "Eli" \\ 🦌' },
    "checkIn.close": { id },
    "reservation.create": { id, standId: id, date: TODAY, slot: "pm" },
    "reservation.cancel": { id },
    "reservation.dismissCancellation": { id },
    "stand.update": { id, attributes: { feedTimes: ["07:00"] } },
    "task.create": {
      id,
      type: "feeder",
      title: "Fill",
      dueDate: TODAY,
      standId: id,
      assigneeId: userId,
    },
    "task.update": { id, repeatDays: 10 },
    "task.release": { id },
    "task.claim": { id },
    "task.complete": { id, mediaId: randomUUID(), cornLbs: 50.5 },
    "task.delete": { id },
    "task.log": {
      id: randomUUID(),
      standId: id,
      mediaId: randomUUID(),
      cornLbs: 100,
    },
    "workWeekend.create": { id, date: TODAY, title: "Lanes" },
    "workWeekend.update": { id, notes: "Bring a saw" },
    "workWeekend.setRsvp": { id, answer: "yes" },
    "workWeekend.setAttendance": { id, userId, hasAttended: true },
    "workWeekend.delete": { id },
    "message.create": { id, channel: "camp", text: "Hogs at the tank" },
    "message.report": { id },
    "message.dismissReports": { id },
    "message.delete": { id },
    "harvestRule.update": { minPoints: 8, doeQuotaPerMember: 2 },
    "harvest.create": {
      id,
      species: "whitetail",
      sex: "m",
      date: TODAY,
      points: 6,
    },
    "harvest.update": { id, spreadIn: 13.25, standId: stand.id },
    "harvest.review": { id, reviewStatus: "upheld", reviewNote: "Young" },
    "harvest.delete": { id },
    "dues.bulkUpdate": { season, amountCents: 30_000 },
    "dues.adjust": { season, userId, amountCents: 15_000 },
    "payment.create": {
      id,
      userId,
      season,
      amountCents: 10_000,
      date: TODAY,
      method: "Check",
    },
    "payment.void": { id, voidReason: "Bounced" },
    "document.create": {
      id,
      kind: "gate",
      title: "Gate",
      body: "4417",
      membersOnly: false,
    },
    "document.update": { id, standId: stand.id },
    "document.delete": { id },
    "membership.setBlocked": { userId, isBlocked: true },
    "membership.changeRole": { userId, role: "manager" },
    "membership.remove": { userId: guest.id },
    "membership.transferOwnership": { userId },
    "lease.startNextSeason": { currentSeason: season },
  };
  return Object.entries(payloads).map(([type, payload]) => ({
    leaseId: lease.id,
    type: type as MutationType,
    payload,
  }));
}

test("one batch with every mutation type is accepted under one version", async () => {
  const testLease = await createTestLease(server, {
    today: TODAY,
    plan: "ranch",
  });
  const { version } = await getSnapshot(testLease.manager, testLease.lease.id);

  const results = await sendMutations(
    testLease.manager,
    buildMutations(testLease),
  );

  expect(results).toMatchObject(
    mutationSchema.options.map(() => ({
      status: "accepted",
      version: version + 1,
    })),
  );
});

test.each(["manager", "member"] as const)(
  "sent alone, each type's event brings a %s up to date",
  async (role) => {
    const testLease = await createTestLease(server, {
      today: TODAY,
      plan: "ranch",
    });
    // A new season shrinks the snapshot, which phones do by pruning and not through an event.
    const mutations = buildMutations(testLease).filter(
      ({ type }) => type !== "lease.startNextSeason",
    );

    for (const { leaseId, type, payload } of mutations) {
      const events = await expectEventsToMatchSnapshot(
        testLease[role],
        leaseId,
        () => sendAcceptedMutation(testLease.manager, leaseId, type, payload),
      );

      expect({ type, eventCount: events.length }).toEqual({
        type,
        eventCount: 1,
      });
    }
  },
);
