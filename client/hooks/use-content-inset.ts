import { use } from "react";
import type { ViewStyle } from "react-native";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/constants/theme";

const FLOATING_BUTTON_CLEARANCE = 72;

/** Returns the height covered by the floating tab bar or, outside the tabs, by the home bar. */
export function useBottomInset(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const safeAreaInsets = useSafeAreaInsets();
  return tabBarHeight ?? safeAreaInsets.bottom;
}

/** Returns the `contentContainerStyle` of a screen's scroll view or list. */
export function useContentInsetStyle({
  hasFloatingButton = false,
} = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    padding: SPACE.lg,
    paddingBottom:
      bottomInset +
      SPACE.lg +
      (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}
