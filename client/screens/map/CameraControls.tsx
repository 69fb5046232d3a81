import { useEffect, useRef, type ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";

import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from "@/adapters/map";
import { IconButton } from "@/components/IconButton";
import { BOX_SHADOWS, RADII, SPACE } from "@/constants/theme";
import { useConfirm } from "@/hooks/use-confirm";
import { useLocation } from "@/hooks/use-location";
import { usePalette } from "@/hooks/use-palette";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { Coordinate } from "@shared/records/base";

import { clampZoom } from "./projection";
import type { MapController } from "./use-map-controller";

interface CameraControlsProps {
  controller: MapController;
  camera: MapCamera;
}

/** Returns a function that asks for the location permission if needed, and passes the next fix to `onFix`. */
function useRequestFix(onFix: (fix: Coordinate) => void): () => Promise<void> {
  const { fix, isUnavailable } = useLocation();
  const { requestLocationPermission } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const isWaitingForFix = useRef(false);

  useEffect(() => {
    if (!fix || !isWaitingForFix.current) return;
    isWaitingForFix.current = false;
    onFix(fix);
  }, [fix, onFix]);

  return async () => {
    if (fix) return onFix(fix);
    isWaitingForFix.current = true;
    const permission = await requestLocationPermission();
    if (permission !== "denied" && !isUnavailable)
      return showToast({ message: "Finding your location…" });
    const isConfirmed = await confirm({
      title: "Location is off",
      message:
        "Turn it on in Settings to see yourself on the map. Everything else works without it.",
      confirmLabel: "Open Settings",
      cancelLabel: "Not now",
    });
    if (isConfirmed) await Linking.openSettings();
  };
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
