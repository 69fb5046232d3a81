import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MAP_COLORS, RADII, SPACE } from "@/constants/theme";
import { useOwnMembership } from "@/hooks/use-lease";
import { getInitials } from "@/lib/initials";

import { PIN_FRAME } from "./pin-layout";
import { PIN_STATES, type PinState } from "./pin-status";
import { StandPin } from "./StandPin";

const STATE_LABELS: Record<PinState, string> = {
  free: "Free",
  reserved: "Reserved",
  occupied: "In use",
  overdue: "Overdue",
};

export function PinLegend(): ReactElement {
  const initials = getInitials(useOwnMembership().displayName);
  return (
    <View style={styles.legend}>
      {PIN_STATES.map((state) => (
        <View key={state} style={styles.item}>
          <View aria-hidden style={styles.pin}>
            <StandPin
              type="ladder"
              state={state}
              occupantText={initials}
              coveredCount={0}
            />
          </View>
          <AppText
            variant="captionStrong"
            tone="onBrand"
            maxFontSizeMultiplier={1.4}
          >
            {STATE_LABELS[state]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    rowGap: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: RADII.md,
    backgroundColor: MAP_COLORS.background,
  },
  item: { alignItems: "center", gap: SPACE.xs },
  // The offset centers the outline, and not the frame, over the label.
  pin: {
    width: PIN_FRAME.width,
    height: PIN_FRAME.height,
    left: PIN_FRAME.width / 2 + PIN_FRAME.x,
  },
});
