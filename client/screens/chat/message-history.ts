import type { UserContext } from "@/services/user-context";
import type { Page } from "@shared/api/sync";
import { findRecord } from "@shared/lib/record-lookup";
import { mergeRecords } from "@shared/lib/record-merge";
import type { Channel, Message } from "@shared/records/message";
import { compareMessages, isMessageReported } from "@shared/rules/working-set";

// Any change to an old message puts it in the cache without its neighbors. Starting a page this
// many messages before the cache ends fills the gap after such a message.
const PAGE_OVERLAP_COUNT = 15;

/** Derived from the cache alone, so that it stays valid after a snapshot. Undefined means the newest page. */
export function getHistoryCursor(
  messages: Message[],
  channel: Channel,
): string | undefined {
  const oldestFirst = messages
    .filter(
      (message) => message.channel === channel && !isMessageReported(message),
    )
    .sort(compareMessages);
  return oldestFirst[PAGE_OVERLAP_COUNT]?.id;
}

export interface HistoryPosition {
  cursor: string | undefined;
  hasNextPage: boolean;
}

/**
 * Adds the next page of `channel` to the cache, where events and mutations apply to it as to any
 * other message. The next launch trims it.
 */
export async function loadOlderMessages(
  context: UserContext,
  leaseId: string,
  channel: Channel,
): Promise<HistoryPosition> {
  const { api, leaseCache } = context;
  const messages = leaseCache.getState()[leaseId]?.records.messages ?? [];
  const { data: page } = await api.get<Page<Message>>(
    `/leases/${leaseId}/messages`,
    {
      params: { channel, cursor: getHistoryCursor(messages, channel) },
    },
  );

  const cached = leaseCache.getState()[leaseId];
  if (!cached)
    throw new Error(
      `Lease ${leaseId} was purged while a page of messages loaded`,
    );
  // The page could restore a message that was deleted while the request was in flight.
  if (cached.records.messages !== messages)
    return loadOlderMessages(context, leaseId, channel);

  const records = mergeRecords(cached.records, {
    messages: page.items.filter(({ id }) => !findRecord(messages, id)),
  });
  leaseCache.setLease(leaseId, { ...cached, records });
  return {
    cursor: getHistoryCursor(records.messages, channel),
    hasNextPage: page.nextCursor !== null,
  };
}
