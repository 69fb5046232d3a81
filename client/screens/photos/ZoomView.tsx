import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { INITIAL_ZOOM, panZoom, scaleZoom } from "./zoom";

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomViewProps {
  /** Width over height of the image that `children` fit into this view. */
  aspectRatio: number;
  children: ReactNode;
}

/** Fills its parent, and zooms `children` with a pinch or a double tap. */
export function ZoomView({
  aspectRatio,
  children,
}: ZoomViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = {
    width: size.width,
    height: size.height,
    imageAspectRatio: aspectRatio,
  };
  const zoom = useSharedValue(INITIAL_ZOOM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(
      scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextZoom =
        zoom.get().scale > 1
          ? INITIAL_ZOOM
          : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport);
      zoom.set(withTiming(nextZoom));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}
    >
      <View
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
