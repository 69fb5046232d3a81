import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { MetadataRow } from "@/components/MetadataRow";
import { useConfirm } from "@/hooks/use-confirm";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useStackNavigation } from "@/navigation/stack";
import { isAttendanceOpen } from "@shared/mutations/work-weekend";
import type { LocalDate } from "@shared/records/base";
import type { WorkWeekend } from "@shared/records/work-weekend";

import { isUpcoming } from "./work-weekend-lists";

const CANCELLATION_TEXT = {
  verb: "Cancel",
  warning:
    "It comes off everyone's list, with its answers. Post an announcement so nobody makes the drive.",
  successMessage: "Work weekend canceled",
};

const DELETION_TEXT = {
  verb: "Delete",
  warning:
    "Its attendance stops counting toward the season and can't be brought back.",
  successMessage: "Work weekend deleted",
};

interface ManagerActionsProps {
  workWeekend: WorkWeekend;
  today: LocalDate;
}

export function ManagerActions({
  workWeekend,
  today,
}: ManagerActionsProps): ReactElement {
  const { id, title } = workWeekend;
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const { verb, warning, successMessage } = isUpcoming(workWeekend, today)
    ? CANCELLATION_TEXT
    : DELETION_TEXT;

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${verb} “${title}”?`,
      message: warning,
      confirmLabel: `${verb} work weekend`,
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await submitMutation("workWeekend.delete", { id }, successMessage))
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
          label={`${verb} it`}
          icon="close-circle-outline"
          variant="dangerTint"
          onPress={handleDelete}
        />
      </Columns>
    </>
  );
}
