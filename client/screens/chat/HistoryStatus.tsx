import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import type { MessageHistory } from "./use-message-history";

export function HistoryStatus({
  history: { status, loadNextPage },
}: {
  history: MessageHistory;
}): ReactElement | null {
  const palette = usePalette();
  if (status === "idle") return null;

  return (
    <View style={styles.container}>
      {status === "loading" ? (
        <ActivityIndicator
          aria-label="Loading older messages"
          color={palette.primary}
        />
      ) : (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          message="Anything older needs signal to load."
          action={{ label: "Try again", onPress: loadNextPage }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACE.lg },
});
