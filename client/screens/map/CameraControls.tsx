import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from "@/adapters/map";
import { IconButton } from "@/components/IconButton";
import { BOX_SHADOWS, RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { clampZoom } from "./projection";
import type { MapController } from "./use-map-controller";
import { useRequestFix } from "./use-request-fix";

interface CameraControlsProps {
  controller: MapController;
  camera: MapCamera;
}

export function CameraControls({
  controller,
  camera: { center, zoom },
}: CameraControlsProps): ReactElement {
  const palette = usePalette();
  const requestFix = useRequestFix(controller.focusCoordinate);

  function changeZoom(step: number): void {
    controller.requestCamera({ center, zoom: clampZoom(zoom + step) });
  }

  return (
    <View
      style={[
        styles.bar,
        {
          bottom: controller.bottomInset + SPACE.md,
          backgroundColor: palette.card,
        },
      ]}
    >
      <IconButton
        icon="remove"
        label="Zoom out"
        variant="ghost"
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => changeZoom(-1)}
      />
      <IconButton
        icon="add"
        label="Zoom in"
        variant="ghost"
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => changeZoom(1)}
      />
      <View style={[styles.divider, { backgroundColor: palette.border }]} />
      <IconButton
        icon="scan"
        label="Show the whole property"
        variant="ghost"
        onPress={controller.fitProperty}
      />
      <IconButton
        icon="locate"
        label="Show my location"
        variant="ghost"
        onPress={requestFix}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    right: SPACE.md,
    flexDirection: "row",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.pill,
    boxShadow: BOX_SHADOWS.floating,
  },
  divider: { width: 1, marginVertical: SPACE.md },
});
