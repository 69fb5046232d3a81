import type { RequestHandler } from "express";
import multer, { MulterError } from "multer";

import { ApiError } from "@server/lib/api-error";
import { MAX_PHOTO_BYTES, PHOTO_REFUSAL_CODES } from "@shared/api/media";

const parseMultipartBody = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 2, fieldSize: 100 },
}).single("file");

function convertUploadError(error: unknown): ApiError {
  if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") {
    return new ApiError(
      413,
      PHOTO_REFUSAL_CODES.tooLarge,
      `A photo can be at most ${MAX_PHOTO_BYTES / 1_000_000} MB.`,
    );
  }
  return new ApiError(
    400,
    "invalid_request",
    'The request must be a multipart form with "leaseId", "mediaId" and "file".',
  );
}

/** Reads the text fields into `request.body` and the `file` part into `request.file`. */
export const parsePhotoUpload: RequestHandler = (request, response, next) =>
  parseMultipartBody(request, response, (error: unknown) =>
    next(error ? convertUploadError(error) : undefined),
  );
