import type { CheckIn } from "@shared/records/check-in";

export function compareOldestFirst(first: CheckIn, second: CheckIn): number {
  return Date.parse(first.inAt) - Date.parse(second.inAt);
}

export function compareNewestFirst(first: CheckIn, second: CheckIn): number {
  return compareOldestFirst(second, first);
}
