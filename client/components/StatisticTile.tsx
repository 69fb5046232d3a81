import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import type { Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface StatisticTileProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: Tone;
}

export function StatisticTile({
  icon,
  label,
  value,
  tone = "success",
}: StatisticTileProps): ReactElement {
  const { accent } = usePalette().tones[tone];
  return (
    <Card style={[styles.tile, { borderTopColor: accent }]}>
      <IconTile icon={icon} tone={tone} size="small" />
      <View accessible>
        <AppText variant="small" tone="secondary">
          {label}
        </AppText>
        <AppText variant="statistic">{value}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderTopWidth: 4 },
});
