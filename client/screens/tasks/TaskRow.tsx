import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { PendingBadge } from "@/components/PendingBadge";
import { RowCard } from "@/components/RowCard";
import { SPACE } from "@/constants/theme";
import { useIsPending, useRecord } from "@/hooks/use-lease";
import { useMemberName } from "@/hooks/use-member-name";
import { truncateName } from "@/lib/text-wrapping";
import { useStackNavigation } from "@/navigation/stack";
import type { LocalDate } from "@shared/records/base";
import type { Task } from "@shared/records/task";

import { formatRepeat, getDueStatus } from "./task-labels";
import { TASK_TYPE_STYLES } from "./task-types";
import { TaskTile } from "./TaskTile";

interface TaskRowProps {
  task: Task;
  today: LocalDate;
}

export const TaskRow = memo(function TaskRow({
  task,
  today,
}: TaskRowProps): ReactElement {
  const navigation = useStackNavigation();
  const stand = useRecord("stands", task.standId);
  const assigneeName = useMemberName(task.assigneeId);
  const isPending = useIsPending(task.id);
  const subject = stand?.name ?? TASK_TYPE_STYLES[task.type].label;

  return (
    <RowCard
      title={task.title}
      subtitle={
        task.repeatDays === null
          ? subject
          : `${subject} · ${formatRepeat(task.repeatDays)}`
      }
      accent={task.dueDate < today ? "danger" : undefined}
      leading={<TaskTile type={task.type} />}
      onPress={() => navigation.navigate("Task", { taskId: task.id })}
    >
      <BadgeRow style={styles.badges}>
        <Badge {...getDueStatus(task.dueDate, today)} />
        {assigneeName ? (
          <Badge label={truncateName(assigneeName)} icon="person" tone="info" />
        ) : (
          <Badge label="Up for grabs" tone="success" />
        )}
        {isPending && <PendingBadge />}
      </BadgeRow>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  badges: { marginTop: SPACE.sm },
});
