import { getTableColumns, type Table } from "drizzle-orm";

import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
} from "@shared/records/collections";

import { checkIns } from "./schema/check-ins";
import { documents } from "./schema/documents";
import { dues, payments } from "./schema/dues";
import { harvestRules, harvests } from "./schema/harvests";
import { properties } from "./schema/leases";
import { invites, memberships } from "./schema/memberships";
import { messages } from "./schema/messages";
import { reservations } from "./schema/reservations";
import { stands } from "./schema/stands";
import { tasks } from "./schema/tasks";
import { workWeekends } from "./schema/work-weekends";

/** Every collection whose records have a `leaseId`. */
export type ScopedCollectionName = Exclude<CollectionName, "leases">;

export const SCOPED_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (name) => name !== "leases",
);

/** Does not compile unless each table has a column for every field of its record. */
export const RECORD_TABLES = {
  memberships,
  invites,
  properties,
  stands,
  reservations,
  checkIns,
  tasks,
  workWeekends,
  messages,
  harvestRules,
  harvests,
  dues,
  payments,
  documents,
} satisfies {
  [Name in ScopedCollectionName]: { $inferSelect: RecordTypes[Name] };
};

const SERVER_COLUMN_NAMES = [
  "version",
  "createdVersion",
  "accessVersion",
  "latestVersion",
  "workingSetVersion",
  "deletedAt",
] as const;

/** Returns the columns of `table` that make up its record. */
export function getRecordColumns<RecordTable extends Table>(
  table: RecordTable,
): Omit<RecordTable["_"]["columns"], (typeof SERVER_COLUMN_NAMES)[number]> {
  const columns = { ...getTableColumns(table) };
  for (const name of SERVER_COLUMN_NAMES) delete columns[name];
  return columns;
}
