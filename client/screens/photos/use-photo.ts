import type { ImageSource } from "expo-image";
import { useStore } from "zustand";

import { useSession, useUserServices } from "@/hooks/use-services";
import { getPhotoFileName } from "@/services/local-photos";
import { isPhotoUnsent, type LocalPhoto } from "@/stores/photo-store";
import type { PhotoSize } from "@shared/api/media";
import type { PhotoFields } from "@shared/records/base";

export function useLocalPhoto(mediaId: string | null): LocalPhoto | undefined {
  return useStore(useUserServices().photoStore, (photos) =>
    photos.find((photo) => photo.mediaId === mediaId),
  );
}

/** Returns the local file while there is one, then the server's copy. Null while another phone has yet to upload it. */
export function usePhotoSource(
  { mediaId, photoUrl }: PhotoFields,
  size: PhotoSize,
): ImageSource | null {
  const { adapters, identity } = useUserServices();
  const token = useSession((session) => session.token);
  const localPhoto = useLocalPhoto(mediaId);

  if (localPhoto) {
    const fileName = getPhotoFileName(identity.userId, localPhoto.mediaId);
    return { uri: adapters.photos.getFileUri(fileName) };
  }
  if (photoUrl === null) return null;
  const path = `${photoUrl}?size=${size}`;
  return {
    uri: adapters.apiUrl + path,
    headers: { Authorization: `Bearer ${token}` },
    // Android's default cache key includes the headers, so a new token would empty the cache.
    cacheKey: path,
  };
}

export type UploadStatus = "waiting" | "refused";

/** Null for a photo that is uploaded, that is still in a form, or that belongs to another phone. */
export function useUploadStatus(mediaId: string | null): UploadStatus | null {
  const photo = useLocalPhoto(mediaId);
  const isWaiting = useStore(
    useUserServices().queueStore,
    (queue) => photo !== undefined && isPhotoUnsent(photo, queue),
  );
  if (photo?.status === "refused") return "refused";
  return isWaiting ? "waiting" : null;
}
