import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Image, type ImageLoadEventData } from "expo-image";

import { Banner } from "@/components/Banner";
import { BRAND_COLORS, SPACE } from "@/constants/theme";
import type { PhotoFields } from "@shared/records/base";

import { PhotoModal } from "./PhotoModal";
import { useLocalPhoto, usePhotoSource } from "./use-photo";
import { ZoomView } from "./ZoomView";

interface PhotoViewerProps extends PhotoFields {
  label: string;
  onClose: () => void;
}

export function PhotoViewer({
  mediaId,
  photoUrl,
  label,
  onClose,
}: PhotoViewerProps): ReactElement {
  const thumbnailSource = usePhotoSource({ mediaId, photoUrl }, "thumbnail");
  const fullSource = usePhotoSource({ mediaId, photoUrl }, "full");
  const refusalReason = useLocalPhoto(mediaId)?.refusalReason;
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">(
    "loading",
  );
  const [aspectRatio, setAspectRatio] = useState(1);

  function updateAspectRatio({ source }: ImageLoadEventData): void {
    setAspectRatio(source.width / source.height);
  }

  function handleLoad(event: ImageLoadEventData): void {
    updateAspectRatio(event);
    setStatus("loaded");
  }

  return (
    <PhotoModal label={label} onClose={onClose}>
      <ZoomView aspectRatio={aspectRatio}>
        {/* The cached thumbnail shows at once, and remains when there is no signal. */}
        <Image
          accessibilityLabel=""
          source={thumbnailSource}
          contentFit="contain"
          onLoad={updateAspectRatio}
          style={StyleSheet.absoluteFill}
        />
        {status !== "failed" && (
          <Image
            accessible
            accessibilityLabel={`${label}, full size`}
            source={fullSource}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={handleLoad}
            onError={() => setStatus("failed")}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ZoomView>
      <View style={styles.footer}>
        {status === "loading" && (
          <ActivityIndicator
            aria-label="Loading photo"
            color={BRAND_COLORS.onBrand}
          />
        )}
        {status === "failed" && !refusalReason && (
          <Banner
            icon="cloud-offline"
            message="The full photo didn't load."
            action={{ label: "Try again", onPress: () => setStatus("loading") }}
          />
        )}
        {refusalReason ? (
          <Banner
            tone="danger"
            title="Photo not sent"
            message={refusalReason}
          />
        ) : null}
      </View>
    </PhotoModal>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: "absolute",
    right: SPACE.lg,
    bottom: SPACE.lg,
    left: SPACE.lg,
  },
});
