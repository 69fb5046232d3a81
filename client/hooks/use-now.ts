import { useStore } from "zustand";

import { memoizeByIdentity } from "@/lib/memoize";
import { getLocalDate } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";

import { useLease } from "./use-lease";
import { useServices } from "./use-services";

// A time-zone conversion is slow on a phone, so all callers share one for each tick.
const getToday = memoizeByIdentity((now: Date, timeZone: string) =>
  getLocalDate(now, timeZone),
);

/** The time for display. It lags the clock by up to 20 seconds. */
export function useNow(): Date {
  return useStore(useServices().nowStore);
}

/** Today in the lease's time zone. */
export function useToday(): LocalDate {
  const { timeZone } = useLease();
  return useStore(useServices().nowStore, (now) => getToday(now, timeZone));
}
