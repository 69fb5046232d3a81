import { z } from "zod";

import {
  createDecimalSchema,
  createIntegerSchema,
  createNameSchema,
  idSchema,
  localDateSchema,
  type RecordReference,
} from "@shared/lib/field-schemas";
import {
  findActiveMembership,
  findMembership,
  findRecord,
  findUndeletedRecord,
  isDanglingReference,
} from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import { TASK_TYPES, type Task } from "@shared/records/task";
import { isManager, isSelfOrManager } from "@shared/rules/roles";
import { canPerformTasks } from "@shared/rules/tasks";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
  type Rejection,
} from "./outcome";

type TaskRecords = Pick<LeaseRecords, "tasks" | "stands" | "memberships">;

export const cornLbsSchema = createDecimalSchema("Corn", 0, 10_000, "lb");

export const createTaskSchema = z.object({
  id: idSchema,
  type: z.enum(TASK_TYPES, "Choose a type."),
  title: createNameSchema("The title"),
  dueDate: localDateSchema,
  standId: idSchema.nullish(),
  assigneeId: idSchema.nullish(),
  repeatDays: createIntegerSchema("The repeat", 1, 365, "days").nullish(),
});

export const updateTaskSchema = createTaskSchema
  .extend({ cornLbs: cornLbsSchema })
  .partial()
  .extend({ id: idSchema });

/** The fields that can change only until the task is done. */
const OPEN_TASK_FIELDS = [
  "type",
  "dueDate",
  "assigneeId",
  "repeatDays",
] satisfies (keyof Task)[];

export function rejectGuestTask(): Rejection {
  return rejectMutation("forbidden", "Only members can take on tasks.");
}

function rejectDoneTask(): Rejection {
  return rejectMutation("task_done", "That task is already done.");
}

export function buildOpenTask(
  fields: z.output<typeof createTaskSchema>,
  { lease, createdAt }: MutationContext,
): Task {
  return {
    id: fields.id,
    leaseId: lease.id,
    type: fields.type,
    title: fields.title,
    dueDate: fields.dueDate,
    standId: fields.standId ?? null,
    assigneeId: fields.assigneeId ?? null,
    repeatDays: fields.repeatDays ?? null,
    status: "open",
    mediaId: null,
    photoUrl: null,
    cornLbs: null,
    completedBy: null,
    completedAt: null,
    createdAt,
    isDeleted: false,
  };
}

function validateReferences(
  { stands, memberships }: TaskRecords,
  { standId, assigneeId }: z.output<typeof updateTaskSchema>,
): Rejection | null {
  if (isDanglingReference(stands, standId)) return rejectMissingRecord("stand");
  if (!assigneeId) return null;
  const assignee = findActiveMembership(memberships, assigneeId);
  if (!assignee) return rejectMissingRecord("member");
  return canPerformTasks(assignee) ? null : rejectGuestTask();
}

export function createTask(
  records: TaskRecords,
  payload: z.output<typeof createTaskSchema>,
  context: MutationContext,
): MutationOutcome {
  if (!isManager(context.actor)) return rejectNonManager("create a task");
  if (findRecord(records.tasks, payload.id)) return rejectDuplicateId();
  return (
    validateReferences(records, payload) ??
    acceptMutation({ tasks: [buildOpenTask(payload, context)] })
  );
}

export function updateTask(
  records: TaskRecords,
  payload: z.output<typeof updateTaskSchema>,
  { actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("edit a task");
  const task = findUndeletedRecord(records.tasks, payload.id);
  if (!task) return rejectMissingRecord("task");
  // Accepting these would hide from the manager that the task's successor did not get the edit.
  if (
    task.status === "done" &&
    OPEN_TASK_FIELDS.some((name) => name in payload)
  )
    return rejectDoneTask();
  if (
    payload.cornLbs !== undefined &&
    (task.status !== "done" || task.type !== "feeder")
  ) {
    return rejectMutation(
      "invalid_payload",
      "Corn is recorded only on a finished feeder task.",
    );
  }

  const updatedTask = { ...task, ...payload };
  const isClaimReassigned =
    task.status === "claimed" && updatedTask.assigneeId !== task.assigneeId;
  const status = isClaimReassigned ? "open" : task.status;
  return (
    validateReferences(records, payload) ??
    acceptMutation({ tasks: [{ ...updatedTask, status }] })
  );
}

export function deleteTask(
  { tasks }: TaskRecords,
  { id }: RecordReference,
  { actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("delete a task");
  const task = findRecord(tasks, id);
  if (!task) return rejectMissingRecord("task");
  return acceptMutation({ tasks: [{ ...task, isDeleted: true }] });
}

export function claimTask(
  { tasks, memberships }: TaskRecords,
  { id }: RecordReference,
  { actor }: MutationContext,
): MutationOutcome {
  if (!canPerformTasks(actor)) return rejectGuestTask();
  const task = findUndeletedRecord(tasks, id);
  if (!task) return rejectMissingRecord("task");
  if (task.status === "done") return rejectDoneTask();
  const assignee = findMembership(memberships, task.assigneeId);
  if (assignee && assignee.userId !== actor.userId)
    return rejectMutation(
      "task_taken",
      `${assignee.displayName} already has that task.`,
    );
  return acceptMutation({
    tasks: [{ ...task, assigneeId: actor.userId, status: "claimed" }],
  });
}

export function releaseTask(
  { tasks }: TaskRecords,
  { id }: RecordReference,
  { actor }: MutationContext,
): MutationOutcome {
  const task = findUndeletedRecord(tasks, id);
  if (!task) return rejectMissingRecord("task");
  if (!isSelfOrManager(actor, task.assigneeId))
    return rejectNonManager("release someone else's task");
  if (task.status === "done") return rejectDoneTask();
  return acceptMutation({
    tasks: [{ ...task, assigneeId: null, status: "open" }],
  });
}
