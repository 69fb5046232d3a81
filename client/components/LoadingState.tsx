import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface LoadingStateProps {
  label?: string;
}

export function LoadingState({
  label = "Loading…",
}: LoadingStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={palette.primary} />
      <AppText tone="secondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.xxxl,
  },
});
