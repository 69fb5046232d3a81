import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";

interface SeasonStepperProps {
  seasonName: string;
  /** 0 for the current season and negative for an earlier one. */
  seasonOffset: number;
  onChange: (seasonOffset: number) => void;
}

export function SeasonStepper({
  seasonName,
  seasonOffset,
  onChange,
}: SeasonStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous season"
        variant="secondary"
        onPress={() => onChange(seasonOffset - 1)}
      />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {seasonName} season
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next season"
        variant="secondary"
        isDisabled={seasonOffset === 0}
        onPress={() => onChange(seasonOffset + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
