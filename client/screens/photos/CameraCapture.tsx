import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ViewfinderHandle } from "@/adapters/photos";
import { IconButton } from "@/components/IconButton";
import { PressableScale } from "@/components/PressableScale";
import {
  BRAND_COLORS,
  DISABLED_OPACITY,
  PHOTO_COLORS,
  RADII,
  SPACE,
} from "@/constants/theme";
import { useAdapters } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";

interface CameraCaptureProps {
  isDisabled: boolean;
  onCapture: (uri: string) => void;
  onOpenLibrary: () => void;
  onError: () => void;
}

export function CameraCapture({
  isDisabled,
  onCapture,
  onOpenLibrary,
  onError,
}: CameraCaptureProps): ReactElement {
  const { Viewfinder } = useAdapters().photos;
  const showToast = useToast();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const canCapture = isReady && !isDisabled;

  function handleShutterPress(): void {
    setIsReady(false);
    viewfinderRef.current?.takePicture().then(onCapture, () => {
      setIsReady(true);
      showToast({
        message: "The camera missed that one. Try again.",
        tone: "danger",
      });
    });
  }

  return (
    <>
      <View style={styles.viewfinderFrame}>
        <View style={styles.viewfinder}>
          <Viewfinder
            ref={viewfinderRef}
            facing={isFrontFacing ? "front" : "back"}
            isFlashOn={isFlashOn}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        </View>
      </View>
      <IconButton
        icon={isFlashOn ? "flash" : "flash-off"}
        label={isFlashOn ? "Turn flash off" : "Turn flash on"}
        variant="translucent"
        color={isFlashOn ? BRAND_COLORS.blaze : undefined}
        onPress={() => setIsFlashOn(!isFlashOn)}
        style={styles.flashButton}
      />
      <View style={styles.controls}>
        <IconButton
          icon="images"
          label="Open library"
          variant="translucent"
          isDisabled={isDisabled}
          onPress={onOpenLibrary}
        />
        <PressableScale
          aria-label="Shutter"
          disabled={!canCapture}
          onPress={handleShutterPress}
          style={[styles.shutterRing, !canCapture && styles.disabled]}
        >
          <View style={styles.shutter} />
        </PressableScale>
        <IconButton
          icon="camera-reverse"
          label="Switch camera"
          variant="translucent"
          isDisabled={!canCapture}
          onPress={() => setIsFrontFacing(!isFrontFacing)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinderFrame: { flex: 1, justifyContent: "center", overflow: "hidden" },
  viewfinder: { width: "100%", aspectRatio: 3 / 4 },
  flashButton: {
    position: "absolute",
    top: SPACE.md,
    right: SPACE.lg,
    backgroundColor: PHOTO_COLORS.overlay,
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
    padding: SPACE.xl,
  },
  shutterRing: {
    width: 80,
    height: 80,
    padding: SPACE.xs,
    borderWidth: 4,
    borderColor: BRAND_COLORS.onBrand,
    borderRadius: RADII.pill,
  },
  shutter: {
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.onBrand,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
