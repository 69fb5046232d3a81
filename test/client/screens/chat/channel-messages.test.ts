import {
  buildMessageItems,
  listChannelMessages,
  listUnreadMessages,
} from "@/screens/chat/channel-messages";
import type { Message } from "@shared/records/message";

function getNoonInstant(dayOfMonth: number) {
  return new Date(Date.UTC(2027, 10, dayOfMonth, 12)).toISOString();
}

const reader = {
  userId: "tess",
  joinedAt: getNoonInstant(2),
  blockedUserIds: ["travis"],
};

function buildMessage(
  dayOfMonth: number,
  fields: Partial<Message> = {},
): Message {
  return {
    id: `message-${dayOfMonth}`,
    leaseId: "lease",
    channel: "camp",
    authorId: "dale",
    text: "Hello",
    mediaId: null,
    photoUrl: null,
    sentAt: getNoonInstant(dayOfMonth),
    receivedAt: getNoonInstant(dayOfMonth),
    reporterIds: [],
    isDeleted: false,
    ...fields,
  };
}

test("a blocked author's announcement is listed", () => {
  const messages = [
    buildMessage(3, { authorId: "travis", channel: "announce" }),
  ];

  expect(listChannelMessages(messages, "announce", reader)).toEqual(messages);
});

test.each([
  ["by the reader", buildMessage(3, { authorId: "tess" })],
  ["by a blocked author", buildMessage(3, { authorId: "travis" })],
  ["in another channel", buildMessage(3, { channel: "announce" })],
  ["from before the reader joined", buildMessage(1)],
])("a message %s is not unread", (_description, message) => {
  expect(listUnreadMessages([message], "camp", reader)).toEqual([]);
});

test("a message written before lastReadAt and received after it is unread", () => {
  const delayedMessage = buildMessage(5, { sentAt: getNoonInstant(3) });

  expect(
    listUnreadMessages(
      [buildMessage(4), delayedMessage],
      "camp",
      reader,
      getNoonInstant(4),
    ),
  ).toEqual([delayedMessage]);
});

test("a pending message is the newest, whatever its time", () => {
  const items = buildMessageItems(
    [buildMessage(5), buildMessage(3), buildMessage(4)],
    ["message-3"],
  );

  expect(items.map(({ message }) => message.id)).toEqual([
    "message-3",
    "message-5",
    "message-4",
  ]);
});

test("a delayed message does not move precedingSentAt backwards", () => {
  const [newestItem] = buildMessageItems(
    [
      buildMessage(4),
      buildMessage(5, { sentAt: getNoonInstant(3) }),
      buildMessage(6),
    ],
    [],
  );

  expect(newestItem?.precedingSentAt).toBe(getNoonInstant(4));
});
