import { hasMediaId, type LocalPhoto } from "@/stores/photo-store";
import { PHOTO_COLLECTION_NAMES } from "@shared/records/photo";

import {
  deletePhotoFiles,
  getPhotoFileName,
  removePhotos,
  updatePhoto,
} from "./local-photos";
import { uploadReadyPhotos } from "./photo-upload";
import { createRetryingJob } from "./retrying-job";
import type { UserContext } from "./user-context";

const MAX_RETRY_DELAY_MS = 60_000;

export interface PhotoQueue {
  /**
   * Stores a photo and resolves to its `mediaId`. The upload follows the acceptance of a mutation
   * that carries the id. A photo that no mutation carries is deleted at the next launch.
   */
  addPhoto(leaseId: string, sourceUri: string): Promise<string>;
  /** Deletes a photo that the user took out of a form. Has no effect once a mutation carries it. */
  discardDraftPhoto(mediaId: string): Promise<void>;
  dismissRefusedPhoto(mediaId: string): Promise<void>;
  /** Resolves after one attempt at each upload; a failure is retried in the background. */
  uploadPhotos(): Promise<void>;
}

/** Observes the mutation queue and is never awaited by it. */
export function startPhotoQueue(context: UserContext): PhotoQueue {
  const { adapters, identity, leaseCache, photoStore, queueStore, signal } =
    context;
  /** The photos of open forms. It is not persisted, because no form outlives the app. */
  const unsubmittedIds = new Set<string>();
  const retryOptions = {
    clock: adapters.clock,
    signal,
    getMaxDelayMs: () => MAX_RETRY_DELAY_MS,
  };
  // Two jobs, so that a stalled upload does not delay recording that a mutation was accepted.
  const reconcileJob = createRetryingJob(reconcilePhotos, retryOptions);
  const uploadJob = createRetryingJob(
    () => uploadReadyPhotos(context),
    retryOptions,
  );

  function removePhoto(mediaId: string): Promise<void> {
    return removePhotos(context, (photo) => photo.mediaId === mediaId);
  }

  function isAwaitedByCachedRecord({ leaseId, mediaId }: LocalPhoto): boolean {
    const records = leaseCache.getState()[leaseId]?.records;
    return PHOTO_COLLECTION_NAMES.some((name) =>
      records?.[name].some(
        (record) => record.mediaId === mediaId && record.photoUrl === null,
      ),
    );
  }

  async function reconcileDraft(photo: LocalPhoto): Promise<void> {
    const { mediaId } = photo;
    const { items, rejections } = queueStore.getState();
    const queueItem = items.find((item) => hasMediaId(item, mediaId));
    if (queueItem) unsubmittedIds.delete(mediaId);
    if (queueItem?.acceptedVersion === null) return;

    // An accepted mutation leaves the queue once the cache holds its record.
    if (queueItem || isAwaitedByCachedRecord(photo)) {
      await updatePhoto(context, mediaId, { status: "ready" });
      void uploadJob.runNow();
      return;
    }
    const isRejected = rejections.some((item) => hasMediaId(item, mediaId));
    if (!isRejected && !unsubmittedIds.has(mediaId)) await removePhoto(mediaId);
  }

  async function reconcileUpload(photo: LocalPhoto): Promise<void> {
    const isQueued = queueStore
      .getState()
      .items.some((item) => hasMediaId(item, photo.mediaId));
    if (!isQueued && !isAwaitedByCachedRecord(photo))
      await removePhoto(photo.mediaId);
  }

  async function reconcilePhotos(): Promise<void> {
    for (const photo of photoStore.getState()) {
      if (photo.status === "draft") await reconcileDraft(photo);
      if (photo.status === "uploaded") await reconcileUpload(photo);
    }
  }

  function discardDraftPhoto(mediaId: string): Promise<void> {
    unsubmittedIds.delete(mediaId);
    return reconcileJob.runNow();
  }

  async function addPhoto(leaseId: string, sourceUri: string): Promise<string> {
    const mediaId = adapters.createId();
    const createdAt = adapters.clock.getNow().toISOString();
    unsubmittedIds.add(mediaId);
    try {
      // The entry is written first, because a file without one is deleted as an orphan.
      await photoStore.updateState((photos) => [
        ...photos,
        { mediaId, leaseId, createdAt, status: "draft" },
      ]);
      await adapters.photos.saveFile(
        sourceUri,
        getPhotoFileName(identity.userId, mediaId),
      );
      return mediaId;
    } catch (error) {
      await discardDraftPhoto(mediaId);
      throw error;
    }
  }

  async function uploadPhotos(): Promise<void> {
    await reconcileJob.runNow();
    await uploadJob.runNow();
  }

  const subscriptions = [
    photoStore.subscribe(() => void reconcileJob.runNow()),
    leaseCache.subscribe(() => void reconcileJob.runNow()),
    queueStore.subscribe(() => void uploadPhotos()),
    adapters.lifecycle.subscribeToForeground(() => void uploadPhotos()),
    adapters.lifecycle.subscribeToNetworkChange(() => void uploadPhotos()),
  ];
  signal.addEventListener("abort", () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  });

  const deleteOrphansJob = createRetryingJob(
    async () => deletePhotoFiles(context, photoStore.getState()),
    retryOptions,
  );
  void deleteOrphansJob.runNow();

  return {
    addPhoto,
    discardDraftPhoto,
    dismissRefusedPhoto: removePhoto,
    uploadPhotos,
  };
}
