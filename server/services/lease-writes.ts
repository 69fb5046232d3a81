import { eq, sql } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import type { Executor } from "@server/db/database";
import { defineStatement } from "@server/db/prepared-statements";
import { getRecordColumns } from "@server/db/record-tables";
import { saveRecords } from "@server/db/save-records";
import { leases } from "@server/db/schema/leases";
import { awaitQueries, runPipelinedTransaction } from "@server/db/transaction";
import type { LeaseChanges } from "@server/sync/changes";
import type { RecordSet } from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";

import { createLeaseNotFoundError } from "./lease-access";

export interface LockedLease {
  transaction: Executor;
  lease: Lease;
  latestVersion: number;
}

export interface LeaseWrite<Result> {
  /** The new and changed records. If there are none, the lease keeps its version. */
  records: RecordSet;
  result: Result;
  /** A query already sent on the transaction. It shares a round trip with the records. */
  pendingQuery?: Promise<void>;
}

// FOR NO KEY UPDATE serializes writers, so versions commit in order.
const getLockStatement = defineStatement((executor) =>
  executor
    .select({
      lease: getRecordColumns(leases),
      latestVersion: leases.latestVersion,
    })
    .from(leases)
    .where(eq(leases.id, sql.placeholder("leaseId")))
    .for("no key update")
    .prepare("lock_lease"),
);

/** Returns the version that the lease has once `records` are saved. */
export function getResultingVersion(
  latestVersion: number,
  records: RecordSet,
): number {
  const hasRecords = Object.values(records).some(
    (collection) => collection.length > 0,
  );
  return hasRecords ? latestVersion + 1 : latestVersion;
}

async function saveChanges(
  { transaction, lease, latestVersion }: LockedLease,
  records: RecordSet,
): Promise<LeaseChanges | null> {
  const version = getResultingVersion(latestVersion, records);
  if (version === latestVersion) return null;

  await saveRecords(transaction, lease.id, version, records);
  const { seasonStart } = records.leases?.[0] ?? lease;
  return {
    sinceVersion: latestVersion,
    version,
    records,
    isWorkingSetExtended: seasonStart < lease.seasonStart,
  };
}

/**
 * The only way to change a lease's records. Locks the lease, saves the records that `buildWrite`
 * returns under the next version, and publishes them after the commit. `buildWrite` checks the
 * caller's access, queries only through `transaction`, and throws to roll back.
 */
export async function writeLease<Result>(
  { database, hub }: ServerContext,
  leaseId: string,
  buildWrite: (lockedLease: LockedLease) => Promise<LeaseWrite<Result>>,
): Promise<Result> {
  const write = await runPipelinedTransaction(
    database,
    async (transaction, pendingBegin) => {
      const [, [row]] = await awaitQueries([
        pendingBegin,
        getLockStatement(transaction).execute({ leaseId }),
      ]);
      if (!row) throw createLeaseNotFoundError();

      const lockedLease = { transaction, ...row };
      const { records, result, pendingQuery } = await buildWrite(lockedLease);
      const [changes] = await awaitQueries([
        saveChanges(lockedLease, records),
        pendingQuery,
      ]);
      return { changes, result };
    },
  );
  if (write.changes) hub.publishChanges(leaseId, write.changes);
  return write.result;
}

/** `writeLease` for a caller that needs no result besides the records that it saved. */
export function writeLeaseRecords<Records extends RecordSet>(
  context: ServerContext,
  leaseId: string,
  buildRecords: (lockedLease: LockedLease) => Promise<Records>,
): Promise<Records> {
  return writeLease(context, leaseId, async (lockedLease) => {
    const records = await buildRecords(lockedLease);
    return { records, result: records };
  });
}
