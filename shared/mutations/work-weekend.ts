import { z } from "zod";

import {
  createNameSchema,
  idSchema,
  localDateSchema,
  noteSchema,
  type RecordReference,
} from "@shared/lib/field-schemas";
import { getLocalDate } from "@shared/lib/local-time";
import {
  findMembership,
  findRecord,
  findUndeletedRecord,
} from "@shared/lib/record-lookup";
import type { LocalDate } from "@shared/records/base";
import type { LeaseRecords } from "@shared/records/collections";
import { RSVP_ANSWERS, type WorkWeekend } from "@shared/records/work-weekend";
import { isManager } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";

type WorkWeekendRecords = Pick<LeaseRecords, "workWeekends" | "memberships">;

export const createWorkWeekendSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  title: createNameSchema("The title"),
  notes: noteSchema.optional(),
});
export const updateWorkWeekendSchema = createWorkWeekendSchema
  .partial()
  .extend({ id: idSchema });
export const setRsvpSchema = z.object({
  id: idSchema,
  answer: z.enum(RSVP_ANSWERS),
});
export const setAttendanceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  hasAttended: z.boolean(),
});

export function createWorkWeekend(
  { workWeekends }: WorkWeekendRecords,
  payload: z.output<typeof createWorkWeekendSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("post a work weekend");
  if (findRecord(workWeekends, payload.id)) return rejectDuplicateId();
  return acceptMutation({
    workWeekends: [
      {
        ...payload,
        leaseId: lease.id,
        notes: payload.notes ?? "",
        rsvps: {},
        attended: [],
        isDeleted: false,
      },
    ],
  });
}

export function updateWorkWeekend(
  { workWeekends }: WorkWeekendRecords,
  payload: z.output<typeof updateWorkWeekendSchema>,
  { actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("edit a work weekend");
  const workWeekend = findUndeletedRecord(workWeekends, payload.id);
  if (!workWeekend) return rejectMissingRecord("work weekend");
  return acceptMutation({ workWeekends: [{ ...workWeekend, ...payload }] });
}

export function deleteWorkWeekend(
  { workWeekends }: WorkWeekendRecords,
  { id }: RecordReference,
  { actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("cancel a work weekend");
  const workWeekend = findRecord(workWeekends, id);
  if (!workWeekend) return rejectMissingRecord("work weekend");
  return acceptMutation({
    workWeekends: [{ ...workWeekend, isDeleted: true }],
  });
}

export function setRsvp(
  { workWeekends }: WorkWeekendRecords,
  { id, answer }: z.output<typeof setRsvpSchema>,
  { actor }: MutationContext,
): MutationOutcome {
  const workWeekend = findUndeletedRecord(workWeekends, id);
  if (!workWeekend) return rejectMissingRecord("work weekend");
  return acceptMutation({
    workWeekends: [
      {
        ...workWeekend,
        rsvps: { ...workWeekend.rsvps, [actor.userId]: answer },
      },
    ],
  });
}

export function isAttendanceOpen(
  { date }: WorkWeekend,
  today: LocalDate,
): boolean {
  return date <= today;
}

export function setAttendance(
  { workWeekends, memberships }: WorkWeekendRecords,
  { id, userId, hasAttended }: z.output<typeof setAttendanceSchema>,
  { lease, actor, receivedAt }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("mark attendance");
  const workWeekend = findUndeletedRecord(workWeekends, id);
  if (!workWeekend) return rejectMissingRecord("work weekend");
  if (!findMembership(memberships, userId))
    return rejectMissingRecord("member");
  if (
    !isAttendanceOpen(workWeekend, getLocalDate(receivedAt, lease.timeZone))
  ) {
    return rejectMutation(
      "attendance_not_open",
      "Attendance opens on the day of the work weekend.",
    );
  }
  const otherUserIds = workWeekend.attended.filter(
    (attendeeId) => attendeeId !== userId,
  );
  return acceptMutation({
    workWeekends: [
      {
        ...workWeekend,
        attended: hasAttended ? [...otherUserIds, userId] : otherUserIds,
      },
    ],
  });
}
