import type { LocalPhoto } from "@/stores/photo-store";

import type { UserContext } from "./user-context";

/** The name starts with `userId` because unsent photos outlive another user's sign-in. */
export function getPhotoFileName(userId: string, mediaId: string): string {
  return `${userId}.${mediaId}.jpg`;
}

/** Deletes every photo file of the user, except those of `retainedPhotos`. */
export function deletePhotoFiles(
  { adapters, identity: { userId } }: UserContext,
  retainedPhotos: LocalPhoto[] = [],
): void {
  const retainedNames = retainedPhotos.map(({ mediaId }) =>
    getPhotoFileName(userId, mediaId),
  );
  for (const fileName of adapters.photos.listFileNames()) {
    if (fileName.startsWith(userId) && !retainedNames.includes(fileName))
      adapters.photos.deleteFile(fileName);
  }
}

/** Removes the entries first. If the app stops in between, the next launch deletes their files. */
export async function removePhotos(
  context: UserContext,
  shouldRemove: (photo: LocalPhoto) => boolean,
): Promise<void> {
  const { photoStore } = context;
  await photoStore.updateState((photos) =>
    photos.filter((photo) => !shouldRemove(photo)),
  );
  deletePhotoFiles(context, photoStore.getState());
}

export function updatePhoto(
  { photoStore }: UserContext,
  mediaId: string,
  changes: Pick<LocalPhoto, "status" | "refusalReason">,
): Promise<void> {
  return photoStore.updateState((photos) =>
    photos.map((photo) =>
      photo.mediaId === mediaId ? { ...photo, ...changes } : photo,
    ),
  );
}
