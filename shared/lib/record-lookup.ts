import type { DeletableRecord } from "@shared/records/base";
import type { Membership } from "@shared/records/membership";

export function findRecord<Item extends { id: string }>(
  records: Item[],
  id: string | null | undefined,
): Item | undefined {
  return records.find((record) => record.id === id);
}

export function findUndeletedRecord<Item extends DeletableRecord>(
  records: Item[],
  id: string,
): Item | undefined {
  return records.find((record) => record.id === id && !record.isDeleted);
}

/** True if `id` is set and no record has it. */
export function isDanglingReference(
  records: { id: string }[],
  id: string | null | undefined,
): boolean {
  return Boolean(id) && !findRecord(records, id);
}

export function findMembership(
  memberships: Membership[],
  userId: string | null | undefined,
): Membership | undefined {
  return memberships.find((membership) => membership.userId === userId);
}

export function findActiveMembership(
  memberships: Membership[],
  userId: string,
): Membership | undefined {
  const membership = findMembership(memberships, userId);
  return membership?.status === "active" ? membership : undefined;
}

export function listActiveMemberships(
  memberships: readonly Membership[],
): Membership[] {
  return memberships.filter(({ status }) => status === "active");
}
