import { startTransition, useState, type ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import Animated, { css } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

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
  // Undefined until the first press, so that mounting a list of these sets up no animation.
  const [pressState, setPressState] = useState<"pressed" | "released">();

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  function handlePressOut(): void {
    // A transition, so that the result of the press renders first.
    startTransition(() => setPressState("released"));
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      onPressIn={() => setPressState("pressed")}
      onPressOut={handlePressOut}
      style={[style, pressState && [styles.transition, styles[pressState]]]}
    />
  );
}

const styles = css.create({
  transition: {
    transitionProperty: "transform",
    transitionDuration: 140,
    transitionTimingFunction: "ease-out",
  },
  pressed: { transform: [{ scale: 0.97 }] },
  released: { transform: [{ scale: 1 }] },
});
