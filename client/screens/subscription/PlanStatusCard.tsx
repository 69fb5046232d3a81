import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { ProgressBar } from "@/components/ProgressBar";
import { SplitRow } from "@/components/SplitRow";
import { SPACE } from "@/constants/theme";
import { useLease } from "@/hooks/use-lease";
import { useNow } from "@/hooks/use-now";
import { formatCount } from "@shared/lib/number-format";
import type { Plan } from "@shared/records/lease";
import { getMemberCap } from "@shared/rules/plans";

import {
  countRemainingDays,
  formatPlanDate,
  PLAN_ICONS,
  PLAN_NAMES,
} from "./plan-labels";

interface PlanStatusCardProps {
  plan: Plan;
  memberCount: number;
}

function PlanUsage({ plan, memberCount }: PlanStatusCardProps): ReactElement {
  const dayCount = countRemainingDays(useLease(), useNow());
  const memberCap = getMemberCap(plan);
  const hasMemberCap = memberCap !== Infinity;

  return (
    <View style={styles.usage}>
      <SplitRow
        minContentWidth={136}
        trailing={
          <AppText variant="smallStrong" tone="onBrand">
            {formatCount(dayCount, "day")} left
          </AppText>
        }
      >
        <AppText variant="smallStrong" tone="onBrand">
          {hasMemberCap
            ? `${memberCount} of ${memberCap} seats used`
            : `${formatCount(memberCount, "seat")} used, no limit`}
        </AppText>
      </SplitRow>
      {hasMemberCap && <ProgressBar fraction={memberCount / memberCap} />}
    </View>
  );
}

export function PlanStatusCard({
  plan,
  memberCount,
}: PlanStatusCardProps): ReactElement {
  const planDate = formatPlanDate(useLease(), useNow());

  return (
    <HeroCard
      label={plan === "expired" ? "No plan" : "Current plan"}
      title={PLAN_NAMES[plan]}
      subtitle={planDate}
      leading={<IconTile icon={PLAN_ICONS[plan]} size="large" isInverse />}
    >
      {plan === "expired" ? (
        <AppText variant="small" tone="onBrand">
          Nothing has been deleted. Everyone can still check in, check out and
          read everything.
        </AppText>
      ) : (
        <PlanUsage plan={plan} memberCount={memberCount} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  usage: { gap: SPACE.sm },
});
