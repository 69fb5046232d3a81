import { isNull } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { instant } from "../column-types";
import { createLeaseScopedKeys, leaseScopedColumns } from "./leases";
import { createMemberForeignKey } from "./memberships";
import { createStandForeignKey } from "./stands";

export const checkIns = pgTable(
  "check_ins",
  {
    ...leaseScopedColumns,
    standId: uuid().notNull(),
    userId: uuid().notNull(),
    inAt: instant().notNull(),
    outAt: instant(),
    expectedOutAt: instant(),
    note: text().notNull(),
    closedBy: uuid(),
    clientId: uuid().notNull(),
    deviceId: uuid().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    createStandForeignKey("check_ins_stand_fk", table.leaseId, table.standId),
    createMemberForeignKey("check_ins_user_fk", table.leaseId, table.userId),
    createMemberForeignKey(
      "check_ins_closed_by_fk",
      table.leaseId,
      table.closedBy,
    ),
    uniqueIndex("check_ins_open_unique")
      .on(table.userId, table.leaseId)
      .where(isNull(table.outAt)),
    index().on(table.userId, table.inAt),
    index().on(table.leaseId, table.outAt),
    index().on(table.leaseId, table.inAt, table.id),
    index().on(table.leaseId, table.standId, table.inAt, table.id),
  ],
);
