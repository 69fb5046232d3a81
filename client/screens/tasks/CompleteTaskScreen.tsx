import { useState, type ReactElement } from "react";

import { useRecord } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { CompletionForm } from "./CompletionForm";

export function CompleteTaskScreen({
  route,
}: ScreenProps<"CompleteTask">): ReactElement {
  const { taskId } = route.params;
  // Held in state, so that a deletion by a manager does not unmount the form.
  const [task] = useState(useRecord("tasks", taskId));
  const enqueueMutation = useEnqueueMutation();

  return (
    <LeaseScreenLayout title="Complete task">
      {task && (
        <CompletionForm
          task={task}
          submitLabel="Mark done"
          successMessage="Task done"
          onSubmit={(values) =>
            enqueueMutation("task.complete", { id: taskId, ...values })
          }
        />
      )}
    </LeaseScreenLayout>
  );
}
