import { selectRecordsByIds } from "@server/db/select-records";
import { awaitQueries } from "@server/db/transaction";
import { findActiveMembership } from "@shared/lib/record-lookup";
import {
  EMPTY_LEASE_RECORDS,
  type LeaseRecords,
} from "@shared/records/collections";

import { listTargetIds, type BatchScope } from "./loaders/batch-scope";
import { loadCheckIns } from "./loaders/check-ins";
import { loadDues } from "./loaders/dues";
import { loadHarvestRules, loadHarvests } from "./loaders/harvests";
import { loadMemberships } from "./loaders/memberships";
import { loadReservations } from "./loaders/reservations";
import { loadProperties, loadStands } from "./loaders/stands";
import { loadTasks } from "./loaders/tasks";

/**
 * Loads every stored record that the batch's mutations read. A loader sends no query unless a
 * mutation needs it, and allows for earlier mutations of the batch changing the lease's settings.
 */
export async function loadBatchRecords(
  scope: BatchScope,
): Promise<LeaseRecords> {
  const leases = [scope.lease];
  const reservations = await loadReservations(scope);
  const tasks = await loadTasks(scope);
  const [memberships, stands, checkIns] = await awaitQueries([
    loadMemberships(scope, tasks),
    loadStands(scope),
    loadCheckIns(scope, reservations),
  ]);
  if (!findActiveMembership(memberships, scope.userId))
    return { ...EMPTY_LEASE_RECORDS, leases, memberships };

  return {
    leases,
    memberships,
    invites: [],
    properties: await loadProperties(scope),
    stands,
    reservations,
    checkIns,
    tasks,
    workWeekends: await selectRecordsByIds(
      scope,
      "workWeekends",
      listTargetIds(scope, "workWeekend"),
    ),
    messages: await selectRecordsByIds(
      scope,
      "messages",
      listTargetIds(scope, "message"),
    ),
    harvestRules: await loadHarvestRules(scope),
    harvests: await loadHarvests(scope),
    dues: await loadDues(scope),
    payments: await selectRecordsByIds(
      scope,
      "payments",
      listTargetIds(scope, "payment"),
    ),
    documents: await selectRecordsByIds(
      scope,
      "documents",
      listTargetIds(scope, "document"),
    ),
  };
}
