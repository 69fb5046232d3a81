import { z } from "zod";

import { idSchema } from "@shared/lib/field-schemas";

export const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_PHOTO_EDGE_PIXELS = 1600;

/** Error codes of `POST /media` that a retry of the same upload cannot change. */
export const PHOTO_REFUSAL_CODES = {
  tooLarge: "photo_too_large",
  invalid: "photo_invalid",
  forbidden: "photo_forbidden",
} as const;

/** No record carries `mediaId`: it was deleted, or its photo was replaced. */
export const PHOTO_UNREFERENCED_CODE = "photo_unreferenced";

/** The text fields of `POST /media`. The JPEG is the `file` part. */
export const uploadPhotoSchema = z.object({
  leaseId: idSchema,
  mediaId: idSchema,
});
export type UploadPhotoRequest = z.output<typeof uploadPhotoSchema>;

/** `url` is a path relative to the API's address. */
export const uploadPhotoResponseSchema = z.object({ url: z.string() });
export type UploadPhotoResponse = z.output<typeof uploadPhotoResponseSchema>;

/** The `size` query parameter of a photo's URL. */
export const PHOTO_SIZES = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
