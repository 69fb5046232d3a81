import { z } from "zod";

import { idSchema } from "@shared/lib/field-schemas";
import { PHOTO_COLLECTION_NAMES } from "@shared/records/photo";

/**
 * Identifies a stored photo. It includes the record because every member can read a pending
 * `mediaId`, and copying it into a record of their own must not reach the same file.
 */
export const photoKeySchema = z.object({
  leaseId: idSchema,
  collection: z.enum(PHOTO_COLLECTION_NAMES),
  recordId: idSchema,
  mediaId: idSchema,
});
export type PhotoKey = z.output<typeof photoKeySchema>;

export const PHOTO_ROUTE = "/media/:leaseId/:collection/:recordId/:mediaId";

export function getPhotoUrl(key: PhotoKey): string {
  return `/media/${key.leaseId}/${key.collection}/${key.recordId}/${key.mediaId}`;
}
