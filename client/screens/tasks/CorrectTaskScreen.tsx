import { useState, type ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { FormContent } from "@/components/form/FormContent";
import { TextField } from "@/components/form/TextField";
import { useRecord } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { pickChangedFields } from "@/lib/changed-fields";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { StandField } from "@/screens/common/StandField";
import { updateTaskSchema } from "@shared/mutations/task";

import { CornField } from "./CornField";
import { getServicedStandType } from "./task-types";

const formSchema = updateTaskSchema.pick({
  title: true,
  standId: true,
  cornLbs: true,
});

export function CorrectTaskScreen({
  route,
}: ScreenProps<"CorrectTask">): ReactElement {
  const { taskId } = route.params;
  const task = useRecord("tasks", taskId);
  const enqueueMutation = useEnqueueMutation();
  const [initialValues] = useState({
    title: task?.title,
    standId: task?.standId,
    cornLbs: task?.cornLbs ?? undefined,
  });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });
  const { control } = form;

  const handleSave = useSaveHandler(form, "Task corrected", (values) =>
    enqueueMutation("task.update", {
      id: taskId,
      ...pickChangedFields(values, initialValues),
    }),
  );

  return (
    <LeaseScreenLayout title="Correct task">
      <FormContent
        control={control}
        submitLabel="Save correction"
        onSubmit={handleSave}
      >
        {task?.type === "feeder" && (
          <CornField control={control} name="cornLbs" />
        )}
        <TextField control={control} name="title" label="Title" />
        <StandField
          control={control}
          name="standId"
          label="Stand"
          standType={getServicedStandType(task?.type)}
          noneLabel="No stand"
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}
