import { useId, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { BRAND_COLORS } from "@/constants/theme";

/** A `View` whose background is the diagonal brand gradient. */
export function BrandGradient({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const gradientId = useId();
  return (
    <View {...viewProps} style={[styles.container, style]}>
      <View aria-hidden style={styles.background}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0.2" x2="1" y2="0.8">
              <Stop offset="0" stopColor={BRAND_COLORS.gradientStart} />
              <Stop offset="0.55" stopColor={BRAND_COLORS.gradientMiddle} />
              <Stop offset="1" stopColor={BRAND_COLORS.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    overflow: "hidden",
    backgroundColor: BRAND_COLORS.gradientMiddle,
  },
  background: { position: "absolute", inset: 0, pointerEvents: "none" },
});
