import { use, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "@/components/AppText";
import { BrandGradient } from "@/components/BrandGradient";
import { CountBadge } from "@/components/CountBadge";
import { PressableScale } from "@/components/PressableScale";
import { BOX_SHADOWS, BRAND_COLORS, RADII, SPACE } from "@/constants/theme";

/** Pass it as `tabBar={(props) => <FloatingTabBar {...props} />}`, because it uses hooks. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, SPACE.sm) + SPACE.xs },
      ]}
    >
      <View style={styles.shadow}>
        <BrandGradient role="tablist" style={styles.bar}>
          {state.routes.map((route, index) => {
            const { title, tabBarIcon, tabBarBadge } =
              descriptors[route.key]?.options ?? {};
            const isFocused = index === state.index;
            const color = isFocused
              ? BRAND_COLORS.onBrand
              : BRAND_COLORS.onBrandSecondary;

            function handlePress(): void {
              const event = navigation.emit({
                type: "tabPress",
                target: route.key,
                canPreventDefault: true,
              });
              if (!isFocused && !event.defaultPrevented)
                navigation.navigate(route.name, route.params);
            }

            return (
              <PressableScale
                key={route.key}
                role="tab"
                aria-label={title}
                aria-selected={isFocused}
                aria-valuetext={tabBarBadge ? String(tabBarBadge) : undefined}
                onPress={handlePress}
                style={styles.tab}
              >
                <View
                  style={[styles.iconPill, isFocused && styles.focusedIconPill]}
                >
                  {tabBarIcon?.({ focused: isFocused, color, size: 22 })}
                </View>
                <AppText
                  variant="captionStrong"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                >
                  {title}
                </AppText>
                {tabBarBadge ? (
                  <CountBadge count={tabBarBadge} style={styles.badge} />
                ) : null}
              </PressableScale>
            );
          })}
        </BrandGradient>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: SPACE.lg,
    pointerEvents: "box-none",
  },
  shadow: { borderRadius: RADII.pill, boxShadow: BOX_SHADOWS.floating },
  bar: {
    flexDirection: "row",
    paddingHorizontal: SPACE.md,
    borderRadius: RADII.pill,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: 68,
  },
  iconPill: {
    width: 48,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    overflow: "hidden",
  },
  focusedIconPill: { backgroundColor: BRAND_COLORS.translucent },
  badge: { position: "absolute", top: 6, left: "56%" },
});
