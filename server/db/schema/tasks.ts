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

import type { Task, TaskType } from "@shared/records/task";

import { instant } from "../column-types";
import { createLeaseScopedKeys, leaseScopedColumns } from "./leases";
import { createMemberForeignKey } from "./memberships";
import { createStandForeignKey } from "./stands";

export const tasks = pgTable(
  "tasks",
  {
    ...leaseScopedColumns,
    type: text().$type<TaskType>().notNull(),
    title: text().notNull(),
    standId: uuid(),
    assigneeId: uuid(),
    dueDate: date().notNull(),
    repeatDays: integer(),
    status: text().$type<Task["status"]>().notNull(),
    mediaId: uuid(),
    photoUrl: text(),
    cornLbs: doublePrecision(),
    completedBy: uuid(),
    completedAt: instant(),
    createdAt: instant().notNull(),
    isDeleted: boolean().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    createStandForeignKey("tasks_stand_fk", table.leaseId, table.standId),
    createMemberForeignKey(
      "tasks_assignee_fk",
      table.leaseId,
      table.assigneeId,
    ),
    createMemberForeignKey(
      "tasks_completed_by_fk",
      table.leaseId,
      table.completedBy,
    ),
    index().on(table.leaseId, table.completedAt),
    index("tasks_history_index").on(
      table.leaseId,
      sql`coalesce(${table.completedAt}, ${table.createdAt})`,
      table.id,
    ),
    index().on(table.leaseId, table.mediaId).where(isNotNull(table.mediaId)),
  ],
);
