import { useState, type ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { DateField } from "@/components/form/DateField";
import { FormContent } from "@/components/form/FormContent";
import { TextField } from "@/components/form/TextField";
import { useRecord } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useToday } from "@/hooks/use-now";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { useAdapters } from "@/hooks/use-services";
import { pickChangedFields } from "@/lib/changed-fields";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { addDaysToDate, getWeekStart } from "@shared/lib/local-time";
import { createWorkWeekendSchema } from "@shared/mutations/work-weekend";

const formSchema = createWorkWeekendSchema.omit({ id: true });

/** From this week's Monday to next week's Saturday. */
const DEFAULT_DAY_OFFSET = 12;

export function WorkWeekendFormScreen({
  route,
}: ScreenProps<"WorkWeekendForm">): ReactElement {
  const { workWeekendId } = route.params;
  const workWeekend = useRecord("workWeekends", workWeekendId);
  const today = useToday();
  const { createId } = useAdapters();
  const enqueueMutation = useEnqueueMutation();
  const [initialValues] = useState({
    title: workWeekend?.title ?? "",
    date:
      workWeekend?.date ??
      addDaysToDate(getWeekStart(today), DEFAULT_DAY_OFFSET),
    notes: workWeekend?.notes ?? "",
  });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });
  const { control } = form;

  const handleSave = useSaveHandler(form, "Work weekend saved", (values) =>
    workWeekendId
      ? enqueueMutation("workWeekend.update", {
          id: workWeekendId,
          ...pickChangedFields(values, initialValues),
        })
      : enqueueMutation("workWeekend.create", { id: createId(), ...values }),
  );

  return (
    <LeaseScreenLayout
      title={workWeekendId ? "Edit work weekend" : "New work weekend"}
    >
      <FormContent
        control={control}
        submitLabel={workWeekendId ? "Save changes" : "Post work weekend"}
        onSubmit={handleSave}
      >
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="Clear lanes and fill feeders"
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          hint={
            workWeekendId
              ? "Everyone's answers stay if you move the date."
              : "The first day of the work."
          }
        />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          hint="Optional. When and where to meet, and what to bring."
          multiline
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}
