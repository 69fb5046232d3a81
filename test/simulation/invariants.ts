import { subDays } from "date-fns/subDays";

import { findOwnCheckIn } from "@/stores/own-check-in";
import { trimToWorkingSet } from "@/stores/working-set";
import type { ScopedCollectionName } from "@server/db/record-tables";
import { selectRecordsByIds } from "@server/db/select-records";
import type { LeaseRecords } from "@shared/records/collections";
import { CHECK_IN_HISTORY_DAY_COUNT } from "@shared/rules/working-set";

import { getSnapshot, type TestUser } from "../fixtures/test-api";
import type { QueuedWrite, SimulatedPhone } from "./simulated-phone";

const CREATED_COLLECTION_NAMES: Partial<
  Record<QueuedWrite["type"], ScopedCollectionName>
> = {
  "checkIn.create": "checkIns",
  "stand.create": "stands",
  "property.create": "properties",
  "reservation.create": "reservations",
  "task.create": "tasks",
  "workWeekend.create": "workWeekends",
  "message.create": "messages",
  "harvest.create": "harvests",
  "payment.create": "payments",
  "document.create": "documents",
};

async function isRemovedFromLease(user: TestUser, leaseId: string) {
  const [{ status }] = await user.server.runSql(
    "select status from memberships where user_id = $1 and lease_id = $2",
    [user.id, leaseId],
  );
  return status === "removed";
}

function listResults(phone: SimulatedPhone, { clientId }: QueuedWrite) {
  return phone.faultyNetwork.syncResults.filter(
    (result) => result.clientId === clientId,
  );
}

export function listAcceptedWrites(phone: SimulatedPhone) {
  return phone.queuedWrites.filter(
    (write) => listResults(phone, write)[0]?.status === "accepted",
  );
}

function getRecordId({ payload }: QueuedWrite) {
  return "id" in payload ? payload.id : null;
}

async function expectCreatedRecordCount(
  { server }: TestUser,
  write: QueuedWrite,
  expectedCount: number,
) {
  const collectionName = CREATED_COLLECTION_NAMES[write.type];
  const recordId = getRecordId(write);
  if (!collectionName || !recordId) return;
  const scope = { transaction: server.database, lease: { id: write.leaseId } };
  const records = await selectRecordsByIds(scope, collectionName, [recordId]);
  expect({ write, recordCount: records.length }).toEqual({
    write,
    recordCount: expectedCount,
  });
}

export async function expectWritesAppliedOnceOrRejected(phone: SimulatedPhone) {
  const { rejections } = phone.getUserServices().queueStore.getState();
  for (const write of phone.queuedWrites) {
    const [result, ...replayResults] = listResults(phone, write);
    // A second application would answer with a later version or with a rejection.
    for (const replayResult of replayResults)
      expect({ write, result: replayResult }).toEqual({ write, result });

    const isAccepted = result?.status === "accepted";
    await expectCreatedRecordCount(phone.user, write, isAccepted ? 1 : 0);

    // A removal purges the lease's queue and rejections.
    if (await isRemovedFromLease(phone.user, write.leaseId)) continue;
    const rejectionCount = rejections.filter(
      ({ mutation }) => mutation.clientId === write.clientId,
    ).length;
    expect({ write, rejectionCount }).toEqual({
      write,
      rejectionCount: isAccepted ? 0 : 1,
    });
  }
}

async function listOpenCheckInIds({ id, server }: TestUser) {
  const rows = await server.runSql(
    "select id from check_ins where user_id = $1 and out_at is null",
    [id],
  );
  return rows.map((row) => row.id);
}

/** The server holds at most one open check-in of the user, and it is the one that the phone shows. */
export async function expectOneOpenCheckInAtMost(phone: SimulatedPhone) {
  const ownCheckIn = findOwnCheckIn(
    phone.getUserServices().leaseViewStore.getState(),
  );
  expect(await listOpenCheckInIds(phone.user)).toEqual(
    ownCheckIn ? [ownCheckIn.checkIn.id] : [],
  );
}

/** For a user with one phone, only a check-out or a removal ends the last check-in, whatever the clock said. */
export async function expectLastCheckInOpen(
  phone: SimulatedPhone,
  allPhones: SimulatedPhone[],
) {
  const hasSecondPhone = allPhones.some(
    (other) => other !== phone && other.user === phone.user,
  );
  const checkIn = listAcceptedWrites(phone).findLast(
    ({ type }) => type === "checkIn.create",
  );
  if (hasSecondPhone || !checkIn) return;

  const isCheckedOut = allPhones
    .flatMap(listAcceptedWrites)
    .some(
      (write) =>
        write.type === "checkIn.close" &&
        getRecordId(write) === getRecordId(checkIn),
    );
  const isEnded =
    isCheckedOut || (await isRemovedFromLease(phone.user, checkIn.leaseId));
  expect(await listOpenCheckInIds(phone.user)).toEqual(
    isEnded ? [] : [getRecordId(checkIn)],
  );
}

function sortRecordsById(records: LeaseRecords) {
  return Object.entries(records).map(([name, collection]) => ({
    name,
    records: [...collection].sort((first, second) =>
      first.id.localeCompare(second.id),
    ),
  }));
}

/** A phone may hold more history than a snapshot: it trims only at launch, and relative to its newest check-in. */
function omitOldHistory(records: LeaseRecords, now: Date) {
  const cutoff = subDays(now, CHECK_IN_HISTORY_DAY_COUNT).toISOString();
  const checkIns = records.checkIns.filter(
    ({ outAt }) => outAt === null || outAt >= cutoff,
  );
  return trimToWorkingSet({ ...records, checkIns });
}

export async function expectLeaseToEqualSnapshot(
  phone: SimulatedPhone,
  leaseId: string,
) {
  if (await isRemovedFromLease(phone.user, leaseId)) {
    expect(phone.getView(leaseId)).toBeUndefined();
    return;
  }
  const snapshot = await getSnapshot(phone.user, leaseId);
  const view = phone.getView(leaseId);
  const now = phone.user.server.getNow();
  expect(view && sortRecordsById(omitOldHistory(view.records, now))).toEqual(
    sortRecordsById(snapshot.records),
  );
}

export async function expectRemovedLeasePurged(
  phone: SimulatedPhone,
  leaseId: string,
) {
  if (await isRemovedFromLease(phone.user, leaseId))
    expect(phone.storage.dumpContents()).not.toContain(leaseId);
}
