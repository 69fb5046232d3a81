import { boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { DocumentKind } from "@shared/records/document";

import { instant } from "../column-types";
import { createLeaseScopedKeys, leaseScopedColumns } from "./leases";
import { createStandForeignKey } from "./stands";

export const documents = pgTable(
  "documents",
  {
    ...leaseScopedColumns,
    kind: text().$type<DocumentKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    membersOnly: boolean().notNull(),
    standId: uuid(),
    wasVisibleToGuests: boolean().notNull(),
    updatedAt: instant().notNull(),
    isDeleted: boolean().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    createStandForeignKey("documents_stand_fk", table.leaseId, table.standId),
  ],
);
