import type { CheckIn } from "@shared/records/check-in";

export function compareOldestFirst(first: CheckIn, second: CheckIn): number {
  if (first.inAt === second.inAt) return 0;
  return first.inAt < second.inAt ? -1 : 1;
}

export function compareNewestFirst(first: CheckIn, second: CheckIn): number {
  return compareOldestFirst(second, first);
}
