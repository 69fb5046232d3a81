import type { ServerContext } from "@server/context";
import { isPermanentDatabaseError } from "@server/db/errors";
import { awaitQueries } from "@server/db/transaction";
import { ApiError } from "@server/lib/api-error";
import { describeError } from "@server/lib/error-description";
import { LEASE_NOT_FOUND_MESSAGE } from "@server/services/lease-access";
import {
  getResultingVersion,
  writeLease,
  type LeaseWrite,
  type LockedLease,
} from "@server/services/lease-writes";
import type { MutationEnvelope, SyncResult } from "@shared/api/sync";
import { findMembership } from "@shared/lib/record-lookup";
import { mergeRecords } from "@shared/lib/record-merge";
import {
  applyMutation,
  type MutationOrigin,
} from "@shared/mutations/apply-mutation";
import type { parseMutation } from "@shared/mutations/mutation";
import {
  rejectMutation,
  type MutationOutcome,
} from "@shared/mutations/outcome";
import type { LeaseRecords, RecordSet } from "@shared/records/collections";

import { loadBatchRecords } from "./load-batch-records";
import {
  lockUserAndFindResults,
  saveMutationResults,
} from "./mutation-results";
import { closeSupersededCheckIns } from "./superseded-check-ins";

export interface BatchItem {
  envelope: MutationEnvelope;
  content: ReturnType<typeof parseMutation>;
}

/** Consecutive mutations from one phone for one lease, with distinct `clientId` values. */
export interface Batch {
  leaseId: string;
  userId: string;
  deviceId: string;
  items: BatchItem[];
}

interface BatchOutcome {
  results: SyncResult[];
  /** True if a check-in of the batch may supersede, or be superseded by, one in another lease. */
  mayAffectOtherLease: boolean;
}

const NOT_SAVED_REJECTION = rejectMutation(
  "not_saved",
  "The server couldn't save this change.",
);

function applyItem(
  { logger }: ServerContext,
  records: LeaseRecords,
  { envelope, content }: BatchItem,
  origin: MutationOrigin,
): MutationOutcome {
  if (!findMembership(records.memberships, origin.userId))
    return rejectMutation("not_found", LEASE_NOT_FOUND_MESSAGE);
  if (content.status === "rejected") return content;
  try {
    return applyMutation(records, { ...content.mutation, ...envelope }, origin);
  } catch (error) {
    // A pure function throws again on every retry, which would block the check-ins queued behind it.
    logger.error(
      { error: describeError(error), type: content.mutation.type },
      "Mutation threw",
    );
    return NOT_SAVED_REJECTION;
  }
}

async function buildBatchWrite(
  context: ServerContext,
  { transaction, lease, latestVersion }: LockedLease,
  { userId, deviceId, items }: Batch,
): Promise<LeaseWrite<BatchOutcome>> {
  const receivedAt = context.getNow().toISOString();
  const clientIds = items.map((item) => item.envelope.clientId);
  const mutations = items.flatMap(({ envelope, content }) =>
    content.status === "valid" ? [{ ...content.mutation, ...envelope }] : [],
  );
  // The queries run in this order, so the records are loaded under the user's lock.
  const [storedResults, storedRecords] = await awaitQueries([
    lockUserAndFindResults(transaction, userId, clientIds),
    loadBatchRecords({ transaction, lease, userId, receivedAt, mutations }),
  ]);
  const storedClientIds = new Set(
    storedResults.map((result) => result.clientId),
  );
  const newItems = items.filter(
    (item) => !storedClientIds.has(item.envelope.clientId),
  );
  // A replay counts too, in case the server stopped right after the first commit.
  const mayAffectOtherLease =
    mutations.some(({ type }) => type === "checkIn.create") &&
    (storedResults.length > 0 ||
      storedRecords.checkIns.some(({ leaseId }) => leaseId !== lease.id));
  if (newItems.length === 0)
    return {
      records: {},
      result: { results: storedResults, mayAffectOtherLease },
    };

  let records = storedRecords;
  let changedRecords: RecordSet = {};
  const newResults: SyncResult[] = [];
  for (const item of newItems) {
    const { clientId } = item.envelope;
    const outcome = applyItem(context, records, item, {
      userId,
      deviceId,
      receivedAt,
    });
    if (outcome.status === "rejected") {
      newResults.push({ clientId, ...outcome });
      continue;
    }
    records = mergeRecords(records, outcome.records);
    changedRecords = mergeRecords(changedRecords, outcome.records);
    newResults.push({
      clientId,
      status: "accepted",
      version: getResultingVersion(latestVersion, changedRecords),
    });
  }

  return {
    records: changedRecords,
    result: { results: [...storedResults, ...newResults], mayAffectOtherLease },
    pendingQuery: saveMutationResults(transaction, userId, newResults),
  };
}

async function writeBatch(
  context: ServerContext,
  batch: Batch,
): Promise<BatchOutcome> {
  try {
    return await writeLease(context, batch.leaseId, (lockedLease) =>
      buildBatchWrite(context, lockedLease, batch),
    );
  } catch (error) {
    // The ApiError of an unknown lease rejects its mutations, not the request.
    if (!(error instanceof ApiError)) throw error;
    const rejection = rejectMutation(error.code, error.message);
    const results = batch.items.map(({ envelope }) => ({
      clientId: envelope.clientId,
      ...rejection,
    }));
    return { results, mayAffectOtherLease: false };
  }
}

async function commitBatch(
  context: ServerContext,
  batch: Batch,
): Promise<SyncResult[]> {
  const { results, mayAffectOtherLease } = await writeBatch(context, batch);
  if (mayAffectOtherLease) await closeSupersededCheckIns(context, batch.userId);
  return results;
}

async function commitOrRejectItem(
  context: ServerContext,
  batch: Batch,
  item: BatchItem,
): Promise<SyncResult[]> {
  try {
    return await commitBatch(context, { ...batch, items: [item] });
  } catch (error) {
    if (!isPermanentDatabaseError(error)) throw error;
    context.logger.error(
      { error: describeError(error) },
      "Database refused a mutation",
    );
    return commitBatch(context, {
      ...batch,
      items: [{ ...item, content: NOT_SAVED_REJECTION }],
    });
  }
}

/**
 * Applies `batch` in one transaction and returns its results in any order. If the database refuses
 * it, the items are applied one at a time, so that only the faulty one is rejected. A transient
 * failure is thrown, and the phone retries.
 */
export async function applyBatch(
  context: ServerContext,
  batch: Batch,
): Promise<SyncResult[]> {
  try {
    return await commitBatch(context, batch);
  } catch (error) {
    if (!isPermanentDatabaseError(error)) throw error;
  }
  const results: SyncResult[] = [];
  for (const item of batch.items)
    results.push(...(await commitOrRejectItem(context, batch, item)));
  return results;
}
