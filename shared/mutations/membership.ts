import { z } from "zod";

import { idSchema } from "@shared/lib/field-schemas";
import {
  findActiveMembership,
  findMembership,
} from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import { ROLES } from "@shared/records/membership";
import type { Task } from "@shared/records/task";
import { isManager, isSelfOrManager } from "@shared/rules/roles";

import { buildClosedCheckIn } from "./check-in";
import { buildMissingDues } from "./dues";
import {
  acceptMutation,
  rejectMissingRecord,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";
import { cancelUpcomingReservations } from "./reservation-cancellation";

export const memberReferenceSchema = z.object({ userId: idSchema });
export const changeRoleSchema = memberReferenceSchema.extend({
  role: z.enum(ROLES),
});
export const setBlockedSchema = memberReferenceSchema.extend({
  isBlocked: z.boolean(),
});

function unassignOpenTasks(tasks: Task[], userId: string): Task[] {
  return tasks
    .filter((task) => task.assigneeId === userId && task.status !== "done")
    .map((task) => ({ ...task, assigneeId: null, status: "open" }));
}

export function changeRole(
  {
    memberships,
    dues,
    tasks,
  }: Pick<LeaseRecords, "memberships" | "dues" | "tasks">,
  { userId, role }: z.output<typeof changeRoleSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("change a role");
  const membership = findActiveMembership(memberships, userId);
  if (!membership) return rejectMissingRecord("member");
  if (membership.role === role) return acceptMutation();
  if (userId === lease.ownerId)
    return rejectMutation(
      "owner_required",
      "The owner stays a manager until they hand over ownership.",
    );

  const changedMembership = { ...membership, role };
  return acceptMutation({
    memberships: [changedMembership],
    dues: buildMissingDues(lease, changedMembership, dues),
    // A guest cannot complete a task.
    tasks: role === "guest" ? unassignOpenTasks(tasks, userId) : [],
  });
}

/** A user leaves a lease by removing themselves. */
export function removeMembership(
  {
    memberships,
    checkIns,
    reservations,
    tasks,
  }: Pick<LeaseRecords, "memberships" | "checkIns" | "reservations" | "tasks">,
  { userId }: z.output<typeof memberReferenceSchema>,
  context: MutationContext,
): MutationOutcome {
  const { lease, actor, receivedAt } = context;
  if (!isSelfOrManager(actor, userId))
    return rejectNonManager("remove a member");
  const membership = findMembership(memberships, userId);
  if (!membership) return rejectMissingRecord("member");
  if (membership.status === "removed") return acceptMutation();
  if (userId === lease.ownerId)
    return rejectMutation(
      "owner_required",
      "The owner stays on the lease until they hand over ownership.",
    );

  const memberReservations = reservations.filter(
    (reservation) => reservation.userId === userId,
  );
  return acceptMutation({
    memberships: [
      {
        ...membership,
        status: "removed",
        removedAt: receivedAt,
        email: null,
        phone: null,
        emergencyContactName: null,
        emergencyContactPhone: null,
      },
    ],
    checkIns: checkIns
      .filter(
        (checkIn) =>
          checkIn.userId === userId &&
          checkIn.leaseId === lease.id &&
          checkIn.outAt === null,
      )
      .map((checkIn) => buildClosedCheckIn(checkIn, receivedAt, actor.userId)),
    reservations: cancelUpcomingReservations(
      memberReservations,
      "membership_ended",
      context,
    ),
    tasks: unassignOpenTasks(tasks, userId),
  });
}

export function transferOwnership(
  { memberships }: Pick<LeaseRecords, "memberships">,
  { userId }: z.output<typeof memberReferenceSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (actor.userId !== lease.ownerId)
    return rejectMutation(
      "forbidden",
      "Only the owner can hand over ownership.",
    );
  const membership = findActiveMembership(memberships, userId);
  if (!membership) return rejectMissingRecord("member");
  if (!isManager(membership))
    return rejectMutation(
      "manager_required",
      "Ownership can only go to another manager.",
    );
  return acceptMutation({ leases: [{ ...lease, ownerId: userId }] });
}

export function setBlocked(
  { memberships }: Pick<LeaseRecords, "memberships">,
  { userId, isBlocked }: z.output<typeof setBlockedSchema>,
  { actor }: MutationContext,
): MutationOutcome {
  if (!findMembership(memberships, userId))
    return rejectMissingRecord("member");
  if (userId === actor.userId)
    return rejectMutation("invalid_payload", "You can't block yourself.");
  const otherUserIds = actor.blockedUserIds.filter(
    (blockedUserId) => blockedUserId !== userId,
  );
  return acceptMutation({
    memberships: [
      {
        ...actor,
        blockedUserIds: isBlocked ? [...otherUserIds, userId] : otherUserIds,
      },
    ],
  });
}
