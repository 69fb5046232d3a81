import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import type {
  CancellationReason,
  Reservation,
  Slot,
} from "@shared/records/reservation";

import { instant } from "../column-types";
import { createLeaseScopedKeys, leaseScopedColumns } from "./leases";
import { createMemberForeignKey } from "./memberships";
import { createStandForeignKey } from "./stands";

export const reservations = pgTable(
  "reservations",
  {
    ...leaseScopedColumns,
    standId: uuid().notNull(),
    userId: uuid().notNull(),
    date: date().notNull(),
    slot: text().$type<Slot>().notNull(),
    status: text().$type<Reservation["status"]>().notNull(),
    createdAt: instant().notNull(),
    isCreatedOffline: boolean().notNull(),
    cancellationReason: text().$type<CancellationReason>(),
    isCancellationDismissed: boolean().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    createStandForeignKey(
      "reservations_stand_fk",
      table.leaseId,
      table.standId,
    ),
    createMemberForeignKey("reservations_user_fk", table.leaseId, table.userId),
    // An all-day reservation is in both indexes, so it conflicts with either half of the day.
    uniqueIndex("reservations_morning_unique")
      .on(table.leaseId, table.standId, table.date)
      .where(sql`${table.status} = 'active' and ${table.slot} <> 'pm'`),
    uniqueIndex("reservations_evening_unique")
      .on(table.leaseId, table.standId, table.date)
      .where(sql`${table.status} = 'active' and ${table.slot} <> 'am'`),
    index().on(table.leaseId, table.date, table.id),
    index("reservations_undismissed_index")
      .on(table.leaseId)
      .where(
        sql`${table.cancellationReason} <> 'holder' and not ${table.isCancellationDismissed}`,
      ),
  ],
);
