import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { BOX_SHADOWS, RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export interface DialogCardProps {
  title: string;
  message?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
}

export function DialogCard({
  title,
  message,
  onClose,
  children,
  footer,
}: DialogCardProps): ReactElement {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.container, { marginTop: top, marginBottom: bottom }]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeInDown.duration(180)}
        style={[styles.card, { backgroundColor: palette.card }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && styles.lastSection,
          ]}
        >
          <View style={styles.texts}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText tone="secondary">{message}</AppText> : null}
          </View>
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.content, styles.footer, styles.lastSection]}>
            {footer}
          </View>
        ) : null}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xl,
    pointerEvents: "box-none",
  },
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 400,
    borderRadius: RADII.xl,
    boxShadow: BOX_SHADOWS.floating,
  },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.xxl,
    paddingTop: SPACE.xxl,
  },
  footer: { paddingTop: SPACE.md },
  lastSection: { paddingBottom: SPACE.xxl },
  texts: { gap: SPACE.sm, marginBottom: SPACE.sm },
});
