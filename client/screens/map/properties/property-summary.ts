import { formatCount } from "@shared/lib/number-format";
import type { Property } from "@shared/records/lease";
import type { Stand } from "@shared/records/stand";

import { formatAcreage } from "../boundary/acreage";

export function listActiveStands(stands: Stand[], propertyId: string): Stand[] {
  return stands.filter(
    (stand) => stand.propertyId === propertyId && !stand.isArchived,
  );
}

/** Returns "14 stands · 690 acres" or "0 stands · No boundary". */
export function formatPropertySummary(
  { id, boundary }: Property,
  stands: Stand[],
): string {
  const standCount = formatCount(listActiveStands(stands, id).length, "stand");
  return `${standCount} · ${boundary.length > 0 ? formatAcreage(boundary) : "No boundary"}`;
}
