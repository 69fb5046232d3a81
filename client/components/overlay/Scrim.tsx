import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { usePalette } from "@/hooks/use-palette";

interface ScrimProps {
  onPress: () => void;
}

export function Scrim({ onPress }: ScrimProps): ReactElement {
  const palette = usePalette();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(160)}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
