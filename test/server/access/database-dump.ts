import { getTableName } from "drizzle-orm";
import { escapeLiteral } from "pg";

import { RECORD_TABLES } from "@server/db/record-tables";

import type { TestServer } from "../../fixtures/test-server";

/** In foreign-key order. `failed_attempts` is omitted, since a refusal can add to it. */
const TABLE_NAMES = [
  "users",
  "sessions",
  "password_resets",
  "mutation_results",
  "leases",
  "entitlements",
  ...Object.values(RECORD_TABLES).map(getTableName),
];

/** The rows of each table, as a JSON array. */
export type DatabaseDump = Record<string, string>;

export async function dumpDatabase(server: TestServer): Promise<DatabaseDump> {
  const columns = TABLE_NAMES.map((name) => {
    // A rejection stores a result too. Only those of check-ins are read again, to order them.
    const filter =
      name === "mutation_results"
        ? "where client_id in (select client_id from check_ins)"
        : "";
    return `(select coalesce(json_agg(item order by item), '[]')::text from ${name} item ${filter}) as ${name}`;
  });
  const [dump] = await server.runSql(`select ${columns.join(", ")}`);
  return dump;
}

export async function restoreDatabase(server: TestServer, dump: DatabaseDump) {
  const deletions = TABLE_NAMES.toReversed().map(
    (name) => `delete from ${name}`,
  );
  const insertions = Object.entries(dump).map(
    ([name, rows]) =>
      `insert into ${name} select * from json_populate_recordset(null::${name}, ${escapeLiteral(rows)})`,
  );
  await server.runSql([...deletions, ...insertions].join("; "));
}

export function listLeaseRows(dump: DatabaseDump, leaseId: string) {
  return Object.values(dump)
    .flatMap((rows) => JSON.parse(rows))
    .filter((row) => (row.lease_id ?? row.id) === leaseId);
}
