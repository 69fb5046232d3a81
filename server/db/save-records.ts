import {
  eq,
  getTableColumns,
  sql,
  type SQL,
  type WithSubquery,
} from "drizzle-orm";
import { alias, type PgColumn, type PgTable } from "drizzle-orm/pg-core";

import type { RecordSet } from "@shared/records/collections";

import type { Executor } from "./database";
import { defineStatement } from "./prepared-statements";
import { RECORD_TABLES, SCOPED_COLLECTION_NAMES } from "./record-tables";
import { leases } from "./schema/leases";
import { memberships } from "./schema/memberships";
import { awaitQueries } from "./transaction";

const IMMUTABLE_COLUMN_NAMES = ["id", "leaseId", "createdVersion"];

const nextAccessVersion = sql`case
  when (${memberships.role}, ${memberships.status}) = (excluded.role, excluded.status)
  then ${memberships.accessVersion} else excluded.version end`;

/** Reads rows of `table` from one JSON parameter, so that one statement serves any row count. */
function buildRowSource(table: PgTable): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([name, column]) =>
      sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${sql.placeholder("rows")}) as (${sql.join(columnDefinitions, sql`, `)})`;
}

function buildConflictUpdate(table: PgTable): Record<string, PgColumn | SQL> {
  const update = Object.fromEntries(
    Object.entries(getTableColumns(alias(table, "excluded"))).filter(
      ([name]) => !IMMUTABLE_COLUMN_NAMES.includes(name),
    ),
  );
  return table === memberships
    ? { ...update, accessVersion: nextAccessVersion }
    : update;
}

/** Runs inside each upsert, which saves a statement. */
function buildVersionUpdate(executor: Executor): WithSubquery {
  return executor.$with("version_update").as(
    executor
      .update(leases)
      .set({ latestVersion: sql`${sql.placeholder("version")}` })
      .where(eq(leases.id, sql.placeholder("leaseId"))),
  );
}

const upserts = SCOPED_COLLECTION_NAMES.map((name) => {
  const { leaseId, id } = RECORD_TABLES[name];
  const table: PgTable = RECORD_TABLES[name];
  const getStatement = defineStatement((executor) =>
    executor
      .with(buildVersionUpdate(executor))
      .insert(table)
      .select(buildRowSource(table))
      .onConflictDoUpdate({
        target: [leaseId, id],
        set: buildConflictUpdate(table),
      })
      .prepare(`upsert_${name}`),
  );
  return { name, getStatement };
});

/**
 * Stores `records` as `version` of a locked lease. Collections are written in foreign-key order and
 * rows in array order, so a row that releases a unique key must precede the row that takes it.
 */
export async function saveRecords(
  transaction: Executor,
  leaseId: string,
  version: number,
  records: RecordSet,
): Promise<void> {
  const lease = records.leases?.[0];
  if (lease)
    await transaction
      .update(leases)
      .set({
        ...lease,
        version,
        latestVersion: version,
        workingSetVersion: sql`case when ${leases.seasonStart} > ${lease.seasonStart}
          then ${version} else ${leases.workingSetVersion} end`,
      })
      .where(eq(leases.id, leaseId));

  // A table ignores the fields for which it has no column.
  const serverFields = {
    leaseId,
    version,
    createdVersion: version,
    accessVersion: version,
  };
  const upsertQueries = upserts.flatMap(({ name, getStatement }) => {
    const rows = records[name]?.map((record) => ({
      ...record,
      ...serverFields,
    }));
    if (!rows?.length) return [];
    return getStatement(transaction).execute({
      leaseId,
      version,
      rows: JSON.stringify(rows),
    });
  });
  await awaitQueries(upsertQueries);
}
