import type { ReactElement, ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { PendingBadge } from "@/components/PendingBadge";
import { RowGroup } from "@/components/RowGroup";
import { useIsPending, useLease } from "@/hooks/use-lease";
import { useMemberName } from "@/hooks/use-member-name";
import { useToday } from "@/hooks/use-now";
import { formatRelativeDay } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import { getLocalDate } from "@shared/lib/local-time";
import { formatPounds } from "@shared/lib/number-format";
import type { Task } from "@shared/records/task";

import { getDueStatus } from "./task-labels";
import { listDoneTasks, listOpenTasks, type DoneTask } from "./task-lists";

function LastServiceRow({
  title,
  task,
}: {
  title: string;
  task: DoneTask;
}): ReactElement {
  const navigation = useStackNavigation();
  const { timeZone } = useLease();
  const today = useToday();
  const memberName = useMemberName(task.completedBy);
  const isPending = useIsPending(task.id);
  const summary = `${formatRelativeDay(getLocalDate(task.completedAt, timeZone), today)} · ${memberName}`;

  return (
    <ListRow
      title={title}
      subtitle={
        task.cornLbs === null
          ? summary
          : `${summary} · ${formatPounds(task.cornLbs)}`
      }
      leading={<IconTile icon="checkmark-done" size="small" />}
      trailing={isPending && <PendingBadge />}
      hasChevron
      onPress={() => navigation.navigate("Task", { taskId: task.id })}
    />
  );
}

function NextServiceRow({
  title,
  task,
}: {
  title: string;
  task: Task;
}): ReactElement {
  const navigation = useStackNavigation();
  const { label, tone } = getDueStatus(task.dueDate, useToday());
  const assigneeName = useMemberName(task.assigneeId);

  return (
    <ListRow
      title={title}
      subtitle={`${label} · ${assigneeName ?? "Up for grabs"}`}
      leading={<IconTile icon="calendar" tone={tone} size="small" />}
      hasChevron
      onPress={() => navigation.navigate("Task", { taskId: task.id })}
    />
  );
}

interface ServiceRowsProps {
  /** The fills or card pulls of one stand. */
  tasks: Task[];
  noun: "fill" | "card pull";
  /** Further rows. */
  children?: ReactNode;
}

export function ServiceRows({
  tasks,
  noun,
  children,
}: ServiceRowsProps): ReactElement {
  const [lastTask] = listDoneTasks(tasks);
  const [nextTask] = listOpenTasks(tasks);

  return (
    <RowGroup>
      {lastTask ? (
        <LastServiceRow title={`Last ${noun}`} task={lastTask} />
      ) : (
        <ListRow
          title={`Last ${noun}`}
          subtitle="None this season"
          leading={
            <IconTile icon="checkmark-done" tone="neutral" size="small" />
          }
        />
      )}
      {nextTask ? (
        <NextServiceRow title={`Next ${noun}`} task={nextTask} />
      ) : (
        <ListRow
          title={`Next ${noun}`}
          subtitle="Not scheduled"
          leading={<IconTile icon="calendar" tone="neutral" size="small" />}
        />
      )}
      {children}
    </RowGroup>
  );
}
