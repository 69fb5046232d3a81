import type { LocalPhoto } from "@/stores/photo-store";
import { hasUnsentCheckIn } from "@/stores/queue-store";
import {
  PHOTO_REFUSAL_CODES,
  PHOTO_UNREFERENCED_CODE,
  uploadPhotoResponseSchema,
} from "@shared/api/media";

import { getErrorCode, getErrorMessage } from "./api-client";
import { getPhotoFileName, removePhotos, updatePhoto } from "./local-photos";
import type { UserContext } from "./user-context";

// On Android the timeout covers the whole request. This one allows 500 KB at 25 kbit/s.
const UPLOAD_TIMEOUT_MS = 180_000;

function isRefusal(error: unknown): boolean {
  return Object.values(PHOTO_REFUSAL_CODES).some(
    (code) => code === getErrorCode(error),
  );
}

/** A check-in or check-out aborts the request, so that it has all the bandwidth of a weak link. */
async function postPhoto(
  { api, queueStore, signal }: UserContext,
  form: FormData,
): Promise<void> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  signal.addEventListener("abort", abortRequest);
  const unsubscribeFromQueue = queueStore.subscribe((queue) => {
    if (hasUnsentCheckIn(queue)) abortRequest();
  });
  try {
    const { data } = await api.postForm<unknown>("/media", form, {
      timeout: UPLOAD_TIMEOUT_MS,
      signal: abortController.signal,
    });
    // A captive portal also answers 200, and success deletes the only copy of the photo.
    uploadPhotoResponseSchema.parse(data);
  } finally {
    unsubscribeFromQueue();
    signal.removeEventListener("abort", abortRequest);
  }
}

async function uploadPhoto(
  context: UserContext,
  { leaseId, mediaId }: LocalPhoto,
): Promise<void> {
  const { photos } = context.adapters;
  const fileName = getPhotoFileName(context.identity.userId, mediaId);
  // React Native reports a missing file as a network error, which would be retried forever.
  if (!photos.listFileNames().includes(fileName)) {
    return updatePhoto(context, mediaId, {
      status: "refused",
      refusalReason: "The photo is no longer on this phone.",
    });
  }

  const form = new FormData();
  form.append("leaseId", leaseId);
  form.append("mediaId", mediaId);
  form.append("file", photos.getUploadPart(fileName));
  try {
    await postPhoto(context, form);
    await updatePhoto(context, mediaId, { status: "uploaded" });
  } catch (error) {
    if (getErrorCode(error) === PHOTO_UNREFERENCED_CODE)
      return removePhotos(context, (photo) => photo.mediaId === mediaId);
    if (!isRefusal(error)) throw error;
    await updatePhoto(context, mediaId, {
      status: "refused",
      refusalReason: getErrorMessage(error),
    });
  }
}

/** Tries each ready photo once, oldest first. Rejects if any needs a retry; one failure does not block the rest. */
export async function uploadReadyPhotos(context: UserContext): Promise<void> {
  const { photoStore, queueStore, getToken, signal } = context;
  const errors: unknown[] = [];
  for (const photo of photoStore.getState()) {
    const canUpload =
      !signal.aborted &&
      getToken() !== null &&
      !hasUnsentCheckIn(queueStore.getState());
    if (photo.status === "ready" && canUpload)
      await uploadPhoto(context, photo).catch((error: unknown) =>
        errors.push(error),
      );
  }
  if (errors.length > 0) throw errors[0];
}
