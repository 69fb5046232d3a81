import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";

import type { MapProps } from "@/adapters/map";
import { MAP_COLORS, SPACE } from "@/constants/theme";
import { useLocation } from "@/hooks/use-location";

import { CameraControls } from "./CameraControls";
import { buildPositionMarker } from "./pins/position-marker";
import { PlainMap } from "./plain/PlainMap";
import { SatelliteNotice } from "./SatelliteNotice";
import type { MapController } from "./use-map-controller";

interface LeaseMapProps extends Pick<
  MapProps,
  "boundary" | "markers" | "onPress" | "onLongPress"
> {
  controller: MapController;
  /** Floats over the top of the map. */
  header?: ReactNode;
  /** Floats over the bottom of the map, in place of the camera controls. */
  card?: ReactNode;
}

/** The satellite map or the plain map, with the user's position and the camera controls. */
export function LeaseMap({
  controller,
  header,
  card,
  markers,
  ...contentProps
}: LeaseMapProps): ReactElement {
  const { viewport, requestedCamera, bottomInset, satelliteView } = controller;
  const { SatelliteMap } = satelliteView;
  const { fix } = useLocation();
  const mapProps = viewport && {
    ...contentProps,
    viewport,
    requestedCamera,
    bottomInset,
    markers: fix ? [...markers, buildPositionMarker(fix)] : markers,
    onCameraChange: controller.reportCamera,
  };

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen is laid out with no size.
    if (height > 0) controller.setSize({ width, height });
  }

  return (
    <View
      role="region"
      aria-label="Property map"
      onLayout={handleLayout}
      style={styles.map}
    >
      {mapProps &&
        (SatelliteMap ? (
          <SatelliteMap {...mapProps} onReady={satelliteView.reportReady} />
        ) : (
          <PlainMap {...mapProps} />
        ))}
      <View style={styles.header}>
        {header}
        {!card && <SatelliteNotice satelliteView={satelliteView} />}
      </View>
      {card ||
        (viewport && (
          <CameraControls controller={controller} camera={viewport} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: MAP_COLORS.background },
  header: {
    position: "absolute",
    top: SPACE.md,
    left: SPACE.md,
    right: SPACE.md,
    gap: SPACE.sm,
    pointerEvents: "box-none",
  },
});
