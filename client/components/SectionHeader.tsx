import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { SplitRow } from "@/components/SplitRow";
import { SPACE } from "@/constants/theme";

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  /** Usually a `Badge` or a `TextLink`. */
  trailing?: ReactNode;
  /** Removes the space that separates the header from a preceding section. */
  isFirst?: boolean;
}

export function SectionHeader({
  title,
  subtitle,
  trailing,
  isFirst = false,
}: SectionHeaderProps): ReactElement {
  return (
    <SplitRow
      trailing={trailing}
      minContentWidth={150}
      style={!isFirst && styles.separated}
    >
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="small" tone="secondary">
          {subtitle}
        </AppText>
      ) : null}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  separated: { marginTop: SPACE.md },
});
