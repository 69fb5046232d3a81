import { useState, type ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import { Avatar } from "@/components/Avatar";
import { ChoiceField } from "@/components/form/ChoiceField";
import { DateField } from "@/components/form/DateField";
import { FormContent } from "@/components/form/FormContent";
import { NumberField } from "@/components/form/NumberField";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import type { SelectOption } from "@/components/SelectSheet";
import { useRecord, useRecords } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useToday } from "@/hooks/use-now";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { useAdapters } from "@/hooks/use-services";
import { pickChangedFields } from "@/lib/changed-fields";
import { sortMembershipsByName } from "@/lib/name-order";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { StandField } from "@/screens/common/StandField";
import { addDaysToDate } from "@shared/lib/local-time";
import { findRecord, listActiveMemberships } from "@shared/lib/record-lookup";
import { createTaskSchema } from "@shared/mutations/task";
import type { Membership } from "@shared/records/membership";
import type { Stand } from "@shared/records/stand";
import { TASK_TYPES, type TaskType } from "@shared/records/task";
import { canPerformTasks, isServiceType } from "@shared/rules/tasks";

import {
  buildDefaultTaskTitle,
  getServicedStandType,
  TASK_TYPE_STYLES,
} from "./task-types";

const formSchema = createTaskSchema.omit({ id: true });

type FormValues = z.input<typeof formSchema>;

const DEFAULT_DUE_DAY_OFFSET = 7;
const TYPE_OPTIONS = TASK_TYPES.map((type) => ({
  value: type,
  ...TASK_TYPE_STYLES[type],
}));

function getDefaultTaskType(stand: Stand | undefined): TaskType {
  if (!stand) return "feeder";
  return isServiceType(stand.type) ? stand.type : "repair";
}

function applyDefaultTitle(values: FormValues, stands: Stand[]): FormValues {
  if (values.title.trim() !== "") return values;
  const stand = findRecord(stands, values.standId);
  return { ...values, title: buildDefaultTaskTitle(values.type, stand) ?? "" };
}

function listAssigneeOptions(memberships: Membership[]): SelectOption[] {
  return listActiveMemberships(sortMembershipsByName(memberships))
    .filter(canPerformTasks)
    .map(({ userId, displayName }) => ({
      value: userId,
      label: displayName,
      leading: <Avatar name={displayName} size="small" />,
    }));
}

export function TaskFormScreen({
  route,
}: ScreenProps<"TaskForm">): ReactElement {
  const { taskId, standId = null } = route.params;
  const task = useRecord("tasks", taskId);
  const stands = useRecords("stands");
  const memberships = useRecords("memberships");
  const today = useToday();
  const { createId } = useAdapters();
  const enqueueMutation = useEnqueueMutation();
  const [initialValues] = useState<FormValues>(
    task ?? {
      type: getDefaultTaskType(findRecord(stands, standId)),
      title: "",
      dueDate: addDaysToDate(today, DEFAULT_DUE_DAY_OFFSET),
      standId,
      assigneeId: null,
      repeatDays: null,
    },
  );
  const form = useForm({
    resolver: zodResolver(
      z.preprocess(
        (values: FormValues) => applyDefaultTitle(values, stands),
        formSchema,
      ),
    ),
    defaultValues: initialValues,
  });
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const stand = findRecord(stands, useWatch({ control, name: "standId" }));
  const defaultTitle = buildDefaultTaskTitle(type, stand);

  const handleSave = useSaveHandler(form, "Task saved", (values) =>
    taskId
      ? enqueueMutation("task.update", {
          id: taskId,
          ...pickChangedFields(values, initialValues),
        })
      : enqueueMutation("task.create", { id: createId(), ...values }),
  );

  return (
    <LeaseScreenLayout title={taskId ? "Edit task" : "New task"}>
      <FormContent
        control={control}
        submitLabel="Save task"
        onSubmit={handleSave}
      >
        <ChoiceField
          control={control}
          name="type"
          label="Type"
          options={TYPE_OPTIONS}
        />
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder={defaultTitle ?? TASK_TYPE_STYLES[type].titleExample}
          hint={
            defaultTitle && `Optional. Left blank, it reads “${defaultTitle}”.`
          }
        />
        <StandField
          control={control}
          name="standId"
          label="Stand"
          standType={getServicedStandType(type)}
          noneLabel="No stand"
        />
        <DateField control={control} name="dueDate" label="Due date" />
        <SelectField
          control={control}
          name="assigneeId"
          label="Assign to"
          noneLabel="Up for grabs"
          options={listAssigneeOptions(memberships)}
        />
        <NumberField
          control={control}
          name="repeatDays"
          label="Repeat every"
          unit="days"
          keypad="integer"
          placeholder="Doesn't repeat"
          hint="The next one is due this many days after the work is done."
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}
