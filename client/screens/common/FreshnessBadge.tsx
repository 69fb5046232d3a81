import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { PressableScale } from "@/components/PressableScale";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useStaleSinceLabel } from "@/hooks/use-time-labels";
import { useStackNavigation } from "@/navigation/stack";

export function FreshnessBadge(): ReactElement {
  const navigation = useStackNavigation();
  const staleSinceLabel = useStaleSinceLabel();
  return (
    <PressableScale
      accessibilityHint="Shows what is waiting to send"
      onPress={() => navigation.navigate("Sync")}
      style={styles.touchTarget}
    >
      {staleSinceLabel ? (
        <Badge label={`No signal · as of ${staleSinceLabel}`} tone="warning" />
      ) : (
        <Badge label="Live" tone="success" hasDot />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
  },
});
