import {
  boolean,
  doublePrecision,
  foreignKey,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from "drizzle-orm/pg-core";

import type { StandType } from "@shared/records/stand";
import type { StandAttributes } from "@shared/records/stand-attributes";

import {
  createLeaseScopedKeys,
  leaseScopedColumns,
  properties,
} from "./leases";

export const stands = pgTable(
  "stands",
  {
    ...leaseScopedColumns,
    propertyId: uuid().notNull(),
    name: text().notNull(),
    type: text().$type<StandType>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    notes: text().notNull(),
    reservable: boolean().notNull(),
    attributes: jsonb().$type<StandAttributes>().notNull(),
    isArchived: boolean().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    foreignKey({
      name: "stands_property_fk",
      columns: [table.leaseId, table.propertyId],
      foreignColumns: [properties.leaseId, properties.id],
    }),
  ],
);

export function createStandForeignKey(
  name: string,
  leaseId: AnyPgColumn,
  standId: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [leaseId, standId],
    foreignColumns: [stands.leaseId, stands.id],
  });
}
