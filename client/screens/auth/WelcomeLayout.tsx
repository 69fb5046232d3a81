import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { BrandGradient } from "@/components/BrandGradient";
import { Card } from "@/components/Card";
import { Logo } from "@/components/Logo";
import { RADII, SPACE } from "@/constants/theme";
import { useIsCompactWindow } from "@/hooks/use-compact-window";

// Keeps the submit button, which follows the last field, above the keyboard.
const SUBMIT_BUTTON_CLEARANCE = 120;

interface WelcomeLayoutProps {
  children: ReactNode;
  footer: ReactNode;
}

export function WelcomeLayout({
  children,
  footer,
}: WelcomeLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompactWindow = useIsCompactWindow();
  return (
    <BrandGradient style={[styles.fill, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + SPACE.lg },
        ]}
      >
        <View style={isCompactWindow ? styles.compactBrand : styles.brand}>
          <Logo size={isCompactWindow ? 40 : 80} />
          <AppText
            role="heading"
            variant="display"
            tone="onBrand"
            maxFontSizeMultiplier={1.2}
          >
            Standboard
          </AppText>
          {!isCompactWindow && (
            <AppText tone="onBrand" align="center">
              Know who's in the woods, signal or not.
            </AppText>
          )}
        </View>
        <Card style={styles.card}>{children}</Card>
        {footer}
      </KeyboardAwareScrollView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
  brand: { alignItems: "center", gap: SPACE.sm, marginBottom: SPACE.md },
  compactBrand: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: SPACE.md,
  },
  card: { gap: SPACE.lg, padding: SPACE.xl, borderRadius: RADII.xl },
});
