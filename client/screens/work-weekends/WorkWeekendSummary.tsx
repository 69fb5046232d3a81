import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { MetadataRow } from "@/components/MetadataRow";
import { RowGroup } from "@/components/RowGroup";
import { SPACE } from "@/constants/theme";
import { useConfirm } from "@/hooks/use-confirm";
import { useCanManage, useIsPending, useRecords } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { formatRelativeDay } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import { isAttendanceOpen } from "@shared/mutations/work-weekend";
import type { LocalDate } from "@shared/records/base";
import type { WorkWeekend } from "@shared/records/work-weekend";

import { RsvpControl } from "./RsvpControl";
import { formatHeadcount, isUpcoming } from "./work-weekend-lists";

interface WorkWeekendSummaryProps {
  workWeekend: WorkWeekend;
  today: LocalDate;
}

function ManagerActions({
  workWeekend,
  today,
}: WorkWeekendSummaryProps): ReactElement {
  const { id, title } = workWeekend;
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();

  async function handleCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Cancel “${title}”?`,
      message:
        "It comes off everyone's list, with its answers and attendance. Post an announcement so nobody makes the drive.",
      confirmLabel: "Cancel work weekend",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (
      await submitMutation(
        "workWeekend.delete",
        { id },
        "Work weekend cancelled",
      )
    )
      navigation.goBack();
  }

  return (
    <>
      {isAttendanceOpen(workWeekend, today) ? (
        <Button
          label="Mark attendance"
          icon="checkbox-outline"
          onPress={() =>
            navigation.navigate("Attendance", { workWeekendId: id })
          }
        />
      ) : (
        <MetadataRow icon="checkbox-outline">
          Attendance opens on the day.
        </MetadataRow>
      )}
      <Columns>
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          onPress={() =>
            navigation.navigate("WorkWeekendForm", { workWeekendId: id })
          }
        />
        <Button
          label="Cancel it"
          icon="close-circle-outline"
          variant="dangerTint"
          onPress={handleCancel}
        />
      </Columns>
    </>
  );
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
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Pending"
          message="Others get this change once this phone has signal."
        />
      )}
      {canManage && <ManagerActions workWeekend={workWeekend} today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md },
});
