import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BrandGradient } from "@/components/BrandGradient";
import { RADII, SPACE } from "@/constants/theme";
import {
  preventBreaksInDetails,
  preventBreaksInTimes,
} from "@/lib/text-wrapping";

// Both limits keep the card's main button on the first screenful.
const MAX_FONT_SCALE = 1.5;
const MAX_FULL_SIZE_TITLE_LENGTH = 28;

interface HeroCardProps {
  /** The small line above the title. */
  label: string;
  title: string;
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Usually a `StandTile` or `IconTile` with `isInverse`. */
  leading?: ReactNode;
  children?: ReactNode;
}

export function HeroCard({
  label,
  title,
  maxTitleLineCount,
  subtitle,
  leading,
  children,
}: HeroCardProps): ReactElement {
  return (
    <BrandGradient style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <AppText
            variant="small"
            tone="onBrandSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {preventBreaksInDetails(label)}
          </AppText>
          <AppText
            role="heading"
            variant={
              title.length > MAX_FULL_SIZE_TITLE_LENGTH
                ? "headerTitle"
                : "title"
            }
            tone="onBrand"
            numberOfLines={maxTitleLineCount}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="small"
              tone="onBrandSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {preventBreaksInTimes(subtitle)}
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
