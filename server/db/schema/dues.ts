import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "../column-types";
import { createLeaseScopedKeys, leaseScopedColumns } from "./leases";
import { createMemberForeignKey } from "./memberships";

export const dues = pgTable(
  "dues",
  {
    ...leaseScopedColumns,
    userId: uuid().notNull(),
    season: text().notNull(),
    amountCents: integer().notNull(),
    isAdjusted: boolean().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    createMemberForeignKey("dues_user_fk", table.leaseId, table.userId),
    uniqueIndex("dues_season_user_unique").on(
      table.leaseId,
      table.season,
      table.userId,
    ),
  ],
);

export const payments = pgTable(
  "payments",
  {
    ...leaseScopedColumns,
    userId: uuid().notNull(),
    season: text().notNull(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    method: text().notNull(),
    voidReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    createMemberForeignKey("payments_user_fk", table.leaseId, table.userId),
    index().on(table.leaseId, table.date, table.createdAt, table.id),
    index().on(table.leaseId, table.userId),
  ],
);
