import type { LeaseDocument } from "@shared/records/document";
import type { Membership } from "@shared/records/membership";
import type { Stand } from "@shared/records/stand";

import { memoizeByIdentity } from "./memoize";

// `numeric` sorts "Stand 2" before "Stand 10".
const nameCollator = new Intl.Collator("en-US", { numeric: true });

/** On Hermes each comparison calls into the operating system, so the long collections below are sorted once. */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Pass the whole collection and filter the result, so that all screens share one sort. */
export const sortStandsByName = memoizeByIdentity(
  (stands: Stand[]): readonly Stand[] =>
    [...stands].sort((first, second) => compareNames(first.name, second.name)),
);

/** Pass the whole collection and filter the result, so that all screens share one sort. */
export const sortMembershipsByName = memoizeByIdentity(
  (memberships: Membership[]): readonly Membership[] =>
    [...memberships].sort((first, second) =>
      compareNames(first.displayName, second.displayName),
    ),
);

export function compareDocuments(
  first: LeaseDocument,
  second: LeaseDocument,
): number {
  return compareNames(first.title, second.title);
}
