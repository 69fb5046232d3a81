import type { ReactElement, ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { HeroCard } from "@/components/HeroCard";
import { PendingBanner } from "@/components/PendingBanner";
import { ScrollContent } from "@/components/ScrollContent";
import { useIsPending, useLease } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { formatClockTime, formatDateWithYear } from "@/lib/time-format";
import { RecordPhoto } from "@/screens/photos/RecordPhoto";
import { getLocalDate } from "@shared/lib/local-time";
import type { Task } from "@shared/records/task";

import { OpenTaskActions } from "./OpenTaskActions";
import { getDueStatus } from "./task-labels";
import { isTaskDone } from "./task-lists";
import { TASK_TYPE_STYLES } from "./task-types";
import { TaskFacts } from "./TaskFacts";
import { TaskTile } from "./TaskTile";

interface TaskDetailProps {
  task: Task;
  /** Controls below the facts. */
  children?: ReactNode;
}

export function TaskDetail({ task, children }: TaskDetailProps): ReactElement {
  const { timeZone } = useLease();
  const today = useToday();
  const isPending = useIsPending(task.id);
  const isDone = isTaskDone(task);
  const isOverdue = !isDone && task.dueDate < today;
  const statusText = isDone
    ? `Done ${formatDateWithYear(getLocalDate(task.completedAt, timeZone))} at ${formatClockTime(task.completedAt, timeZone)}`
    : getDueStatus(task.dueDate, today).label;

  return (
    <ScrollContent>
      <HeroCard
        label={TASK_TYPE_STYLES[task.type].label}
        title={task.title}
        subtitle={isOverdue ? undefined : statusText}
        leading={<TaskTile type={task.type} size="large" isInverse />}
      >
        {isOverdue && <Banner isOnBrand tone="danger" title={statusText} />}
        {isPending && (
          <PendingBanner
            isOnBrand
            message="Saved on this phone. It sends when you have signal."
          />
        )}
        {!isDone && <OpenTaskActions task={task} />}
      </HeroCard>
      <RecordPhoto
        mediaId={task.mediaId}
        photoUrl={task.photoUrl}
        variant="hero"
        label={`Photo of ${task.title}`}
      />
      <TaskFacts task={task} />
      {children}
    </ScrollContent>
  );
}
