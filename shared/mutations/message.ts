import { z } from "zod";

import {
  createTextSchema,
  idSchema,
  type RecordReference,
} from "@shared/lib/field-schemas";
import { findRecord } from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import { CHANNELS, type Channel, type Message } from "@shared/records/message";
import { isManager, isSelfOrManager, type Viewer } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";

type MessageRecords = Pick<LeaseRecords, "messages">;

export const createMessageSchema = z
  .object({
    id: idSchema,
    channel: z.enum(CHANNELS),
    text: createTextSchema("A message", 4000),
    mediaId: idSchema.nullish(),
  })
  .refine(
    ({ text, mediaId }) => text !== "" || Boolean(mediaId),
    "Write a message or add a photo.",
  );

export function canPostToChannel(author: Viewer, channel: Channel): boolean {
  return channel === "camp" || isManager(author);
}

export function createMessage(
  { messages }: MessageRecords,
  payload: z.output<typeof createMessageSchema>,
  { lease, actor, createdAt, receivedAt }: MutationContext,
): MutationOutcome {
  if (!canPostToChannel(actor, payload.channel))
    return rejectNonManager("post an announcement");
  if (findRecord(messages, payload.id)) return rejectDuplicateId();
  const message: Message = {
    ...payload,
    leaseId: lease.id,
    authorId: actor.userId,
    mediaId: payload.mediaId ?? null,
    photoUrl: null,
    sentAt: createdAt,
    receivedAt,
    reporterIds: [],
    isDeleted: false,
  };
  return acceptMutation({ messages: [message] });
}

export function deleteMessage(
  { messages }: MessageRecords,
  { id }: RecordReference,
  { actor }: MutationContext,
): MutationOutcome {
  const message = findRecord(messages, id);
  if (!message) return rejectMissingRecord("message");
  if (!isSelfOrManager(actor, message.authorId))
    return rejectNonManager("delete someone else's message");
  return acceptMutation({
    messages: [{ ...message, text: "", isDeleted: true }],
  });
}

export function reportMessage(
  { messages }: MessageRecords,
  { id }: RecordReference,
  { actor }: MutationContext,
): MutationOutcome {
  const message = findRecord(messages, id);
  if (!message) return rejectMissingRecord("message");
  if (message.isDeleted || message.reporterIds.includes(actor.userId))
    return acceptMutation();
  return acceptMutation({
    messages: [
      { ...message, reporterIds: [...message.reporterIds, actor.userId] },
    ],
  });
}

export function dismissReports(
  { messages }: MessageRecords,
  { id }: RecordReference,
  { actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("dismiss a report");
  const message = findRecord(messages, id);
  if (!message) return rejectMissingRecord("message");
  return acceptMutation({ messages: [{ ...message, reporterIds: [] }] });
}
