import type { RecordTypes } from "./collections";

/** The collections whose records have `mediaId` and `photoUrl`. */
export const PHOTO_COLLECTION_NAMES = [
  "tasks",
  "messages",
  "harvests",
] as const;

export type PhotoRecord = RecordTypes[(typeof PHOTO_COLLECTION_NAMES)[number]];
