import type { CheckIn } from "@shared/records/check-in";

/** Returns what a check-in that continues `previousCheckIn` keeps: the note, and a Back by time that is still ahead. */
export function pickRetainedFields(
  previousCheckIn: CheckIn | undefined,
  now: Date,
): Partial<Pick<CheckIn, "expectedOutAt" | "note">> {
  if (!previousCheckIn) return {};
  const { expectedOutAt, note } = previousCheckIn;
  return expectedOutAt && new Date(expectedOutAt) > now
    ? { expectedOutAt, note }
    : { note };
}
