import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type {
  Harvest,
  HarvestFlag,
  Sex,
  Species,
} from "@shared/records/harvest";

import { instant } from "../column-types";
import { createLeaseScopedKeys, leaseScopedColumns } from "./leases";
import { createMemberForeignKey } from "./memberships";
import { createStandForeignKey } from "./stands";

export const harvestRules = pgTable(
  "harvest_rules",
  {
    ...leaseScopedColumns,
    minPoints: integer(),
    doeQuotaPerMember: integer(),
  },
  createLeaseScopedKeys,
);

export const harvests = pgTable(
  "harvests",
  {
    ...leaseScopedColumns,
    userId: uuid().notNull(),
    species: text().$type<Species>().notNull(),
    sex: text().$type<Sex>().notNull(),
    points: integer(),
    spreadIn: doublePrecision(),
    weightLb: doublePrecision(),
    standId: uuid(),
    date: date().notNull(),
    tagNumber: text().notNull(),
    mediaId: uuid(),
    photoUrl: text(),
    flags: text().array().$type<HarvestFlag[]>().notNull(),
    reviewStatus: text().$type<Harvest["reviewStatus"]>().notNull(),
    reviewNote: text().notNull(),
    createdAt: instant().notNull(),
    isDeleted: boolean().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    createStandForeignKey("harvests_stand_fk", table.leaseId, table.standId),
    createMemberForeignKey("harvests_user_fk", table.leaseId, table.userId),
    index().on(table.leaseId, table.date, table.createdAt, table.id),
    index().on(table.leaseId, table.userId, table.date),
    index("harvests_flagged_index")
      .on(table.leaseId)
      .where(sql`${table.reviewStatus} = 'flagged'`),
    index().on(table.leaseId, table.mediaId).where(isNotNull(table.mediaId)),
  ],
);
