import { eq, sql } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import type { Executor } from "@server/db/database";
import { getRecordColumns } from "@server/db/record-tables";
import { saveRecords } from "@server/db/save-records";
import { leases } from "@server/db/schema/leases";
import { defineStatement, runTransaction } from "@server/db/transaction";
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
  const { result, ...changes } = await runTransaction(
    database,
    async (transaction) => {
      const [row] = await getLockStatement(transaction).execute({ leaseId });
      if (!row) throw createLeaseNotFoundError();

      const write = await buildWrite({ transaction, ...row });
      const version = getResultingVersion(row.latestVersion, write.records);
      if (version > row.latestVersion)
        await saveRecords(transaction, leaseId, version, write.records);
      return { ...write, sinceVersion: row.latestVersion, version };
    },
  );
  if (changes.version > changes.sinceVersion)
    hub.publishChanges(leaseId, changes);
  return result;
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
