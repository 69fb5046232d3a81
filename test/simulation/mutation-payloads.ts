import { randomUUID } from "node:crypto";

import type { LeaseView } from "@/stores/lease-view-store";
import { addDaysToDate } from "@shared/lib/local-time";
import type { MutationPayload, MutationType } from "@shared/mutations/mutation";
import { ROLES } from "@shared/records/membership";
import { CHANNELS } from "@shared/records/message";
import { SLOTS } from "@shared/records/reservation";
import { STAND_TYPES } from "@shared/records/stand";
import { TASK_TYPES } from "@shared/records/task";
import { RSVP_ANSWERS } from "@shared/records/work-weekend";

export const TODAY = "2027-11-03";

/** Generated indexes. Each wraps around the list that it selects from. */
interface PayloadIndexes {
  recordIndex: number;
  memberIndex: number;
  valueIndex: number;
}

type Payloads = { [Type in MutationType]: MutationPayload<Type> };

export function selectItem<Item>(items: readonly Item[], index: number) {
  const item = items[index % items.length];
  if (item === undefined) throw new Error("items must not be empty");
  return item;
}

/** Returns a payload of every mutation type, so a new type does not compile until it is simulated. */
export function buildPayloads(
  { lease, records }: LeaseView,
  { recordIndex, memberIndex, valueIndex }: PayloadIndexes,
): Payloads {
  const id = randomUUID();
  const mediaId = randomUUID();
  const selectId = (items: { id: string }[]) =>
    items[recordIndex % items.length]?.id ?? id;
  const selectValue = <const Value>(values: readonly Value[]) =>
    selectItem(values, valueIndex);

  const { season } = lease;
  const { userId } = selectItem(records.memberships, memberIndex);
  const propertyId = selectId(records.properties);
  const standId = selectId(records.stands);
  const feederId = selectId(
    records.stands.filter(({ type }) => type === "feeder"),
  );
  const checkInId = selectId(
    records.checkIns.filter(({ outAt }) => outAt === null),
  );
  const reservationId = selectId(records.reservations);
  const taskId = selectId(records.tasks);
  const workWeekendId = selectId(records.workWeekends);
  const messageId = selectId(records.messages);
  const harvestId = selectId(records.harvests);
  const documentId = selectId(records.documents);
  const text = `Text ${valueIndex}`;
  const count = 1 + (valueIndex % 11);
  const amountCents = count * 5000;
  const isEnabled = selectValue([true, false]);
  const date = addDaysToDate(TODAY, selectValue([0, 1]));

  return {
    "checkIn.create": { id, standId },
    "checkIn.update": { id: checkInId, note: text },
    "checkIn.close": { id: checkInId },
    "stand.create": {
      id,
      propertyId,
      name: text,
      type: selectValue(STAND_TYPES),
      lat: 30.75,
      lng: -99.23,
    },
    "stand.update": { id: standId, isArchived: isEnabled },
    "property.create": { id, name: text },
    "property.update": { id: propertyId, name: text },
    "lease.update": {
      canGuestsReserve: isEnabled,
      seasonStart: addDaysToDate(TODAY, selectValue([-90, -30, 1])),
    },
    "lease.startNextSeason": { currentSeason: season },
    "lease.restorePreviousSeason": { currentSeason: season },
    "membership.changeRole": { userId, role: selectValue(ROLES) },
    "membership.remove": { userId },
    "membership.transferOwnership": { userId },
    "membership.setBlocked": { userId, isBlocked: isEnabled },
    "reservation.create": {
      id,
      // One stand, so that phones compete and the server has to reject some.
      standId: selectId(records.stands.slice(0, 1)),
      date: addDaysToDate(TODAY, recordIndex % 3),
      slot: selectValue(SLOTS),
      isCreatedOffline: count > 3,
    },
    "reservation.cancel": { id: reservationId },
    "reservation.dismissCancellation": { id: reservationId },
    "task.create": {
      id,
      type: selectValue(TASK_TYPES),
      title: text,
      dueDate: date,
      standId,
      repeatDays: count,
    },
    "task.update": { id: taskId, assigneeId: userId },
    "task.delete": { id: taskId },
    "task.claim": { id: taskId },
    "task.release": { id: taskId },
    "task.complete": { id: taskId, mediaId },
    "task.log": { id, standId: feederId, mediaId, cornLbs: count * 50 },
    "workWeekend.create": { id, date, title: text },
    "workWeekend.update": { id: workWeekendId, notes: text },
    "workWeekend.delete": { id: workWeekendId },
    "workWeekend.setRsvp": {
      id: workWeekendId,
      answer: selectValue(RSVP_ANSWERS),
    },
    "workWeekend.setAttendance": {
      id: workWeekendId,
      userId,
      hasAttended: isEnabled,
    },
    "message.create": { id, channel: selectValue(CHANNELS), text },
    "message.delete": { id: messageId },
    "message.report": { id: messageId },
    "message.dismissReports": { id: messageId },
    "harvest.create": {
      id,
      species: "whitetail",
      sex: isEnabled ? "m" : "f",
      date: TODAY,
      points: isEnabled ? count : null,
    },
    "harvest.update": { id: harvestId, weightLb: 100 + count },
    "harvest.delete": { id: harvestId },
    "harvest.review": {
      id: harvestId,
      reviewStatus: "upheld",
      reviewNote: text,
    },
    "harvestRule.update": { minPoints: count, doeQuotaPerMember: 1 },
    "dues.bulkUpdate": { season, amountCents },
    "dues.adjust": { season, userId, amountCents },
    "payment.create": {
      id,
      userId,
      amountCents,
      date: TODAY,
      method: "Check",
      season,
    },
    "payment.void": { id: selectId(records.payments), voidReason: text },
    "document.create": {
      id,
      kind: "rules",
      title: text,
      body: text,
      membersOnly: isEnabled,
    },
    "document.update": { id: documentId, membersOnly: isEnabled },
    "document.delete": { id: documentId },
  };
}
