import { useImperativeHandle, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Image } from "expo-image";

import type { ViewfinderProps } from "@/adapters/photos";

import { drawScene } from "../demo/photo-scenes/draw-scene";

const SCENE_URI = `data:image/svg+xml;base64,${btoa(drawScene("feeder"))}`;

/** A camera that always points at a drawn feeder. */
export function PreviewViewfinder({
  ref,
  onReady,
}: ViewfinderProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePicture: async () => SCENE_URI }));
  return (
    <Image
      accessibilityLabel=""
      source={SCENE_URI}
      onLoad={onReady}
      style={StyleSheet.absoluteFill}
    />
  );
}
