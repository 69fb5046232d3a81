import { z } from "zod";

import { recordReferenceSchema } from "@shared/lib/field-schemas";

import { createCheckInSchema, updateCheckInSchema } from "./check-in";
import { createDocumentSchema, updateDocumentSchema } from "./document";
import {
  adjustDuesSchema,
  bulkUpdateDuesSchema,
  createPaymentSchema,
  voidPaymentSchema,
} from "./dues";
import { createHarvestSchema, updateHarvestSchema } from "./harvest";
import { reviewHarvestSchema, updateHarvestRuleSchema } from "./harvest-review";
import { updateLeaseSchema } from "./lease";
import {
  changeRoleSchema,
  memberReferenceSchema,
  setBlockedSchema,
} from "./membership";
import { createMessageSchema } from "./message";
import { createPropertySchema, updatePropertySchema } from "./property";
import { createReservationSchema } from "./reservation";
import { changeSeasonSchema } from "./season";
import { createStandSchema, updateStandSchema } from "./stand";
import { createTaskSchema, updateTaskSchema } from "./task";
import { completeTaskSchema, logTaskSchema } from "./task-completion";
import {
  createWorkWeekendSchema,
  setAttendanceSchema,
  setRsvpSchema,
  updateWorkWeekendSchema,
} from "./work-weekend";
import { rejectMutation, type Rejection } from "./outcome";

function createMutationSchema<
  const Type extends string,
  Payload extends z.ZodType,
>(
  type: Type,
  payload: Payload,
): z.ZodObject<{ type: z.ZodLiteral<Type>; payload: Payload }> {
  return z.object({ type: z.literal(type), payload });
}

export const mutationSchema = z.discriminatedUnion("type", [
  createMutationSchema("checkIn.create", createCheckInSchema),
  createMutationSchema("checkIn.update", updateCheckInSchema),
  createMutationSchema("checkIn.close", recordReferenceSchema),
  createMutationSchema("stand.create", createStandSchema),
  createMutationSchema("stand.update", updateStandSchema),
  createMutationSchema("property.create", createPropertySchema),
  createMutationSchema("property.update", updatePropertySchema),
  createMutationSchema("lease.update", updateLeaseSchema),
  createMutationSchema("lease.startNextSeason", changeSeasonSchema),
  createMutationSchema("lease.restorePreviousSeason", changeSeasonSchema),
  createMutationSchema("membership.changeRole", changeRoleSchema),
  createMutationSchema("membership.remove", memberReferenceSchema),
  createMutationSchema("membership.transferOwnership", memberReferenceSchema),
  createMutationSchema("membership.setBlocked", setBlockedSchema),
  createMutationSchema("reservation.create", createReservationSchema),
  createMutationSchema("reservation.cancel", recordReferenceSchema),
  createMutationSchema(
    "reservation.dismissCancellation",
    recordReferenceSchema,
  ),
  createMutationSchema("task.create", createTaskSchema),
  createMutationSchema("task.update", updateTaskSchema),
  createMutationSchema("task.delete", recordReferenceSchema),
  createMutationSchema("task.claim", recordReferenceSchema),
  createMutationSchema("task.release", recordReferenceSchema),
  createMutationSchema("task.complete", completeTaskSchema),
  createMutationSchema("task.log", logTaskSchema),
  createMutationSchema("workWeekend.create", createWorkWeekendSchema),
  createMutationSchema("workWeekend.update", updateWorkWeekendSchema),
  createMutationSchema("workWeekend.delete", recordReferenceSchema),
  createMutationSchema("workWeekend.setRsvp", setRsvpSchema),
  createMutationSchema("workWeekend.setAttendance", setAttendanceSchema),
  createMutationSchema("message.create", createMessageSchema),
  createMutationSchema("message.delete", recordReferenceSchema),
  createMutationSchema("message.report", recordReferenceSchema),
  createMutationSchema("message.dismissReports", recordReferenceSchema),
  createMutationSchema("harvest.create", createHarvestSchema),
  createMutationSchema("harvest.update", updateHarvestSchema),
  createMutationSchema("harvest.delete", recordReferenceSchema),
  createMutationSchema("harvest.review", reviewHarvestSchema),
  createMutationSchema("harvestRule.update", updateHarvestRuleSchema),
  createMutationSchema("dues.bulkUpdate", bulkUpdateDuesSchema),
  createMutationSchema("dues.adjust", adjustDuesSchema),
  createMutationSchema("payment.create", createPaymentSchema),
  createMutationSchema("payment.void", voidPaymentSchema),
  createMutationSchema("document.create", createDocumentSchema),
  createMutationSchema("document.update", updateDocumentSchema),
  createMutationSchema("document.delete", recordReferenceSchema),
]);

export type Mutation = z.output<typeof mutationSchema>;
export type MutationType = Mutation["type"];
export type MutationPayload<Type extends MutationType> = Extract<
  Mutation,
  { type: Type }
>["payload"];

/** Validates the `type` and `payload` of `input`, which must be a JSON value. */
export function parseMutation(
  input: unknown,
): { status: "valid"; mutation: Mutation } | Rejection {
  const result = mutationSchema.safeParse(input);
  if (result.success) return { status: "valid", mutation: result.data };
  const [issue] = result.error.issues;
  return issue?.path[0] === "payload"
    ? rejectMutation("invalid_payload", issue.message)
    : rejectMutation(
        "unknown_mutation_type",
        "The server doesn't recognize this kind of change.",
      );
}
