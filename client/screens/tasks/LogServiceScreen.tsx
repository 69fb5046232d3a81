import { useState, type ReactElement } from "react";

import { useRecords } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useAdapters } from "@/hooks/use-services";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { LOGGED_TASK_TITLES } from "@shared/mutations/task-completion";

import { CompletionForm } from "./CompletionForm";
import { findNextServiceTask } from "./task-lists";

const SERVICE_LABELS = {
  feeder: {
    title: "Log a fill",
    submitLabel: "Save fill",
    successMessage: "Fill logged",
  },
  camera: {
    title: "Log a card pull",
    submitLabel: "Save card pull",
    successMessage: "Card pull logged",
  },
};

/** Completes the open fill or card pull of a stand, or records a done one if there is none. */
export function LogServiceScreen({
  route,
}: ScreenProps<"LogService">): ReactElement {
  const { standId, type } = route.params;
  const tasks = useRecords("tasks");
  // Held in state, so that someone else's completion does not redirect the form to the successor.
  const [openTask] = useState(() =>
    findNextServiceTask(tasks, { id: standId, type }),
  );
  const { createId } = useAdapters();
  const enqueueMutation = useEnqueueMutation();
  const { title, ...formLabels } = SERVICE_LABELS[type];

  return (
    <LeaseScreenLayout title={title}>
      <CompletionForm
        {...formLabels}
        task={
          openTask ?? {
            type,
            title: LOGGED_TASK_TITLES[type],
            standId,
            repeatDays: null,
          }
        }
        onSubmit={(values) =>
          openTask
            ? enqueueMutation("task.complete", { id: openTask.id, ...values })
            : enqueueMutation("task.log", {
                id: createId(),
                standId,
                ...values,
              })
        }
      />
    </LeaseScreenLayout>
  );
}
