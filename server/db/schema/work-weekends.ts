import { boolean, date, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { WorkWeekend } from "@shared/records/work-weekend";

import { createLeaseScopedKeys, leaseScopedColumns } from "./leases";

export const workWeekends = pgTable(
  "work_weekends",
  {
    ...leaseScopedColumns,
    date: date().notNull(),
    title: text().notNull(),
    notes: text().notNull(),
    rsvps: jsonb().$type<WorkWeekend["rsvps"]>().notNull(),
    attended: uuid().array().notNull(),
    isDeleted: boolean().notNull(),
  },
  createLeaseScopedKeys,
);
