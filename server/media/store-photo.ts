import { and, eq } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import type { Executor } from "@server/db/database";
import { RECORD_TABLES } from "@server/db/record-tables";
import { selectRecords, selectRecordsByIds } from "@server/db/select-records";
import { ApiError } from "@server/lib/api-error";
import { requireMember } from "@server/services/lease-access";
import { writeLeaseRecords } from "@server/services/lease-writes";
import {
  PHOTO_REFUSAL_CODES,
  PHOTO_UNREFERENCED_CODE,
  type UploadPhotoRequest,
} from "@shared/api/media";
import {
  PHOTO_COLLECTION_NAMES,
  type PhotoRecord,
} from "@shared/records/photo";
import { isSelfOrManager, type Viewer } from "@shared/rules/roles";

import { encodePhoto, type EncodedPhoto } from "./encode-photo";
import { stagePhotoFiles } from "./photo-files";
import { getPhotoUrl, type PhotoKey } from "./photo-key";

interface PhotoReference {
  key: PhotoKey;
  record: PhotoRecord;
}

/** Returns the record of `key`, unless it is deleted or now has another `mediaId`. */
export async function findPhotoRecord(
  executor: Executor,
  key: PhotoKey,
): Promise<PhotoRecord | undefined> {
  const scope = { transaction: executor, lease: { id: key.leaseId } };
  const records = await selectRecordsByIds(scope, key.collection, [
    key.recordId,
  ]);
  return records.find(
    ({ mediaId, isDeleted }) => mediaId === key.mediaId && !isDeleted,
  );
}

async function listPhotoReferences(
  executor: Executor,
  { leaseId, mediaId }: UploadPhotoRequest,
): Promise<PhotoReference[]> {
  const scope = { transaction: executor, lease: { id: leaseId } };
  const references: PhotoReference[] = [];
  for (const collection of PHOTO_COLLECTION_NAMES) {
    const table = RECORD_TABLES[collection];
    const records = await selectRecords(
      scope,
      collection,
      and(eq(table.mediaId, mediaId), eq(table.isDeleted, false)),
    );
    for (const record of records) {
      const key = { leaseId, collection, recordId: record.id, mediaId };
      references.push({ key, record });
    }
  }
  return references;
}

function canUploadPhoto(viewer: Viewer, record: PhotoRecord): boolean {
  if ("completedBy" in record) return record.completedBy === viewer.userId;
  if ("authorId" in record) return record.authorId === viewer.userId;
  // A manager can attach a photo by editing a member's harvest.
  return isSelfOrManager(viewer, record.userId);
}

function attachPhoto(
  context: ServerContext,
  key: PhotoKey,
  photo: EncodedPhoto,
): Promise<void> {
  return stagePhotoFiles(context.mediaDirectory, key, photo, (commitFiles) =>
    writeLeaseRecords(context, key.leaseId, async ({ transaction }) => {
      // An edit or a concurrent upload can have changed the record since it was read without the lock.
      const record = await findPhotoRecord(transaction, key);
      if (!record || record.photoUrl !== null) return {};
      await commitFiles();
      return { [key.collection]: [{ ...record, photoUrl: getPhotoUrl(key) }] };
    }),
  );
}

/** Stores `file` for the user's records that carry `mediaId`, and returns its URL. A record keeps its first upload. */
export async function storePhoto(
  context: ServerContext,
  userId: string,
  request: UploadPhotoRequest,
  file: Buffer,
): Promise<string> {
  const { database } = context;
  const { viewer } = await requireMember(database, request.leaseId, userId);
  const references = await listPhotoReferences(database, request);
  if (references.length === 0) {
    throw new ApiError(
      404,
      PHOTO_UNREFERENCED_CODE,
      "Nothing on this lease uses that photo.",
    );
  }
  const ownReferences = references.filter(({ record }) =>
    canUploadPhoto(viewer, record),
  );
  const [firstReference] = ownReferences;
  if (!firstReference) {
    throw new ApiError(
      403,
      PHOTO_REFUSAL_CODES.forbidden,
      "You can only add a photo to something you posted.",
    );
  }

  for (const { key, record } of ownReferences) {
    if (record.photoUrl === null)
      await attachPhoto(context, key, await encodePhoto(file));
  }
  return getPhotoUrl(firstReference.key);
}
