import { useImperativeHandle, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CameraView } from "expo-camera";

import type { ViewfinderProps } from "@/adapters/photos";

/** Captures in-process, because Android can destroy the app while the system camera is open. */
export function PhoneViewfinder({
  ref,
  facing,
  isFlashOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync({
        shutterSound: false,
      });
      if (!picture) throw new Error("CameraView returned no picture");
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      flash={isFlashOn ? "on" : "off"}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
