import { jsonb, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import type { SyncResult } from "@shared/api/sync";

import { instant } from "../column-types";
import { users } from "./accounts";

/** Commits together with the mutation's changes, so a replay gets the same answer and changes nothing. */
export const mutationResults = pgTable(
  "mutation_results",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    clientId: uuid().notNull(),
    result: jsonb().$type<SyncResult>().notNull(),
    /** From the database's clock, so it orders arrivals across leases and instances. */
    processedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({
      name: "mutation_results_pkey",
      columns: [table.userId, table.clientId],
    }),
  ],
);
