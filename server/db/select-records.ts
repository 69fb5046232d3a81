import { and, eq, inArray, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { RecordTypes } from "@shared/records/collections";

import type { Executor } from "./database";
import {
  getRecordColumns,
  RECORD_TABLES,
  type ScopedCollectionName,
} from "./record-tables";

export interface LeaseScope {
  transaction: Executor;
  lease: { id: string };
}

/** Returns the lease's records that match `condition`, tombstones included. */
export async function selectRecords<Name extends ScopedCollectionName>(
  { transaction, lease }: LeaseScope,
  name: Name,
  condition?: SQL,
  {
    orderBy = [],
    limit,
  }: { orderBy?: (PgColumn | SQL)[]; limit?: number } = {},
): Promise<RecordTypes[Name][]> {
  const table: PgTable = RECORD_TABLES[name];
  const query = transaction
    .select(getRecordColumns(table))
    .from(table)
    .where(and(eq(RECORD_TABLES[name].leaseId, lease.id), condition))
    .orderBy(...orderBy);
  const rows: unknown[] = await (limit === undefined
    ? query
    : query.limit(limit));
  // Drizzle cannot infer the row of a generic table; RECORD_TABLES checks it instead.
  return rows as RecordTypes[Name][];
}

export async function selectRecordsByIds<Name extends ScopedCollectionName>(
  scope: LeaseScope,
  name: Name,
  ids: string[],
): Promise<RecordTypes[Name][]> {
  if (ids.length === 0) return [];
  return selectRecords(scope, name, inArray(RECORD_TABLES[name].id, ids));
}
