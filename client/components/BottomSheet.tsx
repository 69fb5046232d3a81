import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { ModalLayer } from "@/components/overlay/ModalLayer";
import { RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** `content` fits and scrolls its children; `list` is near full height, for a child that scrolls itself. */
  layout?: "content" | "list";
  /** Pinned above the scrolling area, such as a `SearchInput`. */
  header?: ReactNode;
  /** Pinned below the scrolling area and above the keyboard, such as a submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while mounted. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  layout = "content",
  header,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const palette = usePalette();
  const safeAreaInsets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  const bottomStyle = {
    paddingBottom: SPACE.lg + (isKeyboardVisible ? 0 : safeAreaInsets.bottom),
  };
  return (
    <ModalLayer onClose={onClose}>
      <View
        style={[
          styles.container,
          { paddingTop: safeAreaInsets.top + SPACE.sm },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          entering={FadeInDown.duration(200)}
          style={[
            styles.sheet,
            layout === "list" && styles.fill,
            { backgroundColor: palette.card },
          ]}
        >
          <View style={styles.titleRow}>
            <View style={styles.fill}>
              <AppText
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="small"
                  tone="secondary"
                  maxFontSizeMultiplier={1.5}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {header ? <View style={styles.section}>{header}</View> : null}
          {layout === "list" ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.section, !footer && bottomStyle]}
            >
              {children}
            </ScrollView>
          )}
          {footer ? (
            <View style={[styles.section, styles.footer, bottomStyle]}>
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
  },
  fill: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  section: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  footer: { paddingTop: SPACE.lg },
});
