import { eq, gt, max, sql } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import type { Executor } from "@server/db/database";
import { defineStatement } from "@server/db/prepared-statements";
import {
  getRecordColumns,
  RECORD_TABLES,
  SCOPED_COLLECTION_NAMES,
} from "@server/db/record-tables";
import { leases } from "@server/db/schema/leases";
import { selectRecords } from "@server/db/select-records";
import { runReadTransaction } from "@server/db/transaction";
import {
  createLeaseNotFoundError,
  requireMember,
  type LeaseAccess,
} from "@server/services/lease-access";
import type { ChangesResponse } from "@shared/api/sync";
import type { RecordSet } from "@shared/records/collections";
import { getVisibleChanges } from "@shared/rules/visibility";

import { loadWorkingSet } from "./working-set";

/** A phone that is further behind gets a snapshot, which omits the history that it would discard. */
const MAX_CATCH_UP_VERSION_COUNT = 1000;

/** The records that changed after `sinceVersion`, as of `version`, before visibility is applied. */
export interface LeaseChanges {
  sinceVersion: number;
  version: number;
  records: RecordSet;
  /** True if older records entered the working set, so that every phone needs a snapshot. */
  isWorkingSetExtended: boolean;
}

const getLeaseVersionsStatement = defineStatement((executor) =>
  executor
    .select({
      lease: getRecordColumns(leases),
      version: leases.version,
      latestVersion: leases.latestVersion,
      workingSetVersion: leases.workingSetVersion,
    })
    .from(leases)
    .where(eq(leases.id, sql.placeholder("leaseId")))
    .prepare("select_lease_versions"),
);

/** Selects the newest version of each collection, so that only the changed ones are queried. */
const getCollectionVersionsStatement = defineStatement((executor) => {
  const leaseId = sql.placeholder("leaseId");
  const fields = SCOPED_COLLECTION_NAMES.map((name) => {
    const table = RECORD_TABLES[name];
    const newestVersion = executor
      .select({ version: max(table.version) })
      .from(table)
      .where(eq(table.leaseId, leaseId));
    return [name, sql<number | null>`${newestVersion}`] as const;
  });
  return executor
    .select(Object.fromEntries(fields))
    .from(leases)
    .where(eq(leases.id, leaseId))
    .prepare("select_collection_versions");
});

/** `transaction` must be a read transaction, so that the records match the version. */
export async function loadLeaseChanges(
  transaction: Executor,
  leaseId: string,
  sinceVersion: number,
): Promise<LeaseChanges> {
  const [row] = await getLeaseVersionsStatement(transaction).execute({
    leaseId,
  });
  if (!row) throw createLeaseNotFoundError();
  const { lease, latestVersion, workingSetVersion } = row;
  const range = {
    sinceVersion,
    version: latestVersion,
    isWorkingSetExtended: workingSetVersion > sinceVersion,
  };
  if (latestVersion <= sinceVersion) return { ...range, records: {} };

  const records: RecordSet = {
    leases: row.version > sinceVersion ? [lease] : [],
  };
  const [collectionVersions] = await getCollectionVersionsStatement(
    transaction,
  ).execute({ leaseId });
  for (const name of SCOPED_COLLECTION_NAMES) {
    if ((collectionVersions?.[name] ?? 0) <= sinceVersion) continue;
    const isChanged = gt(RECORD_TABLES[name].version, sinceVersion);
    Object.assign(records, {
      [name]: await selectRecords({ transaction, lease }, name, isChanged),
    });
  }
  return { ...range, records };
}

/** A new role changes which old records are visible. A phone is ahead after a backup is restored. */
function canCatchUp(
  { accessVersion, workingSetVersion, latestVersion }: LeaseAccess,
  sinceVersion: number,
): boolean {
  return (
    sinceVersion >= Math.max(accessVersion, workingSetVersion) &&
    sinceVersion <= latestVersion &&
    latestVersion - sinceVersion <= MAX_CATCH_UP_VERSION_COUNT
  );
}

/** Returns what changed for the user after `sinceVersion`, or a snapshot where that would not suffice. */
export function getChanges(
  { database, getNow }: ServerContext,
  leaseId: string,
  userId: string,
  sinceVersion: number | undefined,
): Promise<ChangesResponse> {
  return runReadTransaction(database, async (transaction) => {
    const access = await requireMember(transaction, leaseId, userId);
    const { lease, viewer, latestVersion: version } = access;
    const now = getNow();

    if (sinceVersion !== undefined && canCatchUp(access, sinceVersion)) {
      const { records } = await loadLeaseChanges(
        transaction,
        leaseId,
        sinceVersion,
      );
      return {
        version,
        isSnapshot: false,
        ...getVisibleChanges(records, viewer, now.toISOString()),
      };
    }
    const workingSet = await loadWorkingSet(transaction, lease, now);
    const { records } = getVisibleChanges(
      workingSet,
      viewer,
      now.toISOString(),
    );
    return { version, isSnapshot: true, records, removedIds: {} };
  });
}
