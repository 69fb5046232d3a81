import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import type { Stand } from "@shared/records/stand";

import { matchesSearchQuery } from "./text-search";

/** Matches `query` against each stand's name and type. */
export function searchStands(stands: Stand[], query: string): Stand[] {
  return stands.filter(({ name, type }) =>
    matchesSearchQuery(`${name} ${STAND_TYPE_STYLES[type].label}`, query),
  );
}
