import type { ReactElement } from "react";

import { useConfirm } from "@/hooks/use-confirm";
import { useCanManage, useRecord } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import type { ScreenProps } from "@/navigation/stack";
import { EditDeleteButtons } from "@/screens/common/EditDeleteButtons";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { MissingRecordState } from "@/screens/common/MissingRecordState";
import { formatPounds } from "@shared/lib/number-format";
import type { Task } from "@shared/records/task";

import { isTaskDone } from "./task-lists";
import { TaskDetail } from "./TaskDetail";

function getDeletionWarning(task: Task): string {
  if (task.cornLbs !== null)
    return `Its photo goes with it, and ${formatPounds(task.cornLbs)} comes off the corn total.`;
  if (isTaskDone(task)) return "Its photo goes with it.";
  return task.repeatDays === null
    ? "It comes off everyone's list."
    : "It comes off everyone's list and stops repeating.";
}

export function TaskScreen({
  navigation,
  route,
}: ScreenProps<"Task">): ReactElement {
  const { taskId } = route.params;
  const task = useRecord("tasks", taskId);
  const canManage = useCanManage();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const isDone = task?.status === "done";

  async function handleDelete(deletedTask: Task): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${deletedTask.title}”?`,
      message: getDeletionWarning(deletedTask),
      confirmLabel: "Delete task",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await submitMutation("task.delete", { id: taskId }, "Task deleted"))
      navigation.goBack();
  }

  return (
    <LeaseScreenLayout title="Task">
      {task ? (
        <TaskDetail task={task}>
          {canManage && (
            <EditDeleteButtons
              editLabel={isDone ? "Correct" : "Edit"}
              onEdit={() =>
                navigation.navigate(isDone ? "CorrectTask" : "TaskForm", {
                  taskId,
                })
              }
              onDelete={() => handleDelete(task)}
            />
          )}
        </TaskDetail>
      ) : (
        <MissingRecordState
          illustration="tasks"
          title="This task is gone"
          message="A manager deleted it, or its season has ended."
        />
      )}
    </LeaseScreenLayout>
  );
}
