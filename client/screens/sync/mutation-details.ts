import { formatClockTime, formatDay } from "@/lib/time-format";
import type { LeaseView } from "@/stores/lease-view-store";
import {
  formatCount,
  formatMoney,
  formatNumber,
} from "@shared/lib/number-format";
import { findMembership, findRecord } from "@shared/lib/record-lookup";
import type { Mutation } from "@shared/mutations/mutation";
import type { LeaseRecords } from "@shared/records/collections";

import { CHOICE_LABELS, FIELD_LABELS } from "./mutation-labels";

type LeaseState = Pick<LeaseView, "lease" | "records">;

interface MutationDetail {
  label: string;
  value: string;
}

/** Returns the name of the stand, person or titled record that `mutation` concerns. */
export function findMutationSubject(
  { payload }: Mutation,
  records: LeaseRecords,
): string | undefined {
  if ("title" in payload && payload.title) return payload.title;
  if ("name" in payload && payload.name) return payload.name;
  if ("userId" in payload)
    return findMembership(records.memberships, payload.userId)?.displayName;
  if ("standId" in payload && payload.standId)
    return findRecord(records.stands, payload.standId)?.name;
  return "id" in payload ? findRecordName(records, payload.id) : undefined;
}

function findRecordName(records: LeaseRecords, id: string): string | undefined {
  const titledRecord =
    findRecord(records.tasks, id) ??
    findRecord(records.documents, id) ??
    findRecord(records.workWeekends, id);
  if (titledRecord) return titledRecord.title;

  const payment = findRecord(records.payments, id);
  if (payment)
    return findMembership(records.memberships, payment.userId)?.displayName;

  const recordAtStand =
    findRecord(records.checkIns, id) ??
    findRecord(records.reservations, id) ??
    findRecord(records.harvests, id);
  const namedRecord =
    findRecord(records.stands, recordAtStand?.standId ?? id) ??
    findRecord(records.properties, id);
  return namedRecord?.name;
}

function formatStringField(
  fieldName: string,
  value: string,
  { lease, records }: LeaseState,
): string {
  switch (fieldName) {
    case "standId":
      return findRecord(records.stands, value)?.name ?? "Not on this lease";
    case "userId":
    case "assigneeId":
      return (
        findMembership(records.memberships, value)?.displayName ??
        "Not on this lease"
      );
    case "date":
    case "dueDate":
    case "seasonStart":
    case "seasonEnd":
      return formatDay(value);
    case "expectedOutAt":
      return formatClockTime(value, lease.timeZone);
    default:
      return CHOICE_LABELS[fieldName]?.[value] ?? value;
  }
}

function formatField(
  fieldName: string,
  value: unknown,
  state: LeaseState,
): string {
  if (typeof value === "string")
    return formatStringField(fieldName, value, state);
  if (typeof value === "number")
    return fieldName === "amountCents"
      ? formatMoney(value)
      : formatNumber(value);
  if (Array.isArray(value)) return formatCount(value.length, "corner");
  return value ? "Yes" : "No";
}

/** Returns the filled-in fields of `mutation`, as the user entered them. */
export function listMutationDetails(
  { payload }: Mutation,
  state: LeaseState,
): MutationDetail[] {
  return Object.entries(payload).flatMap(([fieldName, value]) => {
    const label = FIELD_LABELS[fieldName];
    if (!label || value === null || value === "") return [];
    return [{ label, value: formatField(fieldName, value, state) }];
  });
}
