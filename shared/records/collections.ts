import type { CheckIn } from "./check-in";
import type { LeaseDocument } from "./document";
import type { Dues, Payment } from "./dues";
import type { Harvest, HarvestRule } from "./harvest";
import type { Lease, Property } from "./lease";
import type { Invite, Membership } from "./membership";
import type { Message } from "./message";
import type { Reservation } from "./reservation";
import type { Stand } from "./stand";
import type { Task } from "./task";
import type { WorkWeekend } from "./work-weekend";

export interface RecordTypes {
  leases: Lease;
  memberships: Membership;
  invites: Invite;
  properties: Property;
  stands: Stand;
  reservations: Reservation;
  checkIns: CheckIn;
  tasks: Task;
  workWeekends: WorkWeekend;
  messages: Message;
  harvestRules: HarvestRule;
  harvests: Harvest;
  dues: Dues;
  payments: Payment;
  documents: LeaseDocument;
}

export type CollectionName = keyof RecordTypes;

/** In foreign-key order: a collection follows those that it references. */
export const COLLECTION_NAMES: CollectionName[] = [
  "leases",
  "memberships",
  "invites",
  "properties",
  "stands",
  "reservations",
  "checkIns",
  "tasks",
  "workWeekends",
  "messages",
  "harvestRules",
  "harvests",
  "dues",
  "payments",
  "documents",
];

/** Records of one lease: the working set on a phone, or the rows loaded for a batch on the server. */
export type LeaseRecords = { [Name in CollectionName]: RecordTypes[Name][] };

/** Changed records. A collection with no change is omitted. */
export type RecordSet = Partial<LeaseRecords>;

export type RemovedIds = Partial<Record<CollectionName, string[]>>;

export const EMPTY_LEASE_RECORDS: LeaseRecords = {
  leases: [],
  memberships: [],
  invites: [],
  properties: [],
  stands: [],
  reservations: [],
  checkIns: [],
  tasks: [],
  workWeekends: [],
  messages: [],
  harvestRules: [],
  harvests: [],
  dues: [],
  payments: [],
  documents: [],
};
