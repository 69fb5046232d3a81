import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BrandGradient } from "@/components/BrandGradient";
import { RADII, SPACE } from "@/constants/theme";

interface HeroCardProps {
  /** The small line above the title. */
  label: string;
  title: string;
  subtitle?: string;
  /** Usually a `StandTile` or `IconTile` with `isInverse`. */
  leading?: ReactNode;
  children?: ReactNode;
}

export function HeroCard({
  label,
  title,
  subtitle,
  leading,
  children,
}: HeroCardProps): ReactElement {
  return (
    <BrandGradient style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <AppText variant="small" tone="onBrandSecondary">
            {label}
          </AppText>
          <AppText
            role="heading"
            variant="title"
            tone="onBrand"
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="small" tone="onBrandSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.xl, borderRadius: RADII.xl },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  titles: { flex: 1 },
});
