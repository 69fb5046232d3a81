import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type { PurchaseStatus, StoreName } from "@shared/api/billing";
import type { PaidPlan } from "@shared/records/lease";

import { instant } from "../column-types";
import { users } from "./accounts";
import { leases } from "./leases";

/** A verified store subscription. The primary key makes one purchase fund one lease. */
export const entitlements = pgTable(
  "entitlements",
  {
    store: text().$type<StoreName>().notNull(),
    purchaseId: text().notNull(),
    leaseId: uuid()
      .notNull()
      .references(() => leases.id),
    /** The manager whose phone last sent the receipt. */
    payerId: uuid().references(() => users.id, { onDelete: "set null" }),
    plan: text().$type<PaidPlan>().notNull(),
    status: text().$type<PurchaseStatus>().notNull(),
    expiresAt: instant().notNull(),
    isSandbox: boolean().notNull(),
    /** Null once the store can no longer recover the subscription. */
    nextVerificationAt: instant(),
  },
  (table) => [
    primaryKey({
      name: "entitlements_pkey",
      columns: [table.store, table.purchaseId],
    }),
    index().on(table.leaseId),
    index().on(table.nextVerificationAt),
  ],
);

export type Entitlement = typeof entitlements.$inferSelect;
