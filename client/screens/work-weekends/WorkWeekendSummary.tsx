import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { PendingBanner } from "@/components/PendingBanner";
import { RowGroup } from "@/components/RowGroup";
import { SPACE } from "@/constants/theme";
import { useCanManage, useIsPending, useRecords } from "@/hooks/use-lease";
import { formatRelativeDay } from "@/lib/time-format";
import type { LocalDate } from "@shared/records/base";
import type { WorkWeekend } from "@shared/records/work-weekend";

import { ManagerActions } from "./ManagerActions";
import { formatHeadcount } from "./participants";
import { RsvpControl } from "./RsvpControl";
import { isUpcoming } from "./work-weekend-lists";

interface WorkWeekendSummaryProps {
  workWeekend: WorkWeekend;
  today: LocalDate;
}

export function WorkWeekendSummary({
  workWeekend,
  today,
}: WorkWeekendSummaryProps): ReactElement {
  const { id, title, date, notes } = workWeekend;
  const memberships = useRecords("memberships");
  const isPending = useIsPending(id);
  const canManage = useCanManage();

  return (
    <View style={styles.container}>
      <HeroCard
        label={formatRelativeDay(date, today)}
        title={title}
        subtitle={formatHeadcount(workWeekend, memberships, today)}
        leading={
          <IconTile icon={{ material: "shovel" }} size="large" isInverse />
        }
      >
        {notes !== "" && (
          <AppText selectable tone="onBrand">
            {notes}
          </AppText>
        )}
      </HeroCard>
      {isUpcoming(workWeekend, today) && (
        <RowGroup>
          <RsvpControl workWeekend={workWeekend} />
        </RowGroup>
      )}
      {isPending && (
        <PendingBanner message="Others get this change once this phone has signal." />
      )}
      {canManage && <ManagerActions workWeekend={workWeekend} today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md },
});
