import { useStore } from "zustand";

import { isPhotoUnsent, type LocalPhoto } from "@/stores/photo-store";

import { useLeaseId, useUserServices } from "./use-services";

/** Returns the open lease's submitted photos that the server does not have, refused ones included. */
export function useUnsentPhotos(): LocalPhoto[] {
  const { photoStore, queueStore } = useUserServices();
  const leaseId = useLeaseId();
  const queue = useStore(queueStore);
  return useStore(photoStore).filter(
    (photo) =>
      photo.leaseId === leaseId &&
      (photo.status === "refused" || isPhotoUnsent(photo, queue)),
  );
}
