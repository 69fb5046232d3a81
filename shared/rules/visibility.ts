import type { Changes } from "@shared/api/sync";
import type { Instant } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordSet,
} from "@shared/records/collections";
import type { LeaseDocument } from "@shared/records/document";
import type { Harvest } from "@shared/records/harvest";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";
import type { Message } from "@shared/records/message";

import { getEffectivePlan } from "./plans";
import { isManager, isSelfOrManager, type Viewer } from "./roles";

export function redactLease(lease: Lease, viewer: Viewer, now: Instant): Lease {
  return {
    ...lease,
    plan: getEffectivePlan(lease, now),
    seasonDuesCents: isManager(viewer) ? lease.seasonDuesCents : null,
  };
}

function redactMembership(membership: Membership, viewer: Viewer): Membership {
  if (membership.userId === viewer.userId) return membership;
  return {
    ...membership,
    email: isManager(viewer) ? membership.email : null,
    blockedUserIds: [],
  };
}

function redactCheckIn(checkIn: CheckIn, viewer: Viewer): CheckIn {
  return checkIn.userId === viewer.userId
    ? checkIn
    : { ...checkIn, clientId: null, deviceId: null };
}

function redactMessage(message: Message, viewer: Viewer): Message {
  return {
    ...message,
    reporterIds: message.reporterIds.filter((userId) =>
      isSelfOrManager(viewer, userId),
    ),
  };
}

function redactHarvest(harvest: Harvest, viewer: Viewer): Harvest {
  return isSelfOrManager(viewer, harvest.userId)
    ? harvest
    : { ...harvest, reviewNote: "" };
}

/** For a guest, a document that became members-only is a deletion; one that always was is omitted. */
function filterDocuments(
  documents: LeaseDocument[],
  viewer: Viewer,
): LeaseDocument[] {
  if (viewer.role !== "guest") return documents;
  return documents
    .filter((document) => document.wasVisibleToGuests)
    .map((document) =>
      document.membersOnly ? { ...document, isDeleted: true } : document,
    );
}

/** Lists every collection, so that adding one does not compile until its visibility is decided. */
function selectVisibleRecords(
  records: RecordSet,
  viewer: Viewer,
  now: Instant,
): { [Name in CollectionName]: RecordSet[Name] } {
  return {
    leases: records.leases?.map((lease) => redactLease(lease, viewer, now)),
    memberships: records.memberships?.map((membership) =>
      redactMembership(membership, viewer),
    ),
    invites: isManager(viewer) ? records.invites : undefined,
    properties: records.properties,
    stands: records.stands,
    reservations: records.reservations,
    checkIns: records.checkIns?.map((checkIn) =>
      redactCheckIn(checkIn, viewer),
    ),
    tasks: records.tasks,
    workWeekends: records.workWeekends,
    messages: records.messages?.map((message) =>
      redactMessage(message, viewer),
    ),
    harvestRules: records.harvestRules,
    harvests: records.harvests?.map((harvest) =>
      redactHarvest(harvest, viewer),
    ),
    dues: records.dues?.filter((dues) => isSelfOrManager(viewer, dues.userId)),
    payments: records.payments?.filter((payment) =>
      isSelfOrManager(viewer, payment.userId),
    ),
    documents: records.documents && filterDocuments(records.documents, viewer),
  };
}

/**
 * Decides what an active member receives of `records`, for REST, catch-up and sockets alike.
 * Tombstones become `removedIds`, and a collection with nothing visible is omitted.
 */
export function getVisibleChanges(
  records: RecordSet,
  viewer: Viewer,
  now: Instant,
): Changes {
  const visibleRecords = selectVisibleRecords(records, viewer, now);
  const changes: Changes = { records: {}, removedIds: {} };
  for (const name of COLLECTION_NAMES) {
    const collection: { id: string; isDeleted?: boolean }[] | undefined =
      visibleRecords[name];
    if (!collection) continue;
    const undeletedRecords = collection.filter((record) => !record.isDeleted);
    const tombstones = collection.filter((record) => record.isDeleted);
    if (undeletedRecords.length > 0)
      Object.assign(changes.records, { [name]: undeletedRecords });
    if (tombstones.length > 0)
      changes.removedIds[name] = tombstones.map((record) => record.id);
  }
  return changes;
}
