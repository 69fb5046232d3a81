import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Image, type ImageSource } from "expo-image";

import { useUserServices } from "@/hooks/use-services";

import { PhotoPlaceholder } from "./PhotoPlaceholder";

const FADE_DURATION_MS = 150;

interface PhotoImageProps {
  thumbnailSource: ImageSource;
  /** Covers the thumbnail once it has loaded. */
  fullSource: ImageSource | null;
  isCompact: boolean;
}

/** Fills its parent. A download that failed is repeated when the connection returns. */
export function PhotoImage({
  thumbnailSource,
  fullSource,
  isCompact,
}: PhotoImageProps): ReactElement {
  const { isLiveStore } = useUserServices();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(
    () =>
      isLiveStore.subscribe((isLive) => {
        if (isLive) setHasFailed(false);
      }),
    [isLiveStore],
  );

  if (hasFailed)
    return (
      <PhotoPlaceholder
        icon="cloud-offline-outline"
        message="Photo needs signal"
        isCompact={isCompact}
      />
    );
  return (
    <>
      <Image
        testID="photo-thumbnail"
        accessibilityLabel=""
        source={thumbnailSource}
        transition={FADE_DURATION_MS}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {fullSource && (
        <Image
          accessibilityLabel=""
          source={fullSource}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
