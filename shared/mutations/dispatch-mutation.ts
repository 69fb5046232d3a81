import type { LeaseRecords } from "@shared/records/collections";

import { closeCheckIn, createCheckIn, updateCheckIn } from "./check-in";
import { createDocument, deleteDocument, updateDocument } from "./document";
import { adjustDues, bulkUpdateDues, createPayment, voidPayment } from "./dues";
import { createHarvest, deleteHarvest, updateHarvest } from "./harvest";
import { reviewHarvest, updateHarvestRule } from "./harvest-review";
import { updateLease } from "./lease";
import {
  changeRole,
  removeMembership,
  setBlocked,
  transferOwnership,
} from "./membership";
import {
  createMessage,
  deleteMessage,
  dismissReports,
  reportMessage,
} from "./message";
import type { Mutation } from "./mutation";
import type { MutationContext, MutationOutcome } from "./outcome";
import { createProperty, updateProperty } from "./property";
import { createReservation } from "./reservation";
import {
  cancelReservation,
  dismissCancellation,
} from "./reservation-cancellation";
import { restorePreviousSeason, startNextSeason } from "./season";
import { createStand, updateStand } from "./stand";
import {
  claimTask,
  createTask,
  deleteTask,
  releaseTask,
  updateTask,
} from "./task";
import { completeTask, logTask } from "./task-completion";
import {
  createWorkWeekend,
  deleteWorkWeekend,
  setAttendance,
  setRsvp,
  updateWorkWeekend,
} from "./work-weekend";

export function dispatchMutation(
  records: LeaseRecords,
  { type, payload }: Mutation,
  context: MutationContext,
): MutationOutcome {
  switch (type) {
    case "checkIn.create":
      return createCheckIn(records, payload, context);
    case "checkIn.update":
      return updateCheckIn(records, payload, context);
    case "checkIn.close":
      return closeCheckIn(records, payload, context);
    case "stand.create":
      return createStand(records, payload, context);
    case "stand.update":
      return updateStand(records, payload, context);
    case "property.create":
      return createProperty(records, payload, context);
    case "property.update":
      return updateProperty(records, payload, context);
    case "lease.update":
      return updateLease(payload, context);
    case "lease.startNextSeason":
      return startNextSeason(records, payload, context);
    case "lease.restorePreviousSeason":
      return restorePreviousSeason(records, payload, context);
    case "membership.changeRole":
      return changeRole(records, payload, context);
    case "membership.remove":
      return removeMembership(records, payload, context);
    case "membership.transferOwnership":
      return transferOwnership(records, payload, context);
    case "membership.setBlocked":
      return setBlocked(records, payload, context);
    case "reservation.create":
      return createReservation(records, payload, context);
    case "reservation.cancel":
      return cancelReservation(records, payload, context);
    case "reservation.dismissCancellation":
      return dismissCancellation(records, payload, context);
    case "task.create":
      return createTask(records, payload, context);
    case "task.update":
      return updateTask(records, payload, context);
    case "task.delete":
      return deleteTask(records, payload, context);
    case "task.claim":
      return claimTask(records, payload, context);
    case "task.release":
      return releaseTask(records, payload, context);
    case "task.complete":
      return completeTask(records, payload, context);
    case "task.log":
      return logTask(records, payload, context);
    case "workWeekend.create":
      return createWorkWeekend(records, payload, context);
    case "workWeekend.update":
      return updateWorkWeekend(records, payload, context);
    case "workWeekend.delete":
      return deleteWorkWeekend(records, payload, context);
    case "workWeekend.setRsvp":
      return setRsvp(records, payload, context);
    case "workWeekend.setAttendance":
      return setAttendance(records, payload, context);
    case "message.create":
      return createMessage(records, payload, context);
    case "message.delete":
      return deleteMessage(records, payload, context);
    case "message.report":
      return reportMessage(records, payload, context);
    case "message.dismissReports":
      return dismissReports(records, payload, context);
    case "harvest.create":
      return createHarvest(records, payload, context);
    case "harvest.update":
      return updateHarvest(records, payload, context);
    case "harvest.delete":
      return deleteHarvest(records, payload, context);
    case "harvest.review":
      return reviewHarvest(records, payload, context);
    case "harvestRule.update":
      return updateHarvestRule(payload, context);
    case "dues.bulkUpdate":
      return bulkUpdateDues(records, payload, context);
    case "dues.adjust":
      return adjustDues(records, payload, context);
    case "payment.create":
      return createPayment(records, payload, context);
    case "payment.void":
      return voidPayment(records, payload, context);
    case "document.create":
      return createDocument(records, payload, context);
    case "document.update":
      return updateDocument(records, payload, context);
    case "document.delete":
      return deleteDocument(records, payload, context);
  }
}
