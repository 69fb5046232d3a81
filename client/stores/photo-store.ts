import type { LeaseMutation } from "@shared/mutations/apply-mutation";
import type { Instant } from "@shared/records/base";

import type { QueueState } from "./queue-store";

/** A photo whose file is on this phone. */
export interface LocalPhoto {
  mediaId: string;
  leaseId: string;
  createdAt: Instant;
  /**
   * - `draft`: the server has accepted no mutation that carries `mediaId`.
   * - `ready`: it has, so the upload can start.
   * - `uploaded`: the file stays until the cached record has its `photoUrl`.
   * - `refused`: the upload failed permanently; the file stays until the user dismisses it.
   */
  status: "draft" | "ready" | "uploaded" | "refused";
  refusalReason?: string;
}

export function hasMediaId(
  { mutation: { payload } }: { mutation: LeaseMutation },
  mediaId: string,
): boolean {
  return "mediaId" in payload && payload.mediaId === mediaId;
}

/** True for a photo that the user has submitted and that is still to be uploaded. */
export function isPhotoUnsent(
  { status, mediaId }: LocalPhoto,
  { items }: QueueState,
): boolean {
  if (status === "draft")
    return items.some((item) => hasMediaId(item, mediaId));
  return status === "ready";
}
