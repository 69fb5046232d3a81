import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { BrandGradient } from "@/components/BrandGradient";
import { IconButton, type IconAction } from "@/components/IconButton";
import { Logo } from "@/components/Logo";
import { BRAND_COLORS, MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";

// The header does not scroll, so unbounded text would leave no room for the screen's content.
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the logo with a back button. */
  onBack?: () => void;
  /** The round button at the right. */
  action?: IconAction;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  action,
}: ScreenHeaderProps): ReactElement {
  const safeAreaInsets = useSafeAreaInsets();
  return (
    <BrandGradient
      style={[styles.header, { paddingTop: safeAreaInsets.top + SPACE.sm }]}
    >
      {onBack ? (
        <IconButton
          icon="chevron-back"
          label="Back"
          variant="ghost"
          color={BRAND_COLORS.onBrand}
          onPress={onBack}
          style={styles.backButton}
        />
      ) : (
        <Logo />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="headerTitle"
          tone="onBrand"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="small"
            tone="onBrandSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action && <IconButton {...action} variant="translucent" />}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  backButton: { marginLeft: -SPACE.md },
  titles: { flex: 1, justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
});
