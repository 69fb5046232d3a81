import { z } from "zod";

import { deriveId } from "@shared/lib/derived-id";
import { idSchema } from "@shared/lib/field-schemas";
import { addDaysToDate, getLocalDate } from "@shared/lib/local-time";
import { findRecord } from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import type { Task, TaskType } from "@shared/records/task";
import { canPerformTasks, isServiceType } from "@shared/rules/tasks";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectMutation,
  type MutationContext,
  type MutationOutcome,
  type Rejection,
} from "./outcome";
import { buildOpenTask, cornLbsSchema, rejectGuestTask } from "./task";

export const completeTaskSchema = z.object({
  id: idSchema,
  mediaId: z.string("Add a photo of the finished work.").pipe(idSchema),
  cornLbs: cornLbsSchema.nullish(),
});

/** `id` is the id of the new, completed task. */
export const logTaskSchema = completeTaskSchema.extend({ standId: idSchema });

type Completion = z.output<typeof completeTaskSchema>;

export const LOGGED_TASK_TITLES = {
  feeder: "Feeder fill",
  camera: "Card pull",
};

export const MISSING_CORN_MESSAGE = "Enter the pounds of corn.";

export function isCornMissing(
  type: TaskType,
  cornLbs: Completion["cornLbs"],
): boolean {
  return type === "feeder" && typeof cornLbs !== "number";
}

function validateCorn(task: Task, { cornLbs }: Completion): Rejection | null {
  if (!isCornMissing(task.type, cornLbs)) return null;
  return rejectMutation("invalid_payload", MISSING_CORN_MESSAGE);
}

function buildDoneTask(
  task: Task,
  { mediaId, cornLbs }: Completion,
  { actor, createdAt }: MutationContext,
): Task {
  return {
    ...task,
    status: "done",
    mediaId,
    cornLbs: task.type === "feeder" ? (cornLbs ?? null) : null,
    completedBy: actor.userId,
    completedAt: createdAt,
  };
}

export function completeTask(
  { tasks }: Pick<LeaseRecords, "tasks">,
  payload: Completion,
  context: MutationContext,
): MutationOutcome {
  if (!canPerformTasks(context.actor)) return rejectGuestTask();
  const task = findRecord(tasks, payload.id);
  if (!task) return rejectMissingRecord("task");
  const rejection = validateCorn(task, payload);
  if (rejection) return rejection;
  // A phone reapplies a queued completion when the socket delivers it before /sync answers.
  if (
    task.mediaId === payload.mediaId &&
    task.completedBy === context.actor.userId
  )
    return acceptMutation();

  if (task.status === "done" || task.isDeleted) {
    // An offline completion is never discarded: it becomes a separate task with no successor.
    const separateTask = buildOpenTask(
      {
        ...task,
        id: deriveId(context.clientId),
        assigneeId: null,
        repeatDays: null,
      },
      context,
    );
    return acceptMutation({
      tasks: [buildDoneTask(separateTask, payload, context)],
    });
  }

  const doneTask = buildDoneTask(task, payload, context);
  if (task.repeatDays === null) return acceptMutation({ tasks: [doneTask] });

  const dueDate = addDaysToDate(
    getLocalDate(context.createdAt, context.lease.timeZone),
    task.repeatDays,
  );
  const nextTask = buildOpenTask(
    { ...task, id: deriveId(task.id), dueDate },
    context,
  );
  return acceptMutation({ tasks: [doneTask, nextTask] });
}

/** Records a feeder fill or a card pull that had no open task. */
export function logTask(
  { tasks, stands }: Pick<LeaseRecords, "tasks" | "stands">,
  payload: z.output<typeof logTaskSchema>,
  context: MutationContext,
): MutationOutcome {
  if (!canPerformTasks(context.actor)) return rejectGuestTask();
  const stand = findRecord(stands, payload.standId);
  if (!stand || !isServiceType(stand.type))
    return rejectMissingRecord("feeder or camera");
  if (findRecord(tasks, payload.id)) return rejectDuplicateId();

  const task = buildOpenTask(
    {
      id: payload.id,
      type: stand.type,
      title: LOGGED_TASK_TITLES[stand.type],
      dueDate: getLocalDate(context.createdAt, context.lease.timeZone),
      standId: stand.id,
    },
    context,
  );
  return (
    validateCorn(task, payload) ??
    acceptMutation({ tasks: [buildDoneTask(task, payload, context)] })
  );
}
