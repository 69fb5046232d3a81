import {
  and,
  desc,
  eq,
  gte,
  isNotNull,
  lt,
  lte,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import { z } from "zod";

import type { ServerContext } from "@server/context";
import {
  RECORD_TABLES,
  type ScopedCollectionName,
} from "@server/db/record-tables";
import { selectRecords, type LeaseScope } from "@server/db/select-records";
import { runReadTransaction } from "@server/db/transaction";
import type { Page } from "@shared/api/sync";
import {
  idSchema,
  instantSchema,
  localDateSchema,
} from "@shared/lib/field-schemas";
import type { LeaseScopedRecord } from "@shared/records/base";
import { CHANNELS } from "@shared/records/message";
import { isManager, type Viewer } from "@shared/rules/roles";
import { getVisibleChanges } from "@shared/rules/visibility";

import { requireMember } from "./lease-access";

const PAGE_SIZE = 50;

export type ResourceName = Exclude<ScopedCollectionName, "harvestRules">;

export const pageQuerySchema = z
  .object({
    /** The id of the record after which the page starts. */
    cursor: idSchema,
    channel: z.enum(CHANNELS),
    from: localDateSchema,
    to: localDateSchema,
    standId: idSchema,
    completedBefore: instantSchema,
  })
  .partial();

type PageQuery = z.output<typeof pageQuerySchema>;

const { checkIns, harvests, messages, payments, tasks } = RECORD_TABLES;

const taskHistoryKey = sql`coalesce(${tasks.completedAt}, ${tasks.createdAt})`;

/** Pages descend by these keys and then by id. Each table that grows with history has a matching index. */
const SORT_KEYS: Record<ResourceName, SQLWrapper[]> = {
  memberships: [RECORD_TABLES.memberships.createdVersion],
  invites: [RECORD_TABLES.invites.createdVersion],
  properties: [RECORD_TABLES.properties.createdVersion],
  stands: [RECORD_TABLES.stands.createdVersion],
  reservations: [RECORD_TABLES.reservations.date],
  checkIns: [checkIns.inAt],
  tasks: [taskHistoryKey],
  workWeekends: [RECORD_TABLES.workWeekends.date],
  messages: [messages.receivedAt, messages.sentAt],
  harvests: [harvests.date, harvests.createdAt],
  dues: [RECORD_TABLES.dues.season],
  payments: [payments.date, payments.createdAt],
  documents: [RECORD_TABLES.documents.createdVersion],
};

function buildFilter(
  name: ResourceName,
  { channel, from, to, standId, completedBefore }: PageQuery,
  viewer: Viewer,
): SQL | undefined {
  switch (name) {
    case "checkIns":
      return standId ? eq(checkIns.standId, standId) : undefined;
    case "tasks":
      return completedBefore
        ? and(isNotNull(tasks.completedAt), lt(taskHistoryKey, completedBefore))
        : undefined;
    case "messages":
      return channel ? eq(messages.channel, channel) : undefined;
    case "harvests":
      return and(
        from ? gte(harvests.date, from) : undefined,
        to ? lte(harvests.date, to) : undefined,
      );
    case "dues":
    case "payments":
      // Only avoids reading rows that getVisibleChanges would drop.
      return isManager(viewer)
        ? undefined
        : eq(RECORD_TABLES[name].userId, viewer.userId);
    default:
      return undefined;
  }
}

/** Returns up to `PAGE_SIZE + 1` records; the extra one shows that more follow. */
function selectRecordsAfter(
  scope: LeaseScope,
  name: ResourceName,
  filter: SQL | undefined,
  cursor: string | undefined,
): Promise<LeaseScopedRecord[]> {
  const table = RECORD_TABLES[name];
  const sortKeys = [...SORT_KEYS[name], table.id];
  const keyList = sql.join(sortKeys, sql`, `);
  const isAfterCursor = cursor
    ? sql`(${keyList}) < (select ${keyList} from ${table} where ${table.leaseId} = ${scope.lease.id} and ${table.id} = ${cursor})`
    : undefined;
  return selectRecords(scope, name, and(filter, isAfterCursor), {
    orderBy: sortKeys.map(desc),
    limit: PAGE_SIZE + 1,
  });
}

/** Reads past records that the viewer cannot see, so that `nextCursor` never reveals the id of one. */
export function getResourcePage(
  { database, getNow }: ServerContext,
  leaseId: string,
  userId: string,
  name: ResourceName,
  query: PageQuery,
): Promise<Page<LeaseScopedRecord>> {
  return runReadTransaction(database, async (transaction) => {
    const { lease, viewer } = await requireMember(transaction, leaseId, userId);
    const filter = buildFilter(name, query, viewer);
    const visibleRecords: LeaseScopedRecord[] = [];
    let { cursor } = query;
    do {
      const records = await selectRecordsAfter(
        { transaction, lease },
        name,
        filter,
        cursor,
      );
      const changes = getVisibleChanges(
        { [name]: records },
        viewer,
        getNow().toISOString(),
      );
      visibleRecords.push(...(changes.records[name] ?? []));
      cursor = records[PAGE_SIZE]?.id;
    } while (cursor && visibleRecords.length <= PAGE_SIZE);

    const items = visibleRecords.slice(0, PAGE_SIZE);
    const cursorItem =
      visibleRecords.length > PAGE_SIZE ? items.at(-1) : undefined;
    return { items, nextCursor: cursorItem?.id ?? null };
  });
}
