import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { SPACE } from "@/constants/theme";
import { formatNumber, formatPounds } from "@shared/lib/number-format";

import type { CornEstimate } from "./corn";
import { getCornStatus } from "./task-labels";

interface CornLevelProps {
  estimate: CornEstimate;
  isCompact?: boolean;
}

export function CornLevel({
  estimate,
  isCompact = false,
}: CornLevelProps): ReactElement {
  const { remainingLbs, remainingDayCount, fullLbs } = estimate;
  const { label, tone } = getCornStatus(remainingDayCount);

  return (
    <View style={styles.container}>
      <AppText variant={isCompact ? "smallStrong" : "statistic"} tone={tone}>
        {label}
      </AppText>
      <ProgressBar
        fraction={remainingLbs === 0 ? 0 : remainingLbs / fullLbs}
        tone={tone}
        height={isCompact ? SPACE.sm : SPACE.lg}
      />
      {!isCompact && (
        <AppText variant="small" tone="secondary">
          About {formatNumber(remainingLbs)} of {formatPounds(fullLbs)}, going
          by the feed rate
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
});
