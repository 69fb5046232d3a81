import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  ScreenHeader,
  type ScreenHeaderProps,
} from "@/components/ScreenHeader";
import { usePalette } from "@/hooks/use-palette";

interface ScreenLayoutProps extends ScreenHeaderProps {
  children: ReactNode;
}

export function ScreenLayout({
  children,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.fill, { backgroundColor: palette.background }]}>
      <ScreenHeader {...headerProps} />
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
