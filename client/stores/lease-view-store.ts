import { createStore } from "zustand/vanilla";

import { memoizeByIdentity } from "@/lib/memoize";
import { findMembership } from "@shared/lib/record-lookup";
import {
  listTombstoneIds,
  mergeRecords,
  removeRecords,
} from "@shared/lib/record-merge";
import {
  applyMutation,
  type LeaseMutation,
} from "@shared/mutations/apply-mutation";
import type { MutationOutcome } from "@shared/mutations/outcome";
import type { Instant } from "@shared/records/base";
import type { LeaseRecords } from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";

import type { LeaseCache } from "./lease-cache";
import type { ConfirmedLease } from "./lease-cache-storage";
import type { ReadonlyStore } from "./persisted-store";
import type { QueueItem, QueueState } from "./queue-store";

export interface DeviceIdentity {
  userId: string;
  deviceId: string;
}

/** What screens render: the confirmed state with the queued mutations applied on top. */
export interface LeaseView {
  lease: Lease;
  membership: Membership;
  records: LeaseRecords;
  /** Ids of the records changed by a mutation that the server has not answered. */
  pendingIds: Set<string>;
  /** True if the last check-in in the queue is on this lease. */
  hasLastQueuedCheckIn: boolean;
}

/** Keyed by lease id. */
export type LeaseViews = Record<string, LeaseView>;

/** Only the server can correct a slow clock. Until it does, a queued check-in counts as the user's newest. */
function getLocalCreatedAt(
  { checkIns }: LeaseRecords,
  { type, createdAt }: LeaseMutation,
  userId: string,
): Instant {
  if (type !== "checkIn.create") return createdAt;
  return checkIns
    .filter((checkIn) => checkIn.userId === userId)
    .reduce((latest, { inAt }) => (inAt > latest ? inAt : latest), createdAt);
}

export function applyMutationLocally(
  records: LeaseRecords,
  mutation: LeaseMutation,
  identity: DeviceIdentity,
): MutationOutcome {
  const createdAt = getLocalCreatedAt(records, mutation, identity.userId);
  return applyMutation(
    records,
    { ...mutation, createdAt },
    { ...identity, receivedAt: createdAt },
  );
}

// Memoized, so that a new mutation does not apply the whole queue again. Null if the mutation fails.
const applyQueuedMutation = memoizeByIdentity(
  (
    mutation: LeaseMutation,
    records: LeaseRecords,
    identity: DeviceIdentity,
  ): { records: LeaseRecords; changedIds: string[] } | null => {
    const outcome = applyMutationLocally(records, mutation, identity);
    if (outcome.status === "rejected") return null;
    return {
      records: removeRecords(
        mergeRecords(records, outcome.records),
        listTombstoneIds(outcome.records),
      ),
      changedIds: Object.values(outcome.records)
        .flat()
        .map(({ id }) => id),
    };
  },
);

function buildLeaseView(
  leaseId: string,
  confirmed: ConfirmedLease,
  items: QueueItem[],
  identity: DeviceIdentity,
): LeaseView | null {
  let records = confirmed.records;
  const pendingIds = new Set<string>();

  for (const { mutation, acceptedVersion } of items) {
    const isConfirmed =
      acceptedVersion !== null && acceptedVersion <= confirmed.version;
    if (mutation.leaseId !== leaseId || isConfirmed) continue;
    const result = applyQueuedMutation(mutation, records, identity);
    // Only the server's rejection is final, so a mutation that fails here stays queued.
    if (!result) continue;
    records = result.records;
    if (acceptedVersion !== null) continue;
    for (const id of result.changedIds) pendingIds.add(id);
  }

  const [lease] = records.leases;
  const membership = findMembership(records.memberships, identity.userId);
  if (!lease || !membership) return null;
  const lastCheckInItem = items.findLast(
    ({ mutation }) => mutation.type === "checkIn.create",
  );
  const hasLastQueuedCheckIn = lastCheckInItem?.mutation.leaseId === leaseId;
  return { lease, membership, records, pendingIds, hasLastQueuedCheckIn };
}

export function createLeaseViewStore(
  leaseCache: LeaseCache,
  queueStore: ReadonlyStore<QueueState>,
  identity: DeviceIdentity,
): ReadonlyStore<LeaseViews> {
  function buildLeaseViews(): LeaseViews {
    const views: LeaseViews = {};
    for (const [leaseId, confirmed] of Object.entries(leaseCache.getState())) {
      const view = buildLeaseView(
        leaseId,
        confirmed,
        queueStore.getState().items,
        identity,
      );
      if (view) views[leaseId] = view;
    }
    return views;
  }

  const store = createStore(buildLeaseViews);
  leaseCache.subscribe(() => store.setState(buildLeaseViews(), true));
  queueStore.subscribe(() => store.setState(buildLeaseViews(), true));
  return store;
}
