import type { DeletableRecord, Instant, PhotoFields } from "./base";

export const CHANNELS = ["camp", "announce"] as const;
export type Channel = (typeof CHANNELS)[number];

export interface Message extends DeletableRecord, PhotoFields {
  channel: Channel;
  authorId: string;
  text: string;
  /** When the author sent it, possibly with no signal. */
  sentAt: Instant;
  /** When the server received it. Channels and unread counts are ordered by this. */
  receivedAt: Instant;
  /** Users with an unresolved report. Managers receive all of them; a reporter receives only their own id. */
  reporterIds: string[];
}
