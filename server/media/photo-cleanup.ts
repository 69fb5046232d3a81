import type { ServerContext } from "@server/context";
import { selectRecordsByIds } from "@server/db/select-records";
import { PHOTO_COLLECTION_NAMES } from "@shared/records/photo";

import {
  listMediaLeaseIds,
  listPhotoKeys,
  removePhotoFiles,
} from "./photo-files";

type CleanupContext = Pick<ServerContext, "database" | "mediaDirectory">;

async function removeUnusedLeasePhotos(
  { database, mediaDirectory }: CleanupContext,
  leaseId: string,
): Promise<void> {
  const scope = { transaction: database, lease: { id: leaseId } };
  const leaseKeys = await listPhotoKeys(mediaDirectory, leaseId);
  for (const collection of PHOTO_COLLECTION_NAMES) {
    const keys = leaseKeys.filter((key) => key.collection === collection);
    const records = await selectRecordsByIds(
      scope,
      collection,
      keys.map(({ recordId }) => recordId),
    );
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const key of keys) {
      const record = recordsById.get(key.recordId);
      // A file with no record stays, so that a wrong or restored database cannot empty the directory.
      if (record && (record.isDeleted || record.mediaId !== key.mediaId))
        await removePhotoFiles(mediaDirectory, key);
    }
  }
}

/** Removes the files of deleted records and of replaced photos. */
export async function removeUnusedPhotos(
  context: CleanupContext,
): Promise<void> {
  for (const leaseId of await listMediaLeaseIds(context.mediaDirectory))
    await removeUnusedLeasePhotos(context, leaseId);
}
