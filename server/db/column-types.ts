import { customType } from "drizzle-orm/pg-core";

import type { Instant } from "@shared/records/base";

/** A `timestamptz` that is read and written as an `Instant`. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});
