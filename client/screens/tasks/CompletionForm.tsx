import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import type { z } from "zod";

import { FormContent } from "@/components/form/FormContent";
import { MetadataRow } from "@/components/MetadataRow";
import { RowCard } from "@/components/RowCard";
import { useRecord } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { formatDay } from "@/lib/time-format";
import { PhotoField } from "@/screens/photos/PhotoField";
import type { EnqueueResult } from "@/services/mutation-queue";
import { addDaysToDate } from "@shared/lib/local-time";
import {
  completeTaskSchema,
  isCornMissing,
  MISSING_CORN_MESSAGE,
} from "@shared/mutations/task-completion";
import type { Task } from "@shared/records/task";

import { CornField } from "./CornField";
import { TaskTile } from "./TaskTile";

const completionSchema = completeTaskSchema.omit({ id: true });

interface CompletionFormProps {
  task: Pick<Task, "type" | "title" | "standId" | "repeatDays">;
  submitLabel: string;
  successMessage: string;
  onSubmit: (
    values: z.output<typeof completionSchema>,
  ) => Promise<EnqueueResult>;
}

export function CompletionForm({
  task,
  submitLabel,
  successMessage,
  onSubmit,
}: CompletionFormProps): ReactElement {
  const { type, title, repeatDays } = task;
  const stand = useRecord("stands", task.standId);
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(
      completionSchema.refine(({ cornLbs }) => !isCornMissing(type, cornLbs), {
        path: ["cornLbs"],
        error: MISSING_CORN_MESSAGE,
        // By default a missing photo would skip this check.
        when: () => true,
      }),
    ),
    defaultValues: { mediaId: undefined, cornLbs: null },
  });
  const { control } = form;
  const handleSave = useSaveHandler(form, successMessage, onSubmit);

  return (
    <FormContent
      control={control}
      submitLabel={submitLabel}
      onSubmit={handleSave}
    >
      <RowCard
        title={title}
        subtitle={stand?.name}
        leading={<TaskTile type={type} />}
      />
      <PhotoField
        control={control}
        name="mediaId"
        label="Photo of the work"
        hint="No signal needed. It sends when you're back in range."
      />
      {type === "feeder" && (
        <CornField
          control={control}
          name="cornLbs"
          capacityLbs={stand?.attributes.capacityLbs}
        />
      )}
      {repeatDays !== null && (
        <MetadataRow icon="repeat">
          The next one will be due {formatDay(addDaysToDate(today, repeatDays))}
          .
        </MetadataRow>
      )}
    </FormContent>
  );
}
