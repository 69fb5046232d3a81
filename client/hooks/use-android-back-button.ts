import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces the default action of Android's back button. The caller that was enabled last receives it. */
export function useAndroidBackButton(
  onBack: () => void,
  { isEnabled = true } = {},
): void {
  const handleBackPress = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "android" || !isEnabled) return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
