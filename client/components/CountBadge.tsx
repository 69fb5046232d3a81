import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { BRAND_COLORS, RADII } from "@/constants/theme";

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number | string;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="captionStrong"
        color={BRAND_COLORS.onBlaze}
        maxFontSizeMultiplier={1.3}
      >
        {Number(count) > MAX_DISPLAYED_COUNT
          ? `${MAX_DISPLAYED_COUNT}+`
          : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.blaze,
  },
});
