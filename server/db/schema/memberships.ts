import {
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from "drizzle-orm/pg-core";

import type { Membership, Role } from "@shared/records/membership";

import { instant } from "../column-types";
import { users } from "./accounts";
import { createLeaseScopedKeys, leaseScopedColumns } from "./leases";

export const memberships = pgTable(
  "memberships",
  {
    ...leaseScopedColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text().$type<Role>().notNull(),
    status: text().$type<Membership["status"]>().notNull(),
    joinedAt: instant().notNull(),
    removedAt: instant(),
    displayName: text().notNull(),
    email: text(),
    phone: text(),
    emergencyContactName: text(),
    emergencyContactPhone: text(),
    blockedUserIds: uuid().array().notNull(),
    /** The lease version that last changed `role` or `status`. */
    accessVersion: integer().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    unique("memberships_lease_user_unique").on(table.leaseId, table.userId),
    index().on(table.userId),
  ],
);

export function createMemberForeignKey(
  name: string,
  leaseId: AnyPgColumn,
  userId: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [leaseId, userId],
    foreignColumns: [memberships.leaseId, memberships.userId],
  });
}

export const invites = pgTable(
  "invites",
  {
    ...leaseScopedColumns,
    code: text().notNull().unique(),
    role: text().$type<Role>().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    usesLeft: integer().notNull(),
  },
  createLeaseScopedKeys,
);
