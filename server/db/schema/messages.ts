import { isNotNull, sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { Channel } from "@shared/records/message";

import { instant } from "../column-types";
import { createLeaseScopedKeys, leaseScopedColumns } from "./leases";
import { createMemberForeignKey } from "./memberships";

export const messages = pgTable(
  "messages",
  {
    ...leaseScopedColumns,
    channel: text().$type<Channel>().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    mediaId: uuid(),
    photoUrl: text(),
    sentAt: instant().notNull(),
    receivedAt: instant().notNull(),
    reporterIds: uuid().array().notNull(),
    isDeleted: boolean().notNull(),
  },
  (table) => [
    ...createLeaseScopedKeys(table),
    createMemberForeignKey("messages_author_fk", table.leaseId, table.authorId),
    index().on(table.leaseId, table.receivedAt, table.sentAt, table.id),
    index().on(
      table.leaseId,
      table.channel,
      table.receivedAt,
      table.sentAt,
      table.id,
    ),
    index("messages_reported_index")
      .on(table.leaseId)
      .where(sql`${table.reporterIds} <> '{}'`),
    index().on(table.leaseId, table.mediaId).where(isNotNull(table.mediaId)),
  ],
);
