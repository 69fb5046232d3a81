import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import { formatNumber } from "@shared/lib/number-format";

import type { CornEstimate } from "./corn";
import { formatPounds, getCornStatus } from "./task-labels";

interface CornLevelProps {
  estimate: CornEstimate;
  isCompact?: boolean;
}

export function CornLevel({
  estimate,
  isCompact = false,
}: CornLevelProps): ReactElement {
  const { tones } = usePalette();
  const { remainingLbs, remainingDayCount, fullLbs } = estimate;
  const { label, tone } = getCornStatus(remainingDayCount);
  const percentage = remainingLbs === 0 ? 0 : (100 * remainingLbs) / fullLbs;

  return (
    <View style={styles.container}>
      <AppText variant={isCompact ? "smallStrong" : "statistic"} tone={tone}>
        {label}
      </AppText>
      <View
        style={[
          styles.track,
          {
            height: isCompact ? SPACE.sm : SPACE.lg,
            backgroundColor: tones.neutral.surface,
          },
        ]}
      >
        <View
          style={[
            styles.level,
            { width: `${percentage}%`, backgroundColor: tones[tone].accent },
          ]}
        />
      </View>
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
  track: { borderRadius: RADII.pill, overflow: "hidden" },
  level: { height: "100%", borderRadius: RADII.pill },
});
