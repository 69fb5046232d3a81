import { useLeaseView } from "@/hooks/use-lease";
import type { HarvestRule } from "@shared/records/harvest";
import { isManager } from "@shared/rules/roles";

import { listUnreviewedHarvests } from "./harvest-lists";

export function useHarvestRule(): HarvestRule | undefined {
  return useLeaseView(({ records }) => records.harvestRules[0]);
}

/** Counts the harvests that await the user's review: 0 for anyone but a manager. */
export function useUnreviewedCount(): number {
  return useLeaseView(({ records, membership }) =>
    isManager(membership) ? listUnreviewedHarvests(records.harvests).length : 0,
  );
}
