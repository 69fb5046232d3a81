import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { TEXT_STYLES } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import type { PaidPlan } from "@shared/records/lease";
import { getMemberCap } from "@shared/rules/plans";

import { PLAN_ICONS, PLAN_NAMES } from "./plan-labels";

interface PlanOptionProps {
  planId: PaidPlan;
  displayPrice: string | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

function describeLimits(planId: PaidPlan): string {
  return planId === "ranch"
    ? "Unlimited people and properties"
    : `Up to ${getMemberCap(planId)} people, one property`;
}

export function PlanOption({
  planId,
  displayPrice,
  isCurrent,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  const palette = usePalette();
  return (
    <Card
      style={[
        styles.card,
        { borderColor: isSelected ? palette.primary : palette.card },
      ]}
    >
      <ListRow
        role="radio"
        isChecked={isSelected}
        title={
          isCurrent
            ? `${PLAN_NAMES[planId]} · current plan`
            : PLAN_NAMES[planId]
        }
        leading={<IconTile icon={PLAN_ICONS[planId]} tone="success" />}
        onPress={onSelect}
      >
        {displayPrice ? (
          <AppText variant="heading">
            {displayPrice}{" "}
            <AppText variant="small" tone="secondary" style={styles.period}>
              a year
            </AppText>
          </AppText>
        ) : null}
        <AppText variant="small" tone="secondary">
          {describeLimits(planId)}
        </AppText>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 2 },
  // On Android a smaller nested line height would clip the price.
  period: { lineHeight: TEXT_STYLES.heading.lineHeight },
});
