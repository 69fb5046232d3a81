import sharp from "sharp";

import { ApiError } from "@server/lib/api-error";
import {
  MAX_PHOTO_EDGE_PIXELS,
  PHOTO_REFUSAL_CODES,
  type PhotoSize,
} from "@shared/api/media";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXELS = 50_000_000;
const THUMBNAIL_EDGE_PIXELS = 640;

export type EncodedPhoto = Record<PhotoSize, Buffer>;

function createInvalidPhotoError(): ApiError {
  return new ApiError(
    415,
    PHOTO_REFUSAL_CODES.invalid,
    "That file isn't a JPEG photo, or it's damaged.",
  );
}

// sharp writes no metadata, so `autoOrient` first applies the EXIF orientation to the pixels.
function encodeJpeg(input: Buffer, edgePixels: number): Promise<Buffer> {
  return sharp(input, { limitInputPixels: MAX_INPUT_PIXELS })
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
}

/** Re-encodes an uploaded JPEG in every size, without metadata. Throws a 415 for any other input. */
export async function encodePhoto(input: Buffer): Promise<EncodedPhoto> {
  // The signature check keeps uploads away from sharp's other decoders, such as SVG.
  if (!input.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE))
    throw createInvalidPhotoError();
  try {
    const [full, thumbnail] = await Promise.all([
      encodeJpeg(input, MAX_PHOTO_EDGE_PIXELS),
      encodeJpeg(input, THUMBNAIL_EDGE_PIXELS),
    ]);
    return { full, thumbnail };
  } catch {
    throw createInvalidPhotoError();
  }
}
