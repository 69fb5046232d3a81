import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { PressableScale } from "@/components/PressableScale";
import { RADII } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import type { PhotoFields } from "@shared/records/base";

import { PhotoImage } from "./PhotoImage";
import { PhotoPlaceholder } from "./PhotoPlaceholder";
import { PhotoViewer } from "./PhotoViewer";
import { UPLOAD_LABELS, UploadBadge } from "./UploadBadge";
import { usePhotoSource, useUploadStatus } from "./use-photo";

const MISSING_PHOTO_LABEL = "Photo on its way";

interface RecordPhotoProps extends PhotoFields {
  /** `thumbnail` is a 56-point square for rows. `card` and `hero` fill the width at 4:3, and only `hero` downloads the full photo. */
  variant?: "thumbnail" | "card" | "hero";
  /** For screen readers, such as "Photo of Fill north feeder". */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** The photo of a task, message or harvest; nothing if it has none. It is a button, so keep it outside other controls. */
export function RecordPhoto({
  mediaId,
  photoUrl,
  variant = "thumbnail",
  label = "Photo",
  style,
}: RecordPhotoProps): ReactElement | null {
  const palette = usePalette();
  const thumbnailSource = usePhotoSource({ mediaId, photoUrl }, "thumbnail");
  const fullSource = usePhotoSource({ mediaId, photoUrl }, "full");
  const uploadStatus = useUploadStatus(mediaId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (mediaId === null) return null;

  const isCompact = variant === "thumbnail";
  const frameStyle = [
    isCompact ? styles.compact : styles.wide,
    { backgroundColor: palette.tones.neutral.surface },
    style,
  ];
  if (thumbnailSource === null) {
    return (
      <View
        accessible
        role="img"
        aria-label={MISSING_PHOTO_LABEL}
        style={frameStyle}
      >
        <PhotoPlaceholder
          icon={{ material: "image-sync-outline" }}
          message={MISSING_PHOTO_LABEL}
          isCompact={isCompact}
        />
      </View>
    );
  }

  return (
    <>
      <PressableScale
        aria-label={
          uploadStatus ? `${label}, ${UPLOAD_LABELS[uploadStatus]}` : label
        }
        onPress={() => setIsViewerOpen(true)}
        style={frameStyle}
      >
        <PhotoImage
          key={mediaId}
          thumbnailSource={thumbnailSource}
          fullSource={variant === "hero" ? fullSource : null}
          isCompact={isCompact}
        />
        {uploadStatus && (
          <UploadBadge status={uploadStatus} isCompact={isCompact} />
        )}
      </PressableScale>
      {isViewerOpen && (
        <PhotoViewer
          mediaId={mediaId}
          photoUrl={photoUrl}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compact: {
    width: 56,
    height: 56,
    borderRadius: RADII.md,
    overflow: "hidden",
  },
  wide: {
    width: "100%",
    aspectRatio: 4 / 3,
    borderRadius: RADII.lg,
    overflow: "hidden",
  },
});
