import { Router } from "express";
import { z } from "zod";

import type { ServerContext } from "@server/context";
import { ApiError } from "@server/lib/api-error";
import { parseInput } from "@server/lib/parse-input";
import { readPhotoFile } from "@server/media/photo-files";
import { PHOTO_ROUTE, photoKeySchema } from "@server/media/photo-key";
import { findPhotoRecord, storePhoto } from "@server/media/store-photo";
import { parsePhotoUpload } from "@server/middleware/parse-photo-upload";
import { requireMember } from "@server/services/lease-access";
import {
  PHOTO_SIZES,
  uploadPhotoSchema,
  type UploadPhotoResponse,
} from "@shared/api/media";

const uploadFormSchema = uploadPhotoSchema.extend({
  file: z.instanceof(Buffer),
});
const photoQuerySchema = z.object({
  size: z.enum(PHOTO_SIZES).default("full"),
});

export function createMediaRouter(context: ServerContext): Router {
  const { database, mediaDirectory } = context;
  const router = Router();

  router.post("/media", parsePhotoUpload, async (request, response) => {
    const { file, ...fields } = parseInput(uploadFormSchema, {
      ...request.body,
      file: request.file?.buffer,
    });
    const { userId } = response.locals.session;
    const url = await storePhoto(context, userId, fields, file);
    response.json({ url } satisfies UploadPhotoResponse);
  });

  router.get(PHOTO_ROUTE, async (request, response) => {
    const key = parseInput(photoKeySchema, request.params);
    const { size } = parseInput(photoQuerySchema, request.query);
    await requireMember(database, key.leaseId, response.locals.session.userId);
    const record = await findPhotoRecord(database, key);
    if (!record?.photoUrl)
      throw new ApiError(404, "not_found", "That photo wasn't found.");
    response.type("jpeg").send(await readPhotoFile(mediaDirectory, key, size));
  });

  return router;
}
