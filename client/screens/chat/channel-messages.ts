import type { Instant } from "@shared/records/base";
import type { Membership } from "@shared/records/membership";
import type { Channel, Message } from "@shared/records/message";
import { compareMessages } from "@shared/rules/working-set";

type Reader = Pick<Membership, "userId" | "joinedAt" | "blockedUserIds">;

export interface MessageItem {
  message: Message;
  isPending: boolean;
  hasSameAuthorAsPrevious: boolean;
  /** The latest `sentAt` of the messages above, which gives the day separator that they are under. */
  precedingSentAt: Instant | null;
}

/** Omits the Camp messages of blocked authors. An announcement is never omitted. */
export function listChannelMessages(
  messages: Message[],
  channel: Channel,
  { blockedUserIds }: Reader,
): Message[] {
  return messages.filter(
    (message) =>
      message.channel === channel &&
      (channel === "announce" || !blockedUserIds.includes(message.authorId)),
  );
}

export function listUnreadMessages(
  messages: Message[],
  channel: Channel,
  reader: Reader,
  lastReadAt: Instant = reader.joinedAt,
): Message[] {
  return listChannelMessages(messages, channel, reader).filter(
    ({ authorId, receivedAt }) =>
      authorId !== reader.userId && receivedAt > lastReadAt,
  );
}

/** Returns the items newest first. Pending messages count as the newest, as they will on arrival. */
export function buildMessageItems(
  messages: Message[],
  pendingIds: string[],
): MessageItem[] {
  const orderedMessages = [...messages].sort(
    (first, second) =>
      pendingIds.indexOf(first.id) - pendingIds.indexOf(second.id) ||
      compareMessages(first, second),
  );
  const items: MessageItem[] = [];
  let precedingSentAt: Instant | null = null;
  for (const [index, message] of orderedMessages.entries()) {
    items.push({
      message,
      isPending: pendingIds.includes(message.id),
      hasSameAuthorAsPrevious:
        orderedMessages[index - 1]?.authorId === message.authorId,
      precedingSentAt,
    });
    if (precedingSentAt === null || message.sentAt > precedingSentAt)
      precedingSentAt = message.sentAt;
  }
  return items.reverse();
}
