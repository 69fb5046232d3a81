import { getLocalDateTime } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";
import { SLOT_BOUNDARY_TIME } from "@shared/rules/reservations";

import { memoizeByIdentity } from "./memoize";

export interface CurrentSlot {
  date: LocalDate;
  slot: "am" | "pm";
}

export const getCurrentSlot = memoizeByIdentity(
  (now: Date, timeZone: string): CurrentSlot => {
    const dateTime = getLocalDateTime(now, timeZone);
    return {
      date: dateTime.slice(0, 10),
      slot: dateTime.slice(11) < SLOT_BOUNDARY_TIME ? "am" : "pm",
    };
  },
);
