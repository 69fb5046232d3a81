import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";

import type { MapMarker, Size } from "@/adapters/map";

import { projectToWorld } from "../projection";
import { convertToViewPoint, type WorldCamera } from "./world-camera";

interface PlainMapMarkerProps {
  marker: MapMarker;
  camera: SharedValue<WorldCamera>;
  size: Size;
}

export const PlainMapMarker = memo(function PlainMapMarker({
  marker: { coordinate, frame, zIndex, content, label, onPress },
  camera,
  size,
}: PlainMapMarkerProps): ReactElement {
  const worldPoint = projectToWorld(coordinate);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = convertToViewPoint(worldPoint, camera.get(), size);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const { x: left, y: top, width, height } = frame;

  return (
    <Animated.View
      aria-hidden={!label}
      style={[
        label ? styles.marker : styles.decorativeMarker,
        { left, top, width, height, zIndex },
        positionStyle,
      ]}
    >
      {label ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={onPress}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        content
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  marker: { position: "absolute" },
  decorativeMarker: { position: "absolute", pointerEvents: "none" },
  button: { flex: 1 },
  pressed: { opacity: 0.7 },
});
