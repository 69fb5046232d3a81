import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge, type StatusLabel } from "@/components/Badge";
import { RowCard } from "@/components/RowCard";
import { StandTile } from "@/components/StandTile";
import { BRAND_COLORS, RADII, SPACE } from "@/constants/theme";
import type { Stand } from "@shared/records/stand";

interface StandChooserRowProps extends Partial<StatusLabel> {
  stand: Stand;
  subtitle: string;
  isReservedByUser: boolean;
  onSelect: (stand: Stand) => void;
}

export const StandChooserRow = memo(function StandChooserRow({
  stand,
  subtitle,
  isReservedByUser,
  label,
  tone,
  onSelect,
}: StandChooserRowProps): ReactElement {
  const isSuggested = isReservedByUser && tone === "success";
  return (
    <RowCard
      variant={isReservedByUser ? "highlighted" : "outlined"}
      title={stand.name}
      subtitle={subtitle}
      aria-label={[stand.name, subtitle, label].filter(Boolean).join(", ")}
      leading={<StandTile type={stand.type} />}
      trailing={
        isSuggested ? (
          <View style={styles.pill}>
            <AppText variant="smallStrong" color={BRAND_COLORS.onBlaze}>
              Check in
            </AppText>
          </View>
        ) : (
          label && <Badge label={label} tone={tone} />
        )
      }
      onPress={() => onSelect(stand)}
    />
  );
});

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.blaze,
  },
});
