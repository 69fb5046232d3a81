import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { MAX_PHOTO_EDGE_PIXELS } from "@shared/api/media";

const JPEG_QUALITY = 0.7;

/** Resolves to the URI of a temporary JPEG. Re-encoding also converts HEIC and drops GPS metadata. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  // `resize` enlarges a smaller image, and distorts one when given both dimensions.
  if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(
      original.width > original.height
        ? { width: MAX_PHOTO_EDGE_PIXELS }
        : { height: MAX_PHOTO_EDGE_PIXELS },
    );
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A decoded camera image holds about 50 MB of native memory until it is released.
  for (const nativeObject of [context, original, resized])
    nativeObject.release();
  return uri;
}
