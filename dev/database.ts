import { randomBytes } from "node:crypto";

import { Client, escapeIdentifier } from "pg";

import { addDefaultUser } from "@server/db/connection-url";

const DEFAULT_DATABASE_URL = "postgres://127.0.0.1:5432/standboard";

interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase: () => Promise<void>;
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server at `databaseUrl` and returns its row count. */
async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<number> {
  const client = new Client({
    connectionString: addDefaultUser(
      replaceDatabaseName(databaseUrl, "postgres"),
    ),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${error.message || error.code}).\n` +
        "Start it, or set DATABASE_URL to postgres://user:password@host:port/database.",
    );
  });
  try {
    const { rows } = await client.query(statement, values);
    return rows.length;
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const rowCount = await runMaintenanceStatement(
    databaseUrl,
    "SELECT 1 FROM pg_database WHERE datname = $1",
    [name],
  );
  if (rowCount > 0) return;
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${escapeIdentifier(name)}`,
  );
}

/** Creates an empty database with a unique name on the server of `getDatabaseUrl()`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `standboard_temp_${randomBytes(8).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name}`);
  return {
    databaseUrl,
    async dropDatabase() {
      await runMaintenanceStatement(
        databaseUrl,
        `DROP DATABASE ${name} WITH (FORCE)`,
      );
    },
  };
}
