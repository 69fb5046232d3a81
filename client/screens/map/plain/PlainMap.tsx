import { useEffect, useMemo, useState, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { MapProps, Point } from "@/adapters/map";
import type { Coordinate } from "@shared/records/base";

import { unprojectFromView } from "../projection";
import { PlainMapBackground } from "./PlainMapBackground";
import { PlainMapMarker } from "./PlainMapMarker";
import { ScaleBar } from "./ScaleBar";
import {
  convertToMapCamera,
  convertToWorldCamera,
  panCamera,
  scaleCamera,
  type WorldCamera,
} from "./world-camera";

/** The map for no signal. Gestures move it on the UI thread, and it reports the camera when they end. */
export function PlainMap({
  requestedCamera,
  viewport,
  boundary,
  markers,
  bottomInset,
  onCameraChange,
  onPress,
  onLongPress,
}: MapProps): ReactElement {
  const { width, height } = viewport;
  // The React Compiler leaves this object unmemoized, so each GPS fix would re-render every marker.
  const size = useMemo(() => ({ width, height }), [width, height]);
  const camera = useSharedValue(convertToWorldCamera(viewport));
  // Null once the touch has moved the map, so that its release is not a press.
  const pressPoint = useSharedValue<Point | null>(null);
  // The map opens at this camera, so animating to it would redraw every marker for no movement.
  const [initialRequest] = useState(requestedCamera);

  useEffect(() => {
    if (requestedCamera && requestedCamera !== initialRequest)
      camera.set(withTiming(convertToWorldCamera(requestedCamera)));
  }, [camera, initialRequest, requestedCamera]);

  function reportCamera(worldCamera: WorldCamera): void {
    onCameraChange(convertToMapCamera(worldCamera));
  }

  function reportPress(listener: (coordinate: Coordinate) => void): void {
    const point = pressPoint.get();
    if (point)
      listener(
        unprojectFromView(point, {
          ...convertToMapCamera(camera.get()),
          ...size,
        }),
      );
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => pressPoint.set(null))
    .onChange(({ changeX, changeY }) =>
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY })),
    )
    .onEnd(() => scheduleOnRN(reportCamera, camera.get()));
  const pinch = Gesture.Pinch()
    .onStart(() => pressPoint.set(null))
    .onChange(({ scaleChange, focalX, focalY }) =>
      camera.set(
        scaleCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, size),
      ),
    )
    .onEnd(() => scheduleOnRN(reportCamera, camera.get()));

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
        <View collapsable={false} style={styles.map}>
          <PlainMapBackground camera={camera} size={size} boundary={boundary} />
          <Pressable
            role="img"
            aria-label="Plain map"
            onPressIn={({ nativeEvent }) =>
              pressPoint.set({
                x: nativeEvent.locationX,
                y: nativeEvent.locationY,
              })
            }
            onPress={() => reportPress(onPress)}
            onLongPress={() => reportPress(onLongPress)}
            style={StyleSheet.absoluteFill}
          />
          {markers.map((marker) => (
            <PlainMapMarker
              key={marker.key}
              marker={marker}
              camera={camera}
              size={size}
            />
          ))}
        </View>
      </GestureDetector>
      <ScaleBar camera={viewport} bottomInset={bottomInset} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
});
