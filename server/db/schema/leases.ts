import { getTableName } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from "drizzle-orm/pg-core";

import type { Coordinate } from "@shared/records/base";
import type { Plan } from "@shared/records/lease";

import { instant } from "../column-types";
import { users } from "./accounts";

export const leases = pgTable("leases", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  state: text().notNull(),
  timeZone: text().notNull(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  plan: text().$type<Plan>().notNull(),
  trialEndsAt: instant().notNull(),
  planExpiresAt: instant(),
  planRenewsAt: instant(),
  bookingWindowDays: integer().notNull(),
  weeklyHuntLimit: integer(),
  canGuestsReserve: boolean().notNull(),
  checkoutReminderMinutesAfterSunset: integer().notNull(),
  season: text().notNull(),
  seasonStart: date().notNull(),
  seasonEnd: date().notNull(),
  seasonDuesCents: integer(),
  /** The version that last changed the fields above. */
  version: integer().notNull().default(0),
  /** The version of the newest write to any record of the lease. */
  latestVersion: integer().notNull().default(0),
  /** The version that last moved `seasonStart` back, which adds unchanged records to the working set. */
  workingSetVersion: integer().notNull().default(0),
  /** A deleted lease keeps this row and its removed memberships, so that phones learn to purge it. */
  deletedAt: instant(),
});

export const leaseScopedColumns = {
  id: uuid().notNull(),
  leaseId: uuid()
    .notNull()
    .references(() => leases.id),
  /** The lease version that last changed the row. */
  version: integer().notNull(),
  createdVersion: integer().notNull(),
};

/** The primary key includes `leaseId`, so an id chosen by a phone cannot overwrite another lease's row. */
export function createLeaseScopedKeys(
  table: Record<"id" | "leaseId" | "version", ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  const tableName = getTableName(table.id.table);
  return [
    primaryKey({
      name: `${tableName}_pkey`,
      columns: [table.leaseId, table.id],
    }),
    index().on(table.leaseId, table.version),
  ];
}

export const properties = pgTable(
  "properties",
  {
    ...leaseScopedColumns,
    name: text().notNull(),
    boundary: jsonb().$type<Coordinate[]>().notNull(),
  },
  createLeaseScopedKeys,
);
