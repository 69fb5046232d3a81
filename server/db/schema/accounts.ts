import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../column-types";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Null for a deleted account, whose row stays without personal details because records refer to it. */
  passwordHash: text(),
  displayName: text().notNull(),
  phone: text(),
  emergencyContactName: text(),
  emergencyContactPhone: text(),
  createdAt: instant().notNull(),
});

export const passwordResets = pgTable("password_resets", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const failedAttempts = pgTable(
  "failed_attempts",
  {
    key: text().primaryKey(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
