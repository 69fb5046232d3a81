import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESS_SPRING = { duration: 140, dampingRatio: 1 };

interface PressableScaleProps extends Omit<
  PressableProps,
  "style" | "onPress" | "onPressIn" | "onPressOut"
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({
  onPress,
  style,
  role = "button",
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
    />
  );
}
