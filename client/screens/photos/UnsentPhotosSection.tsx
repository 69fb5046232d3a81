import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { TextLink } from "@/components/TextLink";
import { useConfirm } from "@/hooks/use-confirm";
import { useLeaseView } from "@/hooks/use-lease";
import { useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { useUnsentPhotos } from "@/hooks/use-unsent-photos";
import type { LocalPhoto } from "@/stores/photo-store";
import type { PhotoFields } from "@shared/records/base";
import type { LeaseRecords } from "@shared/records/collections";

import { RecordPhoto } from "./RecordPhoto";

function getPhotoTitle(records: LeaseRecords, mediaId: string): string {
  const hasPhoto = (record: PhotoFields): boolean => record.mediaId === mediaId;
  if (records.messages.some(hasPhoto)) return "Chat photo";
  if (records.harvests.some(hasPhoto)) return "Harvest photo";
  return records.tasks.find(hasPhoto)?.title ?? "Photo";
}

function UnsentPhotoRow({ photo }: { photo: LocalPhoto }): ReactElement {
  const { mediaId, refusalReason } = photo;
  const { dismissRefusedPhoto } = useUserServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const title = useLeaseView(({ records }) => getPhotoTitle(records, mediaId));

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Discard this photo?",
      message:
        "It will be deleted from this phone. What you posted with it stays.",
      confirmLabel: "Discard photo",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dismissRefusedPhoto(mediaId).catch(() =>
      showToast({
        message: "This phone couldn't discard that. Try again.",
        tone: "danger",
      }),
    );
  }

  return (
    <ListRow
      leading={<RecordPhoto mediaId={mediaId} photoUrl={null} label={title} />}
      title={title}
      subtitle={
        refusalReason ? `Not sent. ${refusalReason}` : "Waiting to send"
      }
      trailing={
        refusalReason ? (
          <TextLink label="Discard" onPress={handleDiscard} />
        ) : undefined
      }
    />
  );
}

/** Lists the open lease's photos that are waiting or were refused; nothing if there are none. */
export function UnsentPhotosSection(): ReactElement | null {
  const photos = useUnsentPhotos();
  if (photos.length === 0) return null;
  const hasWaitingPhoto = photos.some(({ status }) => status !== "refused");
  return (
    <>
      <SectionHeader
        title="Photos"
        subtitle={
          hasWaitingPhoto
            ? "They send on their own when you have signal. Check-ins always go first."
            : undefined
        }
      />
      <RowGroup>
        {photos.map((photo) => (
          <UnsentPhotoRow key={photo.mediaId} photo={photo} />
        ))}
      </RowGroup>
    </>
  );
}
