import { compareNewestFirst } from "@/lib/check-in-order";
import type { Instant } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";

const MAX_HUNT_COUNT = 3;

export type Hunt = CheckIn & { outAt: Instant };

export function listLatestHunts(checkIns: CheckIn[], standId: string): Hunt[] {
  return checkIns
    .filter(
      (checkIn): checkIn is Hunt =>
        checkIn.standId === standId && checkIn.outAt !== null,
    )
    .sort(compareNewestFirst)
    .slice(0, MAX_HUNT_COUNT);
}
