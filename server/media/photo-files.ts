import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from "node:fs/promises";
import path from "node:path";

import { PHOTO_SIZES, type PhotoSize } from "@shared/api/media";
import { idSchema } from "@shared/lib/field-schemas";

import type { EncodedPhoto } from "./encode-photo";
import { photoKeySchema, type PhotoKey } from "./photo-key";

function getPhotoPath(
  mediaDirectory: string,
  key: PhotoKey,
  size: PhotoSize,
): string {
  const fileName = `${key.collection}.${key.recordId}.${key.mediaId}.${size}.jpg`;
  return path.join(mediaDirectory, key.leaseId, fileName);
}

export function readPhotoFile(
  mediaDirectory: string,
  key: PhotoKey,
  size: PhotoSize,
): Promise<Buffer> {
  return readFile(getPhotoPath(mediaDirectory, key, size));
}

/**
 * Writes `photo` to temporary files and passes `callback` a function that renames them into place.
 * The slow write therefore needs no lock, and no reader sees a partial file.
 */
export async function stagePhotoFiles(
  mediaDirectory: string,
  key: PhotoKey,
  photo: EncodedPhoto,
  callback: (commitFiles: () => Promise<void>) => Promise<unknown>,
): Promise<void> {
  const leaseDirectory = path.join(mediaDirectory, key.leaseId);
  await mkdir(leaseDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(leaseDirectory, "upload-"));

  async function commitFiles(): Promise<void> {
    for (const size of PHOTO_SIZES) {
      await rename(
        path.join(stagingDirectory, size),
        getPhotoPath(mediaDirectory, key, size),
      );
    }
  }

  try {
    // The phone deletes its copy after the response, so the bytes are flushed to disk first.
    for (const size of PHOTO_SIZES)
      await writeFile(path.join(stagingDirectory, size), photo[size], {
        flush: true,
      });
    await callback(commitFiles);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

export async function listMediaLeaseIds(
  mediaDirectory: string,
): Promise<string[]> {
  await mkdir(mediaDirectory, { recursive: true });
  const names = await readdir(mediaDirectory);
  return names.filter((name) => idSchema.safeParse(name).success);
}

export async function listPhotoKeys(
  mediaDirectory: string,
  leaseId: string,
): Promise<PhotoKey[]> {
  const fileNames = await readdir(path.join(mediaDirectory, leaseId));
  return fileNames.flatMap((fileName) => {
    const [collection, recordId, mediaId, size] = fileName.split(".");
    const key = photoKeySchema.safeParse({
      leaseId,
      collection,
      recordId,
      mediaId,
    });
    return key.success && size === "full" ? [key.data] : [];
  });
}

export async function removePhotoFiles(
  mediaDirectory: string,
  key: PhotoKey,
): Promise<void> {
  for (const size of PHOTO_SIZES)
    await rm(getPhotoPath(mediaDirectory, key, size), { force: true });
}

export function removeLeaseMedia(
  mediaDirectory: string,
  leaseId: string,
): Promise<void> {
  return rm(path.join(mediaDirectory, leaseId), {
    recursive: true,
    force: true,
  });
}
